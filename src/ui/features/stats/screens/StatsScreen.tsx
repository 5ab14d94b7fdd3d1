import { type ReactNode, useState } from 'react';
import { usePendingActivityWrites } from '@data/queries/activities';
import { useMe } from '@data/queries/me';
import { type StatsMetric, type StatsPeriod, useOwnStats } from '@data/queries/stats';
import {
  Banner,
  Column,
  EmptyState,
  Header,
  IconButton,
  ListGroup,
  ListRow,
  OptionSheet,
  QueryView,
  Screen,
  ScrollContent,
  SkeletonBlock,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { sizes } from '@ui/shared/theme';
import { statsSizes } from '@ui/shared/theme/features/stats';
import { ComparisonSection } from '../components/ComparisonSection';
import { MetricChartCard } from '../components/MetricChartCard';
import { StatsFooter } from '../components/StatsFooter';
import { StatsSummary } from '../components/StatsSummary';
import { formatCurrentPeriod } from '../formatPeriod';
import { useComparison } from '../hooks/useComparison';

const PERIOD_OPTIONS = (['4weeks', '12weeks', '6months', '12months'] as const).map(value => ({
  value,
  label: formatCurrentPeriod(value),
  description: t(value.endsWith('weeks') ? 'stats.bucketUnits.week' : 'stats.bucketUnits.month'),
}));

function StatsSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <SkeletonBlock height={statsSizes.chartSkeleton} />
      <SkeletonBlock height={sizes.touchTarget} />
      <SkeletonBlock height={statsSizes.comparisonSkeleton} />
    </Column>
  );
}

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactNode {
  const isGoalkeeper = useMe().data?.position === 'GK';
  const [metric, setMetric] = useState<StatsMetric>(isGoalkeeper ? 'saves' : 'goals');
  const [period, setPeriod] = useState<StatsPeriod>('6months');
  const periodSheet = useDisclosure();
  const statsQuery = useOwnStats(period);
  const comparisonState = useComparison(statsQuery.data, period);
  const pendingCount = new Set(usePendingActivityWrites().map(write => write.targetId)).size;
  const openForm = (): void => navigation.navigate('LogActivity');
  const pendingBanner = pendingCount > 0 && (
    <Banner
      icon="clock-outline"
      message={t('stats.pending', { count: pendingCount })}
      action={{
        label: t('stats.viewPending'),
        onPress: () => navigation.navigate('Activities'),
      }}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('stats.title')}
          subtitle={formatCurrentPeriod(period)}
          actions={
            <IconButton
              icon="calendar-range"
              label={t('stats.changePeriod')}
              onPress={periodSheet.open}
            />
          }
        />
      }
      footer={
        statsQuery.data?.hasActivities && (
          <StatsFooter comparison={comparisonState.comparison} period={period} />
        )
      }
    >
      {pendingBanner && !statsQuery.data && <Toolbar>{pendingBanner}</Toolbar>}
      <QueryView query={statsQuery} skeleton={<StatsSkeleton />}>
        {stats => (
          <ScrollContent isRefreshable>
            {pendingBanner}
            {stats.hasActivities ? (
              <>
                <MetricChartCard
                  key={period}
                  stats={stats}
                  period={period}
                  metric={metric}
                  onMetricChange={setMetric}
                />
                <ComparisonSection state={comparisonState} />
                <StatsSummary stats={stats} />
                <ListGroup>
                  <ListRow
                    icon="plus-circle-outline"
                    title={t('activities.log')}
                    onPress={openForm}
                  />
                </ListGroup>
              </>
            ) : (
              <EmptyState
                icon="chart-bar"
                title={t('stats.emptyTitle')}
                message={t('stats.emptyMessage')}
                action={{ label: t('activities.log'), onPress: openForm }}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
      <OptionSheet
        title={t('stats.period')}
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
      />
    </Screen>
  );
}
