import type { StatsPeriod } from '@data/queries/stats';
import { t } from '@ui/shared/i18n';

/** Returns "6 months". */
export function formatPeriodLength(period: StatsPeriod): string {
  return t(`stats.periods.${period}`);
}

/** Returns "Last 6 months". */
export function formatCurrentPeriod(period: StatsPeriod): string {
  return t('stats.currentPeriod', { period: formatPeriodLength(period) });
}
