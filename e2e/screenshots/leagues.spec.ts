import type { Page } from '@playwright/test';
import { createTeam, createUser, getData, getSeededUser } from '../support/api';
import { captureSubmission } from '../support/forms';
import { createLeague, generateFixtures, selectTab } from '../support/leagues';
import { fillField } from '../support/onboarding';
import { LONG_NAME } from '../support/routeFixtures';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

const COLOGNE_ID = 2886242;

async function openAndCapture(
  page: Page,
  buttonName: string | RegExp,
  name: string,
): Promise<void> {
  await getButton(page, buttonName).first().click();
  await captureScreen(page, `leagues/${name}`);
}

async function selectAndCapture(page: Page, optionName: string, name: string): Promise<void> {
  await page.getByRole('radio', { name: optionName }).click();
  await captureScreen(page, `leagues/${name}`);
}

async function closeModal(page: Page): Promise<void> {
  await getButton(page, 'Close').last().click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('league calendar of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'leagues');
  await captureScreen(page, 'leagues/list');
  await openAndCapture(page, /^Liga de la Rambla/, 'calendar');
  await openAndCapture(page, /show month$/, 'calendar-month');
  await getButton(page, 'Show week').click();
  await selectAndCapture(page, 'My team', 'calendar-my-team');
  await openAndCapture(page, / v /, 'fixture-upcoming');
  await getText(page, 'Earlier meetings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'leagues/fixture-comparison');
  await openAndCapture(page, 'Rambla Sur', 'team-profile');
  await captureSheet(page, 'leagues/add-menu', 'leagues', 'Add a league');
  await closeModal(page);
  await fillField(page, 'Search leagues', 'east london');
  await captureScreen(page, 'leagues/search');
  await openAndCapture(page, /^East London Marshes/, 'calendar-other-timezone');
  await page
    .getByRole('radio', { name: /day \d+ \w+$/ })
    .first()
    .click();
  await captureScreen(page, 'leagues/calendar-no-games');
  await openAndCapture(page, 'Subscribe', 'calendar-subscribe');
});

test('league table and results of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'leagues');
  await getButton(page, /^Liga de la Rambla/).click();
  await selectTab(page, 'Table');
  await selectAndCapture(page, 'Full', 'table-full');
  await selectAndCapture(page, 'Form', 'table-form');
  await selectAndCapture(page, 'Short', 'table-short');
  await openAndCapture(page, 'Share table', 'table-share');
  await closeModal(page);
  await selectTab(page, 'Results');
  await selectAndCapture(page, 'Top scorers', 'results-scorers');
  await selectAndCapture(page, 'By round', 'results');
  await openAndCapture(page, /Rambla Sur.*Full time/, 'fixture-played');
});

test('league setup by an admin', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('admin'), 'leagues');
  await captureScreen(page, 'leagues/setup-list');
  await openAndCapture(page, /^Torneo Nocturno/, 'setup-calendar-empty');
  await openAndCapture(page, 'View', 'setup-teams');
  await openAndCapture(page, 'Capurro Veteranos options', 'setup-team-menu');
  await openAndCapture(page, 'Rename team', 'setup-rename');
  await closeModal(page);
  await getButton(page, 'Add teams').click();
  await page.getByLabel('Team name').fill('Faro');
  await captureScreen(page, 'leagues/setup-add-teams');
  await closeModal(page);
  await getButton(page, 'Back').click();
  await openAndCapture(page, 'Generate fixtures', 'setup-generate');
  await openAndCapture(page, 'Preview fixtures', 'setup-preview');
  await captureSubmission(page, 'PublishFixtures', 'Publish fixtures');
});

test('league management by an admin', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('admin'), 'leagues');
  await openAndCapture(page, /^Manage league/, 'manage');
  await openAndCapture(page, /^Enter results/, 'manage-rounds');
  await openAndCapture(page, /^Round 10/, 'manage-results');
  await closeModal(page);
  await openAndCapture(page, /^Adjust points/, 'manage-points');
  await closeModal(page);
  await openAndCapture(page, /^Edit league/, 'manage-edit');
  await closeModal(page);
  await openAndCapture(page, 'Admins', 'manage-admins');
});

