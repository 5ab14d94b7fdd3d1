import type { LeagueEntry, TeamCandidate } from '@data/queries/leagueEntries';
import type { League, LeagueSearchResult, MyLeague } from '@data/queries/leagues';
import type { Standing, Standings, TeamProfile } from '@data/queries/standings';
import { buildLeague, buildLeagueEntry, MARSH } from '../../factories/leagues';
import { buildPlayerSummary } from '../../factories/users';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerLeaguesRoutes(router: FakeRouter) {
  const leagues: League[] = [];
  const myLeagues: MyLeague[] = [];
  const leagueSearchResults: LeagueSearchResult[] = [];
  const leagueAdmins = [buildPlayerSummary()];
  const teamCandidates: TeamCandidate[] = [];
  const teamProfiles: TeamProfile[] = [];
  const standings: Standing[] = [];
  const pointsAdjustments: Standings['adjustments'] = [];

  function insertEntry(leagueId: string, entry: LeagueEntry): LeagueEntry {
    getRowById(leagues, leagueId).entries.push(entry);
    return entry;
  }

  router.setHandler('get', '/v1/me/leagues', () => buildPage(myLeagues));
  router.setHandler('get', '/v1/leagues', () => buildPage(leagueSearchResults));
  router.setHandler('post', '/v1/leagues', ({ body }) => {
    const league = buildLeague({ ...body, isAdmin: true, entries: [] });
    leagues.push(league);
    return league;
  });
  router.setHandler('get', '/v1/leagues/{league_id}', ({ path }) =>
    getRowById(leagues, path.league_id),
  );
  router.setHandler('put', '/v1/leagues/{league_id}', ({ path, body }) =>
    Object.assign(getRowById(leagues, path.league_id), body),
  );
  router.setHandler('get', '/v1/leagues/{league_id}/admins', () => buildPage(leagueAdmins));
  router.setHandler('delete', '/v1/leagues/{league_id}/admins/{user_id}', () => {});
  router.setHandler('get', '/v1/leagues/{league_id}/team-candidates', () =>
    buildPage(teamCandidates),
  );
  router.setHandler('post', '/v1/leagues/{league_id}/teams', ({ path, body }) =>
    insertEntry(path.league_id, buildLeagueEntry({ ...MARSH, name: body.name ?? MARSH.name })),
  );
  router.setHandler('post', '/v1/leagues/{league_id}/entry-requests', ({ path }) =>
    insertEntry(
      path.league_id,
      buildLeagueEntry(MARSH, { status: 'pending', isRequestedByTeam: true, myRole: 'manager' }),
    ),
  );
  router.setHandler('post', '/v1/leagues/{league_id}/teams/{team_id}/accept', () => {});
  router.setHandler('post', '/v1/leagues/{league_id}/teams/{team_id}/withdraw', () => {});
  router.setHandler('put', '/v1/leagues/{league_id}/teams/{team_id}/name', () => {});
  router.setHandler('get', '/v1/leagues/{league_id}/standings', () => ({
    ...buildPage(standings),
    adjustments: pointsAdjustments,
  }));
  router.setHandler('post', '/v1/leagues/{league_id}/points-adjustments', ({ body }) => ({
    id: 'adjustment-1',
    ...body,
  }));
  router.setHandler('get', '/v1/teams/{team_id}/profile', ({ path }) =>
    getRowById(teamProfiles, path.team_id),
  );
  return {
    leagues,
    myLeagues,
    leagueSearchResults,
    leagueAdmins,
    teamCandidates,
    teamProfiles,
    standings,
    pointsAdjustments,
  };
}
