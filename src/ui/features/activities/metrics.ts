import type { StatsMetric } from '@data/queries/stats';
import { joinDetails } from '@domain/names';
import { formatInteger } from '@domain/numbers';
import type { IconName } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export const COUNT_METRICS = ['goals', 'assists', 'saves'] as const;
export const METRICS: StatsMetric[] = [...COUNT_METRICS, 'minutes'];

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

/** Returns "2 goals · 1 assist", without the counts that are zero. */
export function formatCounts(counts: Record<(typeof COUNT_METRICS)[number], number>): string {
  return joinDetails(
    ...COUNT_METRICS.map(metric => counts[metric] > 0 && formatMetricCount(metric, counts[metric])),
  );
}
