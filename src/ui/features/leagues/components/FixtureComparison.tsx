import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeamSummary } from '@data/api/types';
import type { Fixture, FixtureDetail } from '@data/queries/fixtures';
import { useStandings } from '@data/queries/standings';
import { getOutcome, getTeamScore, hasAnyTeam } from '@domain/fixtures';
import { Column, Crest, ListGroup, Pressable, Row, Section, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { fixedColors, radius, spacing } from '@ui/shared/theme';
import { formatFixtureTitle } from '../formatters';
import { DatedFixtures } from './DatedFixtures';
import { StandingsTable } from './StandingsTable';

function FormResult({ result, teamId }: { result: Fixture; teamId: string }): ReactNode {
  const navigation = useAppNavigation();
  const outcome = getOutcome(result, teamId);
  // A word joiner keeps the score on one line when large text wraps it below the letter.
  const score = getTeamScore(result, teamId).join('–\u2060');
  return (
    <Pressable
      role="button"
      label={`${t(`leagues.outcomes.${outcome}`)}, ${formatFixtureTitle(result)}`}
      onPress={() => navigation.push('FixtureDetail', { fixtureId: result.id })}
      style={styles.result}
    >
      <View style={[styles.score, { backgroundColor: fixedColors[outcome] }]}>
        <Text variant="badge" color="heroText" align="center" isCompact numberOfLines={2}>
          {`${t(`leagues.outcomeLetters.${outcome}`)} ${score}`}
        </Text>
      </View>
      <Crest team={result.homeTeamId === teamId ? result.awayTeam : result.homeTeam} size="xs" />
    </Pressable>
  );
}

function TeamForm({ team, results }: { team: TeamSummary; results: Fixture[] }): ReactNode {
  return (
    <Column gap="sm" style={styles.form}>
      <Text variant="bodyStrong">{team.name}</Text>
      {results.length === 0 ? (
        <Text variant="caption" color="secondaryText">
          {t('leagues.fixture.noForm')}
        </Text>
      ) : (
        <Row gap="none">
          {[...results].reverse().map(result => (
            <FormResult key={result.id} result={result} teamId={team.id} />
          ))}
        </Row>
      )}
    </Column>
  );
}

/** The two teams' form, table positions and earlier meetings. */
export function FixtureComparison({ fixture }: { fixture: FixtureDetail }): ReactNode {
  const leagueStandings = useStandings(fixture.leagueId).data?.items ?? [];
  const standings = leagueStandings.filter(standing => hasAnyTeam(fixture, [standing.teamId]));
  return (
    <>
      <Section title={t('leagues.fixture.form')}>
        <ListGroup>
          <TeamForm team={fixture.homeTeam} results={fixture.homeForm} />
          <TeamForm team={fixture.awayTeam} results={fixture.awayForm} />
        </ListGroup>
      </Section>
      {standings.some(standing => standing.played > 0) && (
        <Section title={t('leagues.fixture.standings')}>
          <StandingsTable standings={standings} highlightedTeamIds={[]} view="short" />
        </Section>
      )}
      <Section title={t('leagues.fixture.meetings')}>
        {fixture.previousMeetings.length > 0 ? (
          <DatedFixtures fixtures={fixture.previousMeetings} />
        ) : (
          <Text color="secondaryText">{t('leagues.fixture.noMeetings')}</Text>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.md },
  result: { width: '20%', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs },
  score: {
    alignSelf: 'stretch',
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
