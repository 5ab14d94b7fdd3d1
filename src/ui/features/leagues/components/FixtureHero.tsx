import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TeamSummary } from '@data/api/types';
import type { FixtureDetail } from '@data/queries/fixtures';
import type { Scorer } from '@data/queries/results';
import { formatDate, formatTime } from '@domain/dates';
import { formatScore } from '@domain/fixtures';
import { Column, Crest, HeroCard, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { maxFontScales, spacing } from '@ui/shared/theme';
import { formatFixtureStatus } from '../formatters';
import { useOpenScorer } from '../hooks/useOpenScorer';

function HeroTeam({ team }: { team: TeamSummary }): ReactNode {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Pressable
      role="button"
      label={team.name}
      onPress={() => navigation.navigate('TeamProfile', { teamId: team.id })}
      style={styles.team}
    >
      <Crest team={team} size="lg" hasOutline />
      <Text
        variant={isNarrow ? 'captionStrong' : 'bodyBold'}
        color="heroText"
        align="center"
        maxFontSizeMultiplier={maxFontScales.compact}
        style={styles.teamName}
      >
        {team.name}
      </Text>
    </Pressable>
  );
}

function ScorerList({ scorers, align }: { scorers: Scorer[]; align: 'left' | 'right' }): ReactNode {
  const openScorer = useOpenScorer();
  return (
    <Column flex>
      {scorers.map(scorer => {
        const label = scorer.goals > 1 ? `${scorer.name}\u00A0×${scorer.goals}` : scorer.name;
        return (
          <Pressable
            key={scorer.player?.id ?? scorer.name}
            role="link"
            label={label}
            onPress={() => openScorer(scorer)}
            style={styles.scorer}
          >
            <Text
              variant="caption"
              color="heroSecondaryText"
              align={align}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </Column>
  );
}

function formatHeadline(fixture: FixtureDetail): string {
  if (fixture.status === 'scheduled') {
    return formatTime(fixture.startsAt, fixture.timezone);
  }
  return fixture.status === 'played' ? formatScore(fixture) : '–';
}

export function FixtureHero({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const listTeamScorers = (teamId: string): Scorer[] =>
    fixture.scorers.filter(scorer => scorer.teamId === teamId);
  return (
    <HeroCard gap="sm">
      <Row align="flex-start" gap="xs">
        <HeroTeam team={fixture.homeTeam} />
        <Column align="center" style={styles.score}>
          <Text variant="display" color="heroText" isTabular isCompact>
            {formatHeadline(fixture)}
          </Text>
          <Text variant="caption" color="heroSecondaryText" isCompact>
            {fixture.status === 'scheduled'
              ? formatDate(fixture.startsAt, fixture.timezone)
              : formatFixtureStatus(fixture)}
          </Text>
        </Column>
        <HeroTeam team={fixture.awayTeam} />
      </Row>
      {fixture.scorers.length > 0 && (
        <Row align="flex-start" gap="md">
          <ScorerList scorers={listTeamScorers(fixture.homeTeamId)} align="right" />
          <Column style={styles.scorer}>
            <Icon name="soccer" size="sm" color="heroSecondaryText" />
          </Column>
          <ScorerList scorers={listTeamScorers(fixture.awayTeamId)} align="left" />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  team: { flex: 1, alignItems: 'center', gap: spacing.sm },
  teamName: { alignSelf: 'stretch' },
  score: { paddingTop: spacing.sm },
  scorer: { paddingVertical: spacing.xs },
});
