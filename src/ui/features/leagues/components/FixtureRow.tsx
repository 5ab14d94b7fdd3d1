import { memo, type ReactNode } from 'react';
import type { TeamSummary } from '@data/api/types';
import type { Fixture } from '@data/queries/fixtures';
import { formatDate, formatTime } from '@domain/dates';
import { formatScore } from '@domain/fixtures';
import { Badge, Column, Crest, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, spacing } from '@ui/shared/theme';
import { leagueSizes } from '@ui/shared/theme/features/leagues';
import { formatFixtureSummary } from '../formatters';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';

type MatchupRowProps = { homeTeam: TeamSummary; awayTeam: TeamSummary; children: ReactNode };

/** Two teams mirrored around a kick-off time or a score. */
export function MatchupRow({ homeTeam, awayTeam, children }: MatchupRowProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const nameVariant = isNarrow ? 'captionStrong' : 'bodyStrong';
  return (
    <Row gap={isNarrow ? 'xs' : 'sm'} style={styles.row}>
      <Text variant={nameVariant} align="right" numberOfLines={2} isCompact flex>
        {homeTeam.name}
      </Text>
      <Row gap="xs">
        <Crest team={homeTeam} size="xs" />
        <Column align="center" style={styles.score}>
          {children}
        </Column>
        <Crest team={awayTeam} size="xs" />
      </Row>
      <Text variant={nameVariant} numberOfLines={2} isCompact flex>
        {awayTeam.name}
      </Text>
    </Row>
  );
}

function FixtureStatus({ fixture }: { fixture: Fixture }): ReactNode {
  const { status } = fixture;
  if (status === 'postponed' || status === 'cancelled') {
    return (
      <Badge
        label={t(`leagues.fixture.shortStatuses.${status}`)}
        tone={status === 'postponed' ? 'warning' : 'danger'}
      />
    );
  }
  return (
    <>
      <Text variant={status === 'played' ? 'heading' : 'bodyBold'} isTabular isCompact>
        {status === 'played'
          ? formatScore(fixture)
          : formatTime(fixture.startsAt, fixture.timezone)}
      </Text>
      {fixture.isWalkover && (
        <Text variant="small" color="warning" isCompact>
          {t('leagues.fixture.shortWalkover')}
        </Text>
      )}
    </>
  );
}

type FixtureRowProps = {
  fixture: Fixture;
  isHighlighted?: boolean;
  /** For a row that is not under a date heading. */
  hasDate?: boolean;
};

function FixtureRowView({ fixture, isHighlighted, hasDate }: FixtureRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      label={formatFixtureSummary(fixture)}
      onPress={() => navigation.push('FixtureDetail', { fixtureId: fixture.id })}
      style={isHighlighted && styles.highlighted}
    >
      <MatchupRow homeTeam={fixture.homeTeam} awayTeam={fixture.awayTeam}>
        <FixtureStatus fixture={fixture} />
        {hasDate && (
          <Text variant="small" color="secondaryText" isCompact>
            {formatDate(fixture.startsAt, fixture.timezone, 'dayMonth')}
          </Text>
        )}
      </MatchupRow>
    </Pressable>
  );
}

export const FixtureRow = memo(FixtureRowView);

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: leagueSizes.fixtureRow, padding: spacing.sm },
  score: { minWidth: leagueSizes.scoreColumn },
  highlighted: { backgroundColor: colors.accentTint },
}));
