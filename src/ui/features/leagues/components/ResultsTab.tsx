import { type ReactNode, useState } from 'react';
import { type Fixture, useLeagueFixtures } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { groupByRoundAndDate, hasAnyTeam, hasStarted } from '@domain/fixtures';
import { Banner, EmptyState, QueryView, SegmentedControl, Toolbar } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatGroupTitle } from '../formatters';
import { listOwnTeamIds } from '../leagueTeams';
import { FixtureList, type FixtureSection } from './FixtureList';
import { FixtureRow } from './FixtureRow';
import { FixturesSkeleton } from './LeagueSkeletons';
import { RoundMenu } from './RoundMenu';
import { TopScorers } from './TopScorers';

const VIEWS = ['rounds', 'scorers'] as const;
const VIEW_OPTIONS = VIEWS.map(value => ({ value, label: t(`leagues.results.views.${value}`) }));

type ResultsTabProps = { league: League; onOpenCalendar(): void };

/** Leads an admin to the earliest round with a fixture that has kicked off and has no result. */
function MissingResultsBanner({ fixtures }: { fixtures: Fixture[] }): ReactNode {
  const navigation = useAppNavigation();
  const nowMs = useServerTime();
  const overdueFixtures = fixtures.filter(
    fixture => fixture.status === 'scheduled' && hasStarted(fixture, nowMs),
  );
  if (!overdueFixtures[0]) {
    return null;
  }
  const { leagueId, round } = overdueFixtures[0];
  return (
    <Banner
      icon="scoreboard-outline"
      message={t('leagues.results.missingCount', {
        round,
        count: overdueFixtures.filter(fixture => fixture.round === round).length,
      })}
      action={{
        label: t('leagues.results.enter'),
        onPress: () => navigation.navigate('EnterResults', { leagueId, round: String(round) }),
      }}
    />
  );
}

function buildSections(league: League, fixtures: Fixture[]): FixtureSection<Fixture>[] {
  return groupByRoundAndDate(fixtures.filter(fixture => fixture.status === 'played'))
    .reverse()
    .map(group => ({
      title: formatGroupTitle(group),
      fixtures: group.fixtures,
      trailing: league.isAdmin && (
        <RoundMenu leagueId={league.id} round={group.round} leagueFixtures={fixtures} />
      ),
    }));
}

function RoundResults({ league, onOpenCalendar }: ResultsTabProps): ReactNode {
  const fixturesQuery = useLeagueFixtures(league.id);
  const ownTeamIds = listOwnTeamIds(league);
  return (
    <QueryView query={fixturesQuery} skeleton={<FixturesSkeleton />}>
      {fixtures => (
        <FixtureList
          sections={buildSections(league, fixtures)}
          renderFixture={fixture => (
            <FixtureRow fixture={fixture} isHighlighted={hasAnyTeam(fixture, ownTeamIds)} />
          )}
          header={league.isAdmin && <MissingResultsBanner fixtures={fixtures} />}
          isRefreshable
          empty={
            <EmptyState
              icon="scoreboard"
              title={t('leagues.results.emptyTitle')}
              message={t('leagues.results.emptyMessage')}
              secondaryAction={{ label: t('leagues.results.seeCalendar'), onPress: onOpenCalendar }}
            />
          }
        />
      )}
    </QueryView>
  );
}

export function ResultsTab(props: ResultsTabProps): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('rounds');
  return (
    <>
      <Toolbar>
        <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
      </Toolbar>
      {view === 'rounds' ? <RoundResults {...props} /> : <TopScorers leagueId={props.league.id} />}
    </>
  );
}
