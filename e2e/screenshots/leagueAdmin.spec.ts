// The confirmations, pickers and edge states that the journeys in leagues.spec.ts do not reach.
import type { Page } from '@playwright/test';
import { createUser, getData } from '../support/api';
import { createLeague, generateFixtures } from '../support/leagues';
import { fillField } from '../support/onboarding';
import { saveResult } from '../support/ratings';
import { LONG_NAME, LONG_PLAYER_NAME } from '../support/routeFixtures';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

const TEAM_NAMES = ['Aguada', 'Buceo', LONG_NAME, 'Durazno'];

test.describe.configure({ mode: 'parallel' });

async function capturePath(
  page: Page,
  name: string,
  path: string,
  ...buttonNames: string[]
): Promise<void> {
  await openPath(page, path);
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).click();
  }
  await captureScreen(page, name);
}

test('a league without teams', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const path = `leagues/${(await createLeague(admin, 'Copa del Cerro', [])).id}`;
  const page = await openApp(admin, `${path}/manage`);
  await captureScreen(page, 'leagueAdmin/manage-disabled');
  await capturePath(page, 'leagueAdmin/teams-empty', `${path}/teams`);
  await capturePath(page, 'leagueAdmin/results-empty', `${path}/rounds/1/results`);
  await capturePath(page, 'leagueAdmin/move-round-empty', `${path}/rounds/1/move`);
  await openPath(page, `${path}/add-teams`);
  await fillField(page, 'Team name', 'Zabala Juniors');
  await getText(page, /^No team to invite/).waitFor();
  await captureScreen(page, 'leagueAdmin/add-teams-empty');
  await getButton(page, /^Add “/).click();
  await getText(page, 'Zabala Juniors added').waitFor();
  await captureScreen(page, 'leagueAdmin/add-teams-done');
});

test('changes to games and rounds', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Copa del Cerro', TEAM_NAMES);
  const fixtures = await generateFixtures(admin, league.id);
  await saveResult({ admin, fixtureId: fixtures[0]!.id });
  const path = `leagues/${league.id}`;
  const playedPath = `fixtures/${fixtures[0]!.id}`;
  const lastPath = `fixtures/${fixtures.at(-1)!.id}`;
  const page = await openApp(admin, `${path}/rounds/2/results`);
  await getButton(page, 'Save results').click();
  await captureScreen(page, 'leagueAdmin/results-not-started');
  await capturePath(
    page,
    'leagueAdmin/correct-result',
    playedPath,
    'Game options',
    'Correct result',
  );
  await getButton(page, /^Add a scorer/)
    .first()
    .click();
  await captureScreen(page, 'leagueAdmin/scorer-empty');
  await fillField(page, 'Search or type a name', LONG_PLAYER_NAME);
  await captureScreen(page, 'leagueAdmin/scorer-typed');
  await captureSheet(page, 'leagueAdmin/clear-result', playedPath, 'Game options', 'Clear result');
  await captureSheet(
    page,
    'leagueAdmin/replace-result',
    playedPath,
    'Game options',
    'Award a walkover',
    /^Walkover to/,
  );
  await getButton(page, /^Walkover to/).click();
  await getText(page, '3–0').waitFor();
  await captureScreen(page, 'leagueAdmin/walkover-done');
  await captureSheet(page, 'leagueAdmin/postpone-round', path, 'Round 2 options', 'Postpone round');
  await captureSheet(page, 'leagueAdmin/cancel-round', path, 'Round 3 options', 'Call off round');
  await getButton(page, 'Call off round').click();
  await getButton(page, /Cancelled$/)
    .first()
    .waitFor();
  await capturePath(page, 'leagueAdmin/cancel-done', lastPath);
  await captureSheet(page, 'leagueAdmin/delete-fixture', lastPath, 'Game options', 'Delete game');
  await captureSheet(page, 'leagueAdmin/team-picker', `${path}/new-fixture`, /^Home team/);
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'leagueAdmin/add-fixture-invalid');
  await capturePath(
    page,
    'leagueAdmin/generate-invalid',
    `${path}/generate`,
    'Remove 19:00',
    'Preview fixtures',
  );
});

test('changes to teams, admins and points', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const { userId } = await createUser(LONG_PLAYER_NAME);
  const league = await createLeague(admin, 'Copa del Cerro', TEAM_NAMES);
  const [playedFixture, otherFixture] = await generateFixtures(admin, league.id);
  await saveResult({ admin, fixtureId: playedFixture!.id });
  const params = { path: { league_id: league.id } };
  const adjustment = { teamId: league.entries[2]!.teamId, points: -3, reason: 'Unpaid fees' };
  await getData(admin.api.POST('/v1/leagues/{league_id}/admins', { params, body: { userId } }));
  await getData(
    admin.api.POST('/v1/leagues/{league_id}/points-adjustments', { params, body: adjustment }),
  );
  const path = `leagues/${league.id}`;
  const teamMenu = `${playedFixture!.homeTeam.name} options`;
  const page = await openApp(admin, `${path}/points`);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'leagueAdmin/points-invalid');
  for (const [name, subpath, ...buttonNames] of [
    ['adjustment-menu', 'points', /^−3 points/],
    ['remove-adjustment', 'points', /^−3 points/, 'Remove adjustment'],
    ['admin-menu', 'admins', `${LONG_PLAYER_NAME} options`],
    ['remove-admin', 'admins', `${LONG_PLAYER_NAME} options`, 'Remove as admin'],
    ['remove-team', 'teams', `${otherFixture!.awayTeam.name} options`, 'Remove from league'],
    ['withdraw-menu', 'teams', teamMenu],
    ['strike-results', 'teams', teamMenu, 'Withdraw, strike out results'],
    ['keep-results', 'teams', teamMenu, 'Withdraw, keep results'],
  ] as const) {
    await captureSheet(page, `leagueAdmin/${name}`, `${path}/${subpath}`, ...buttonNames);
  }
  await getButton(page, 'Withdraw, keep results').click();
  await page.getByRole('heading', { name: 'Withdrawn' }).waitFor();
  await captureSheet(page, 'leagueAdmin/reinstate-team', `${path}/teams`, teamMenu);
  await capturePath(page, 'leagueAdmin/table-notes', `${path}?tab=table`);
  await openPath(page, `${path}/teams/${adjustment.teamId}/rename`);
  await fillField(page, 'Team name', 'X');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'leagueAdmin/rename-invalid');
});
