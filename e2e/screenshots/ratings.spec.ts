import { createUser, getSeededUser } from '../support/api';
import { captureSubmission } from '../support/forms';
import { createStartedFixture, saveResult } from '../support/ratings';
import { LONG_NAME, LONG_PLAYER_NAME } from '../support/routeFixtures';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, test } from '../support/test';

const COLOGNE_ID = 2886242;

test('rating a game', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'));
  await getButton(page, /^Rate the players/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ratings/home-card');
  await getButton(page, /^Rate the players/).click();
  for (const name of ['7, Good', '9, Outstanding', '6, Solid', '8, Very good']) {
    await page.getByRole('radio', { name }).click();
  }
  await captureScreen(page, 'ratings/rate');
  await page.context().setOffline(true);
  await getButton(page, 'Send 4 ratings').click();
  await captureScreen(page, 'ratings/rate-offline');
});

test('ratings on Me', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'me');
  await captureScreen(page, 'ratings/me');
  await getButton(page, /^vs /).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'ratings/me-games');
});

test('rankings and a profile', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('manager'), 'rankings');
  await captureScreen(page, 'ratings/rankings');
  await getButton(page, 'How the score works').click();
  await captureScreen(page, 'ratings/score-formula');
  await getButton(page, 'Close').click();
  await getButton(page, /^Rank 1,/).click();
  await captureScreen(page, 'ratings/profile');
  await captureSheet(page, 'ratings/rankings-position', 'rankings', /^Position/);
  await captureSheet(page, 'ratings/rankings-period', 'rankings', /^Period/);
  await captureSheet(page, 'ratings/rankings-city', 'rankings', 'Change city');
});

test('empty and private states', async ({ openApp }) => {
  const privatePlayer = await createUser('Tom Reid', { visibility: 'friends' });
  const page = await openApp(await createUser(LONG_PLAYER_NAME, { cityId: COLOGNE_ID }), 'me');
  await captureScreen(page, 'ratings/me-new');
  await getButton(page, 'Rankings').click();
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'ratings/rankings-empty');
  await openPath(page, `players/${privatePlayer.userId}`);
  await getButton(page, 'Add friend').waitFor();
  await captureScreen(page, 'ratings/profile-private');
});

test('team sheet of a manager', async ({ openApp }) => {
  const manager = await createUser('Sam Okafor');
  const teammate = await createUser(LONG_PLAYER_NAME, { visibility: 'friends' });
  const fixture = await createStartedFixture(
    { [LONG_NAME]: [manager, teammate], 'La Teja': [await createUser('Tom Reid')] },
    { absentPlayers: [manager] },
  );
  await saveResult(fixture);
  const fixturePath = `fixtures/${fixture.fixtureId}`;
  const page = await openApp(manager, `${fixturePath}/rate`);
  await captureScreen(page, 'ratings/rate-unavailable');
  await getButton(page, /^I played/).click();
  await captureScreen(page, 'ratings/join-lineup');
  await openPath(page, fixturePath);
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'ratings/lineup-edit');
  await getButton(page, 'Add players').click();
  await captureScreen(page, 'ratings/lineup-add');
  await getButton(page, 'Close').click();
  await getButton(page, /^Maximiliano/).click();
  await captureScreen(page, 'ratings/profile-restricted');
  await captureSheet(page, 'ratings/lineup-remove', fixturePath, 'Edit', /^Remove Maximiliano/);
  await captureSheet(
    page,
    'ratings/lineup-add-empty',
    fixturePath,
    'Edit',
    'Add players',
    'Add Sam Okafor',
  );
  await getButton(page, 'Close').click();
  await getButton(page, 'Rate the players').click();
  await page.getByRole('radio', { name: '7, Good' }).click();
  await captureSubmission(page, 'RatePlayers', 'Send 1 rating');
  await getButton(page, 'Send 1 rating').click();
  await getButton(page, 'Change my ratings').waitFor();
  await captureScreen(page, 'ratings/rate-sent');
  await getButton(page, 'Change my ratings').click();
  await page.getByRole('radio', { checked: false }).first().click();
  await captureScreen(page, 'ratings/rate-unchanged');
});
