import { screen } from '@testing-library/react-native';
import type { FixtureLineups } from '@data/queries/lineups';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildFixtureLineups, buildLineupEntry } from '@test/factories/ratings';
import { pressButton } from '@test/interactions';
import { selectOption } from '@test/leagueScreens';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const SCREEN_PATH = 'fixtures/fixture-1/rate';

function renderRatePlayers(fixtureLineups: FixtureLineups = buildFixtureLineups(), search = '') {
  const api = createFakeApi();
  Object.assign(api.tables.fixtureLineups, fixtureLineups);
  return renderScreen(SCREEN_PATH + search, { api });
}

testQueryStates({ screenPath: SCREEN_PATH, apiPath: '/v1/fixtures/{fixture_id}/lineups' });

test('shows the days left', async () => {
  await renderRatePlayers();

  expect(await screen.findByText('9 days left')).toBeOnTheScreen();
});

test('rates both sides with one press per player', async () => {
  const { api } = await renderRatePlayers();

  await selectOption('9, Outstanding');
  await selectOption('6, Solid');
  await pressButton('Send 2 ratings');

  await screen.findByText('2 ratings sent');
  expect(api.listRequestBodies('put', '/v1/fixtures/{fixture_id}/ratings')).toEqual([
    {
      ratings: [
        { rateeId: 'user-2', score: 9 },
        { rateeId: 'user-3', score: 6 },
      ],
    },
  ]);
});

test('starts at the player of the playerId parameter', async () => {
  await renderRatePlayers(buildFixtureLineups(), '?playerId=user-3');

  expect(await screen.findByLabelText('Score for Tom Reid')).toBeOnTheScreen();
});

test('undo restores the saved score', async () => {
  await renderRatePlayers(
    buildFixtureLineups(
      {},
      { entries: [buildLineupEntry('user-2', 'Leah Novak', { myScore: 7 })] },
    ),
    '?playerId=user-2',
  );

  await selectOption('3, Poor');
  await selectOption('Marsh Athletic');
  await pressButton('Undo');

  expect(await screen.findByText('You gave 7')).toBeOnTheScreen();
});

test('keeps the scores while offline', async () => {
  const { api } = await renderRatePlayers();
  await selectOption('9, Outstanding');
  api.isOffline = true;

  await pressButton('Send 1 rating');

  expect(await screen.findByText(/^You're offline. Your scores/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 rated')).toBeOnTheScreen();
});

test('explains a closed rating window', async () => {
  await renderRatePlayers(buildFixtureLineups({ ratingStatus: 'windowClosed', lineups: [] }));

  expect(await screen.findByText('The 14 days to rate this game are over.')).toBeOnTheScreen();
});
