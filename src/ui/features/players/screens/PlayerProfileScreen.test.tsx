import { screen } from '@testing-library/react-native';
import type { PlayerProfile } from '@data/queries/players';
import { createFakeApi } from '@test/api/createFakeApi';
import { MARSH } from '@test/factories/leagues';
import { buildPlayerGame, buildPlayerProfile } from '@test/factories/players';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const RATED_FIELDS = { ratingCount: 64, missingRatingCount: 0, ratingAvg: 8.42 };

function renderProfile(profile: Partial<PlayerProfile>) {
  const api = createFakeApi();
  api.tables.playerProfiles.push(buildPlayerProfile(profile));
  return renderScreen('players/user-2', { api });
}

testQueryStates({ screenPath: 'players/user-2', apiPath: '/v1/players/{player_id}' });

test('shows the average and both ranks', async () => {
  await renderProfile({ ...RATED_FIELDS, rankGlobal: 1204, rankCity: 1, rankMovement: -3 });

  const name = 'Rating 8.4 · Global #1,204 · London #1 · 64 ratings · down 3 this week';
  expect(await screen.findByRole('link', { name })).toBeOnTheScreen();
});

test('charts the rated games, oldest first', async () => {
  const recentGames = [8.9, null, 7.2].map((ratingAvg, index) =>
    buildPlayerGame({ fixtureId: `fixture-${index}`, ratingAvg }),
  );
  await renderProfile({ ...RATED_FIELDS, recentGames });

  expect(await screen.findByLabelText('Rating by game, oldest first: 7.2, 8.9')).toBeOnTheScreen();
});

test('says how many ratings are missing', async () => {
  await renderProfile({ missingRatingCount: 2 });

  expect(await screen.findByText('2 more ratings to get an average and a rank')).toBeOnTheScreen();
});

test.each([
  ['noSharedFixture', 'You can rate Leah once you have played in the same league game.'],
  ['windowClosed', 'The 14 days to rate your last game with Leah are over.'],
] as const)('disables Rate with the reason for %s', async (status, expectedReason) => {
  await renderProfile({ ratingEligibility: { status, fixtureId: null } });

  expect(await screen.findByRole('button', { name: 'Rate' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('Rate opens the shared fixture', async () => {
  await renderProfile({ ratingEligibility: { status: 'open', fixtureId: 'fixture-1' } });

  await pressButton('Rate');

  expect(await screen.findByRole('heading', { name: 'Rate the players' })).toBeOnTheScreen();
});

test("lists a manager's teams for an invite", async () => {
  await renderProfile({ invitableTeams: [MARSH] });

  await pressButton('Invite to team');

  expect(await screen.findByText('Marsh Athletic')).toBeOnTheScreen();
});

test('offers a friend request on a restricted profile', async () => {
  await renderProfile({ isRestricted: true, totals: null });

  await screen.findByText('For friends only');
  expect(screen.getByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});

test('offers a friend request after a 404', async () => {
  await renderScreen('players/user-2');

  await screen.findByText('This profile is private');
  expect(screen.getByRole('button', { name: 'Add friend' })).toBeOnTheScreen();
});
