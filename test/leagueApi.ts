import type { FixtureDetail } from '@data/queries/fixtures';
import type { League } from '@data/queries/leagues';
import { createFakeApi, type FakeApi } from './api/createFakeApi';
import { buildLeague } from './factories/leagues';

/** A fake API that holds the league "league-1" and its fixtures. */
export function createLeagueApi(
  league: Partial<League> = {},
  fixtures: FixtureDetail[] = [],
): FakeApi {
  const api = createFakeApi();
  api.tables.leagues.push(buildLeague(league));
  api.tables.fixtures.push(...fixtures);
  return api;
}
