import type { StatsMetric } from '@data/queries/stats';
import { formatInteger } from '@domain/numbers';
import type { IconName } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export const METRICS: StatsMetric[] = ['goals', 'assists', 'saves', 'minutes'];

export const METRIC_ICONS: Record<StatsMetric, IconName> = {
  goals: 'soccer',
  assists: 'shoe-cleat',
  saves: 'hand-back-right-outline',
  minutes: 'timer-outline',
};

/** Returns "1 goal" or "1,930 minutes". */
export function formatMetricCount(metric: StatsMetric, count: number): string {
  return `${formatInteger(count)} ${t(`stats.units.${metric}`, { count })}`;
}
