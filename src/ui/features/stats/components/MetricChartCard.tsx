import { type ReactNode, useState } from 'react';
import type { Stats, StatsMetric, StatsPeriod } from '@data/queries/stats';
import { formatCalendarDate } from '@domain/dates';
import { formatInteger, formatSignedInteger } from '@domain/numbers';
import { formatMetricCount, METRICS } from '@ui/features/activities';
import { Badge, Card, Row, SegmentedControl, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatPeriodLength } from '../formatPeriod';
import { type Bar, BarChart } from './BarChart';

const METRIC_OPTIONS = METRICS.map(value => ({ value, label: t(`stats.metrics.${value}`) }));

function buildBars({ buckets, bucketUnit }: Stats, metric: StatsMetric): Bar[] {
  return buckets.map(({ startDate, totals }) => {
    const label = formatCalendarDate(startDate, bucketUnit === 'week' ? 'dayMonth' : 'shortMonth');
    const name =
      bucketUnit === 'week'
        ? t('stats.chart.week', { date: label })
        : formatCalendarDate(startDate, 'monthYear');
    const value = totals[metric];
    return { value, label, description: `${name}: ${formatMetricCount(metric, value)}` };
  });
}

function ChangeBadge({ change, period }: { change: number; period: StatsPeriod }): ReactNode {
  const label = t(change === 0 ? 'stats.chart.noChange' : 'stats.chart.change', {
    change: formatSignedInteger(change),
    period: formatPeriodLength(period),
  });
  return <Badge label={label} tone={change > 0 ? 'accent' : 'neutral'} />;
}

type MetricChartCardProps = {
  stats: Stats;
  period: StatsPeriod;
  metric: StatsMetric;
  onMetricChange(metric: StatsMetric): void;
};

export function MetricChartCard({
  stats,
  period,
  metric,
  onMetricChange,
}: MetricChartCardProps): ReactNode {
  const [pressedIndex, setPressedIndex] = useState<number>();
  const bars = buildBars(stats, metric);
  const values = bars.map(bar => bar.value);
  const selectedIndex = pressedIndex ?? values.lastIndexOf(Math.max(...values));
  const total = stats.current.totals[metric];
  return (
    <Card padding="md">
      <SegmentedControl options={METRIC_OPTIONS} value={metric} onChange={onMetricChange} />
      <Row justify="space-between" wrap>
        <Row
          accessible
          role="heading"
          aria-label={formatMetricCount(metric, total)}
          gap="xs"
          align="baseline"
        >
          <Text variant="display" isCompact>
            {formatInteger(total)}
          </Text>
          <Text color="secondaryText" isCompact>
            {t(`stats.units.${metric}`, { count: total })}
          </Text>
        </Row>
        <ChangeBadge change={total - stats.previous.totals[metric]} period={period} />
      </Row>
      <BarChart bars={bars} selectedIndex={selectedIndex} onSelect={setPressedIndex} />
      <Text variant="captionStrong" color="secondaryText" align="center">
        {bars[selectedIndex]?.description}
      </Text>
    </Card>
  );
}
