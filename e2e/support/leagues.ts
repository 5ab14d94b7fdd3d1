import type { Page } from '@playwright/test';
import type { Schemas } from '@data/api/types';
import { getData, MONTEVIDEO_ID, type TestUser } from './api';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates a league whose teams are added by name, and returns it with their claim codes. */
export async function createLeague(
  admin: TestUser,
  name: string,
  teamNames: string[],
): Promise<Schemas['LeagueResponse']> {
  const league = await getData(
    admin.api.POST('/v1/leagues', { body: { name, season: 'Apertura', cityId: MONTEVIDEO_ID } }),
  );
  const params = { path: { league_id: league.id } };
  for (const teamName of teamNames) {
    await getData(
      admin.api.POST('/v1/leagues/{league_id}/teams', { params, body: { name: teamName } }),
    );
  }
  return getData(admin.api.GET('/v1/leagues/{league_id}', { params }));
}

/** Generates weekly rounds, of which the first kicked off a day ago. */
export async function generateFixtures(
  admin: TestUser,
  leagueId: string,
): Promise<Schemas['FixtureResponse'][]> {
  const params = { path: { league_id: leagueId } };
  const body = { firstKickoffAt: new Date(Date.now() - DAY_MS).toISOString() };
  await getData(admin.api.POST('/v1/leagues/{league_id}/fixtures/generate', { params, body }));
  return (await getData(admin.api.GET('/v1/leagues/{league_id}/fixtures', { params }))).items;
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}
