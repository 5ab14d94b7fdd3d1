import { createUser, getSeededUser } from '../support/api';
import { createStartedFixture, saveResult } from '../support/ratings';
import { captureScreen } from '../support/screenshots';
import { getButton, test } from '../support/test';

const COLOGNE_ID = 2886242;
const LONG_PLAYER_NAME = 'Maximiliano Etchegaray de los Santos Paz';
const LONG_TEAM_NAME = 'Club Social y Deportivo Veteranos de Punta Carreta';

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

test('Me and a rated fixture', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'me');
  await captureScreen(page, 'ratings/me');
  await getButton(page, /^vs /).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'ratings/me-games');
  await getButton(page, /^vs /).first().click();
  await captureScreen(page, 'ratings/fixture');
});

test('rankings and a profile', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('manager'), 'rankings');
  await captureScreen(page, 'ratings/rankings');
  await getButton(page, 'How the score works').click();
  await captureScreen(page, 'ratings/score-formula');
  await getButton(page, 'Close').click();
  await getButton(page, /^Rank 1,/).click();
  await captureScreen(page, 'ratings/profile');
});

test('empty and private states', async ({ openApp }) => {
  const privatePlayer = await createUser('Tom Reid', { visibility: 'friends' });
  const page = await openApp(await createUser(LONG_PLAYER_NAME, { cityId: COLOGNE_ID }), 'me');
  await captureScreen(page, 'ratings/me-new');
  await getButton(page, 'Rankings').click();
  await page.getByRole('radio').last().click();
  await captureScreen(page, 'ratings/rankings-empty');
  await page.goto(`/players/${privatePlayer.userId}`);
  await getButton(page, 'Add friend').waitFor();
  await captureScreen(page, 'ratings/profile-private');
});

test('team sheet of a manager', async ({ openApp }) => {
  const manager = await createUser('Sam Okafor');
  const teammate = await createUser(LONG_PLAYER_NAME, { visibility: 'friends' });
  const fixture = await createStartedFixture(
    { [LONG_TEAM_NAME]: [manager, teammate], 'La Teja': [await createUser('Tom Reid')] },
    { absentPlayers: [manager] },
  );
  await saveResult(fixture);
  const page = await openApp(manager, `fixtures/${fixture.fixtureId}/rate`);
  await captureScreen(page, 'ratings/rate-unavailable');
  await getButton(page, /^I played/).click();
  await captureScreen(page, 'ratings/join-lineup');
  await page.goto(`/fixtures/${fixture.fixtureId}`);
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'ratings/lineup-edit');
  await getButton(page, 'Add players').click();
  await captureScreen(page, 'ratings/lineup-add');
  await getButton(page, 'Close').click();
  await getButton(page, /^Maximiliano/).click();
  await captureScreen(page, 'ratings/profile-restricted');
});
