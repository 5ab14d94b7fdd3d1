import { memo, type ReactNode } from 'react';
import type { Fixture } from '@data/queries/fixtures';
import { formatDate, formatTime } from '@domain/dates';
import { formatScore } from '@domain/fixtures';
import { Badge, Pressable, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles } from '@ui/shared/theme';
import { formatFixtureSummary } from '../formatters';
import { MatchupRow } from './MatchupRow';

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
  highlighted: { backgroundColor: colors.accentTint },
}));
