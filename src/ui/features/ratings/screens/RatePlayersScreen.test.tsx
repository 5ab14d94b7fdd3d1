import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FixtureLineups } from '@data/queries/lineups';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildFixtureLineups, buildLineupEntry } from '@test/factories/ratings';
import { pressButton, selectOption } from '@test/interactions';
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

test('announces the next player to a screen reader', async () => {
  await renderRatePlayers();

  await selectOption('9, Outstanding');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Score for Tom Reid');
});

test('takes no score while the ratings are being sent', async () => {
  const { api } = await renderRatePlayers();
  api.setPending('put', '/v1/fixtures/{fixture_id}/ratings');
  await selectOption('9, Outstanding');

  await pressButton('Send 1 rating');

  expect(await screen.findByRole('radio', { name: '6, Solid', disabled: true })).toBeOnTheScreen();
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

  expect(await screen.findByRole('button', { name: 'Leah Novak, 7' })).toBeOnTheScreen();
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
