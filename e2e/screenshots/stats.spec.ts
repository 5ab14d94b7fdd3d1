import { writeFile } from 'node:fs/promises';
import {
  createActivity,
  logMatchWithOneGoal,
  selectProPlayer,
  shareStatsCard,
} from '../support/activities';
import { advanceClock, createTeam, createUser, getSeededUser } from '../support/api';
import { createEvent, HOUR_SECONDS } from '../support/events';
import { disconnectFromApi, reconnectToApi, waitForStoredCache } from '../support/offline';
import { fillField } from '../support/onboarding';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

test('stats of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'stats');
  await captureScreen(page, 'stats/past');
  await page.getByRole('radio', { name: 'A pro' }).click();
  await captureScreen(page, 'stats/pro-picker');
  await fillField(page, 'Search by player or club', 'zzzz');
  await getButton(page, 'Show all pros').waitFor();
  await captureScreen(page, 'stats/pro-picker-empty');
  await selectProPlayer(page, 'suarez', /^Luis Suárez/);
  await captureScreen(page, 'stats/pro');
  await writeFile('screenshots/stats/card.png', await shareStatsCard(page));
  await getButton(page, 'Done').click();
  await captureScreen(page, 'stats/share');
  await getButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'A friend' }).click();
  await captureScreen(page, 'stats/friend-picker');
  await getButton(page, /, (Forward|Midfielder)$/)
    .first()
    .click();
  await getButton(page, 'Change period').click();
  await captureScreen(page, 'stats/period');
  await page.getByRole('radio', { name: 'Last 12 weeks' }).click();
  await page.getByRole('radio', { name: 'Minutes', exact: true }).click();
  await captureScreen(page, 'stats/weeks');
  await page.getByText('Longest match').scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats/summary');
});

test('activities of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'stats');
  await getButton(page, 'Activities').click();
  await getButton(page, 'Log activity').click();
  await getButton(page, /^Date/).click();
  await captureScreen(page, 'stats/date-picker');
  await getButton(page.getByRole('dialog'), 'Close').click();
  await getButton(page, /^Fixture/).click();
  await captureScreen(page, 'stats/fixture-picker');
  await page.getByRole('radio', { name: /\d–\d/ }).first().click();
  await captureScreen(page, 'stats/log');
  await disconnectFromApi(page);
  await getButton(page, 'Save').click();
  await captureScreen(page, 'stats/history');
  await getButton(page, /^Training/)
    .first()
    .click();
  await getButton(page, 'Delete activity').click();
  await captureScreen(page, 'stats/delete');
});

test('stats of a new goalkeeper with a long name', async ({ openApp }) => {
  const user = await createUser('Maximiliano Wolfeschlegelsteinhausen Jr.', { position: 'GK' });
  const page = await openApp(user, 'activities');
  await captureScreen(page, 'stats/history-empty');
  await openPath(page, 'stats');
  await captureScreen(page, 'stats/empty');
  await createActivity(user, { saves: 7 });
  await page.getByRole('radio', { name: 'A friend' }).click();
  await captureScreen(page, 'stats/friend-picker-empty');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'stats/share-disabled');
  await page.getByRole('radio', { name: 'A pro' }).click();
  await selectProPlayer(page, 'stegen', /^Marc-André ter Stegen/);
  await disconnectFromApi(page);
  await logMatchWithOneGoal(page);
  await page.getByRole('radio', { name: 'Saves', exact: true }).click();
  await captureScreen(page, 'stats/long-name-offline');
  await writeFile('screenshots/stats/card-long-name.png', await shareStatsCard(page));
});

test('an answer made offline', { tag: '@clock' }, async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const team = await createTeam(user, 'Marsh Athletic');
  await createEvent(user, team.id);
  const page = await openApp(user, `teams/${team.id}`);
  await waitForStoredCache(page, '["events","team"');
  await disconnectFromApi(page);
  await page.getByRole('radio', { name: 'No 0' }).click();
  await captureScreen(page, 'offline/schedule');
  await page.goto('/settings');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'offline/sign-out');
  await page.goto('/');
  await page.getByRole('heading', { name: 'Hi, Sam' }).waitFor();
  await captureScreen(page, 'offline/home');
  await advanceClock(31 * HOUR_SECONDS);
  await reconnectToApi(page);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'offline/rejected');
});

test("friends' activity on Home", async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'));
  await getButton(page, / \d+ min · /)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats/home-friends');
});
