import type { Page } from '@playwright/test';
import { advanceClock, createUser, getData } from '../support/api';
import { createLeague, generateFixtures, selectTab } from '../support/leagues';
import { expect, getButton, getText, test } from '../support/test';

const TEAM_NAMES = ['Aguada', 'Buceo', 'Cerrito', 'Durazno'];
const DAY_SECONDS = 24 * 60 * 60;

async function saveWinningGoal(page: Page, teamName: string): Promise<void> {
  await getButton(page, `Increase ${teamName} goals`).click();
  await getButton(page, 'Save result').click();
}

test('acceptance 6: the league table is computed from a saved result', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Liga del Puerto', TEAM_NAMES);
  await generateFixtures(admin, league.id);
  const page = await openApp(admin, `leagues/${league.id}?tab=results`);

  await getButton(page, 'Enter').click();
  await getButton(page, 'Increase Aguada goals').click();
  await getButton(page, 'Increase Durazno goals').click();
  await saveWinningGoal(page, 'Durazno');
  await selectTab(page, 'Table');

  await expect(
    getButton(page, /^1\. Durazno, played 1, goal difference \+1, points 3,/),
  ).toBeVisible();
  await expect(
    getButton(page, /^4\. Aguada, played 1, goal difference −1, points 0,/),
  ).toBeVisible();
});

test('an admin runs a short season', async ({ openApp }) => {
  test.slow();
  const page = await openApp(await createUser('Graciela Etchart'), 'leagues');

  await test.step('create the league and its teams', async () => {
    await getButton(page, 'Add a league').click();
    await getButton(page.getByRole('dialog'), 'Create a league').click();
    await page.getByLabel('League name').fill('Liga Corta');
    await getButton(page, 'Create league').click();
    await getButton(page, 'Add teams').click();
    for (const name of TEAM_NAMES.slice(0, 3)) {
      await page.getByLabel('Team name').fill(name);
      await getButton(page, /^Add “/).click();
      await expect(getText(page, `${name} added`)).toBeVisible();
    }
    await getButton(page, 'Done').click();
  });

  await test.step('publish the fixtures and postpone round 3', async () => {
    await getButton(page, 'Generate fixtures').click();
    await getButton(page, 'Preview fixtures').click();
    await expect(getText(page, 'Aguada has a bye')).toBeVisible();
    await getButton(page, 'Publish fixtures').click();
    await getButton(page, 'Round 3 options').click();
    await getButton(page, 'Postpone round').click();
    await getButton(
      page.getByRole('dialog', { name: 'Postpone round 3?' }),
      'Postpone round',
    ).click();
    await expect(getButton(page, 'Aguada v Buceo, Postponed')).toBeVisible();
  });

  await test.step('enter rounds 1 and 2', async () => {
    await advanceClock(16 * DAY_SECONDS);
    await page.reload();
    await selectTab(page, 'Results');
    await getButton(page, 'Enter').click();
    await getButton(page, 'Increase Cerrito goals').click();
    await getButton(page, 'Add a scorer for Cerrito').click();
    await page.getByLabel('Search or type a name').fill('Ana Sosa');
    await getButton(page, /^Use “Ana Sosa”/).click();
    await saveWinningGoal(page, 'Cerrito');
    await getButton(page, 'Enter').click();
    await saveWinningGoal(page, 'Cerrito');
    await page.getByRole('radio', { name: 'Top scorers' }).click();
    await expect(getButton(page, '1. Ana Sosa, Cerrito, 1 goal')).toBeVisible();
  });

  await test.step('award the postponed fixture as a walkover', async () => {
    await selectTab(page, 'Calendar');
    await getButton(page, 'Aguada v Buceo, Postponed').click();
    await getButton(page, 'Game options').click();
    await getButton(page, 'Award a walkover').click();
    await getButton(page, /^Walkover to Buceo/).click();
    await expect(getText(page, '0–3')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await selectTab(page, 'Table');
  await expect(
    getButton(page, /^1\. Cerrito, played 2, goal difference \+3, points 6,/),
  ).toBeVisible();
  await expect(
    getButton(page, /^2\. Buceo, played 2, goal difference \+1, points 3,/),
  ).toBeVisible();
  await expect(
    getButton(page, /^3\. Aguada, played 2, goal difference −4, points 0,/),
  ).toBeVisible();
});

test("a result appears in a visitor's open table", async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Liga en Vivo', TEAM_NAMES.slice(0, 2));
  const [fixture] = await generateFixtures(admin, league.id);
  const page = await openApp(await createUser('Leah Novak'), `leagues/${league.id}?tab=table`);
  await expect(getButton(page, /^1\. Aguada, played 0/)).toBeVisible();

  await getData(
    admin.api.PUT('/v1/fixtures/{fixture_id}/result', {
      params: { path: { fixture_id: fixture!.id } },
      body: { homeGoals: 0, awayGoals: 1 },
    }),
  );

  await expect(getButton(page, /^1\. Buceo, played 1/)).toBeVisible();
});

test('a claimed team has its fixtures in its schedule', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Liga Abierta', TEAM_NAMES);
  await generateFixtures(admin, league.id);
  const page = await openApp(
    await createUser('Priya Shah'),
    `claim/${league.entries[0]!.claimCode}`,
  );

  await getButton(page, 'Claim team').click();

  await expect(getText(page, 'vs Buceo')).toBeVisible();
});

test('the table is shared as an image', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Liga Compartida', TEAM_NAMES);
  const page = await openApp(admin, `leagues/${league.id}?tab=table`);

  await getButton(page, 'Share table').click();
  await getButton(page, 'Share').click();

  await expect(page.locator('img[src^="data:image/png"]')).toHaveJSProperty('naturalWidth', 1080);
});