test('league rescheduling by an admin', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('admin'), 'leagues');
  await getButton(page, /^Liga de la Rambla/).click();
  await openAndCapture(page, 'Round 11 options', 'schedule-round-menu');
  await openAndCapture(page, 'Move round', 'schedule-move-round');
  await closeModal(page);
  await openAndCapture(page, /Postponed$/, 'schedule-postponed');
  await openAndCapture(page, 'Game options', 'schedule-fixture-menu');
  await closeModal(page);
  await openAndCapture(page, 'Set a new date', 'schedule-move-fixture');
  await closeModal(page);
  await getButton(page, 'Back').click();
  await openAndCapture(page, 'Liga de la Rambla options', 'schedule-league-menu');
  await getButton(page, /^Manage league/).click();
  await getButton(page, /^Add a game/).click();
  for (const [fieldName, teamName] of [
    [/^Home team/, 'Rambla Sur'],
    [/^Away team/, 'Faro Pocitos'],
  ] as const) {
    await getButton(page, fieldName).click();
    await page.getByRole('radio', { name: teamName }).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await openAndCapture(page, 'Save', 'schedule-overlap');
});

test('league with long names', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, LONG_NAME, ['Aguada', 'Buceo', LONG_NAME, 'Durazno']);
  await getData(
    admin.api.POST('/v1/teams/claim', { body: { claimCode: league.entries[2]!.claimCode! } }),
  );
  await generateFixtures(admin, league.id);
  const page = await openApp(admin, `leagues/${league.id}?tab=results`);
  await captureScreen(page, 'leagues/long-results-empty');
  await getButton(page, 'Enter').click();
  await openAndCapture(page, `Increase ${LONG_NAME} goals`, 'long-enter-results');
  await openAndCapture(page, /^Add a scorer/, 'long-scorer-sheet');
  await getButton(page, /^Graciela/).click();
  await openAndCapture(page, 'Save result', 'long-results');
  await openAndCapture(page, /Full time$/, 'long-fixture');
  await getButton(page, 'Back').click();
  await selectTab(page, 'Table');
  await captureScreen(page, 'leagues/long-table');
  await getData(
    admin.api.DELETE('/v1/leagues/{league_id}', { params: { path: { league_id: league.id } } }),
  );
  await selectTab(page, 'Calendar');
  await captureScreen(page, 'leagues/long-closed');
});

test('leagues of a new user', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor', { cityId: COLOGNE_ID }), 'leagues');
  await captureScreen(page, 'leagues/new-list');
  await openAndCapture(page, 'Claim a team', 'new-claim');
  await openAndCapture(page, 'Claim team', 'new-claim-invalid');
  await closeModal(page);
  await fillField(page, 'Search leagues', 'zzzz');
  await captureScreen(page, 'leagues/search-empty');
  await fillField(page, 'Search leagues', 'rambla');
  await getButton(page, /^Liga de la Rambla/).click();
  await getButton(page, 'Next week').click();
  await getButton(page, /Postponed$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'leagues/calendar-postponed');
  await selectTab(page, 'Table');
  await openAndCapture(page, /^\d+\. Rambla Sur/, 'team-profile-recruiting');
  await openPath(page, 'new-league');
  await getButton(page, 'Increase Points for a draw').click({ clickCount: 3 });
  await openAndCapture(page, 'Create league', 'new-league-invalid');
});

test('league entries of a manager', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const manager = await createUser('Sam Okafor');
  const league = await createLeague(admin, 'Copa del Cerro', []);
  await createTeam(manager, LONG_NAME);
  const teamId = (await createTeam(manager, 'La Teja')).id;
  const params = { path: { league_id: league.id } };
  await getData(admin.api.POST('/v1/leagues/{league_id}/teams', { params, body: { teamId } }));
  const page = await openApp(manager, `leagues/${league.id}`);
  await captureScreen(page, 'leagues/entry-calendar-empty');
  await openAndCapture(page, 'Copa del Cerro options', 'entry-menu');
  await getButton(page, /^Enter Club/).click();
  await selectTab(page, 'Table');
  await captureScreen(page, 'leagues/entry-table-empty');
  await selectTab(page, 'Results');
  await selectAndCapture(page, 'Top scorers', 'entry-scorers-empty');
  await openPath(page, 'leagues');
  await captureScreen(page, 'leagues/entry-list');
  await openAndCapture(page, /^La Teja, /, 'team-profile-empty');
  await openPath(page, `leagues/${league.id}/manage`);
  await captureScreen(page, 'leagues/manage-forbidden');
});
