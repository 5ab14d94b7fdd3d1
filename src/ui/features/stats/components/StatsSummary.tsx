import type { ReactNode } from 'react';
import type { Stats } from '@data/queries/stats';
import { formatPer90 } from '@domain/comparison';
import { formatCalendarDate } from '@domain/dates';
import { formatInteger } from '@domain/numbers';
import { COUNT_METRICS, METRIC_ICONS } from '@ui/features/activities';
import { Column, ListGroup, ListRow, Row, Section, StatTile, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

type SummarySectionProps = { name: 'totals' | 'per90' | 'bests'; children: ReactNode };

function SummarySection({ name, children }: SummarySectionProps): ReactNode {
  const note = (
    <Text variant="caption" color="secondaryText" isCompact>
      {t(`stats.${name}.note`)}
    </Text>
  );
  return (
    <Section title={t(`stats.${name}.title`)} trailing={note}>
      <Column gap="sm">{children}</Column>
    </Section>
  );
}

/** The period's totals and per-90 figures, and the personal bests. */
export function StatsSummary({ stats }: { stats: Stats }): ReactNode {
  const { totals, matchStats, trainingCount } = stats.current;
  return (
    <>
      <SummarySection name="totals">
        <Row>
          <StatTile value={String(matchStats.matches)} label={t('stats.totals.matches')} />
          <StatTile value={String(trainingCount)} label={t('stats.totals.training')} />
          <StatTile value={formatInteger(totals.minutes)} label={t('stats.metrics.minutes')} />
        </Row>
        <Row>
          {COUNT_METRICS.map(metric => (
            <StatTile
              key={metric}
              value={String(totals[metric])}
              label={t(`stats.metrics.${metric}`)}
            />
          ))}
        </Row>
      </SummarySection>
      <SummarySection name="per90">
        <Row>
          {COUNT_METRICS.map(metric => (
            <StatTile
              key={metric}
              value={formatPer90(matchStats.per90[metric])}
              label={t(`stats.metrics.${metric}`)}
            />
          ))}
        </Row>
      </SummarySection>
      {stats.personalBests.length > 0 && (
        <SummarySection name="bests">
          <ListGroup>
            {stats.personalBests.map(({ metric, value, date }) => (
              <ListRow
                key={metric}
                icon={METRIC_ICONS[metric]}
                title={t(`stats.bests.${metric}`)}
                subtitle={formatCalendarDate(date, 'full')}
                trailing={
                  <Text variant="title" isTabular isCompact>
                    {value}
                  </Text>
                }
              />
            ))}
          </ListGroup>
        </SummarySection>
      )}
    </>
  );
}
