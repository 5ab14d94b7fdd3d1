import { screen, waitFor } from '@testing-library/react-native';
import type { Lineup } from '@data/queries/lineups';
import { buildPlayedFixture } from '@test/factories/leagues';
import { buildFixtureLineups, buildLineupEntry } from '@test/factories/ratings';
import { ACTIVITY_FIXTURE } from '@test/factories/stats';
import { pressButton } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { renderScreen } from '@test/renderScreen';

const APPEARANCE_PATH = '/v1/fixtures/{fixture_id}/appearances/{user_id}';

function renderLineups(homeLineup: Partial<Lineup>) {
  const api = createLeagueApi({}, [buildPlayedFixture({ acceptsResult: true })]);
  Object.assign(api.tables.fixtureLineups, buildFixtureLineups({}, homeLineup));
  api.tables.recentFixtures.push({ fixture: ACTIVITY_FIXTURE, activityId: null });
  return renderScreen('fixtures/fixture-1', { api });
}

test('shows the player of the match with their average', async () => {
  await renderLineups({
    entries: [buildLineupEntry('user-2', 'Leah Novak', { ratingAvg: 8.7, isPlayerOfMatch: true })],
  });

  expect(
    await screen.findByRole('button', { name: 'Leah Novak · Marsh Athletic · Rating 8.7' }),
  ).toBeOnTheScreen();
});

test('a member adds themselves', async () => {
  const { api } = await renderLineups({ canJoin: true });

  await pressButton('I played');
  await pressButton('Add me to the sheet');

  await waitFor(() =>
    expect(api.listRequestBodies('put', APPEARANCE_PATH)).toEqual([{ teamId: 'team-1' }]),
  );
});

test('a manager adds a member', async () => {
  const { api } = await renderLineups({ canEdit: true });

  await pressButton('Edit');
  await pressButton('Add players');
  await pressButton('Add Idris Bello');

  await waitFor(() =>
    expect(api.listRequestBodies('put', APPEARANCE_PATH)).toEqual([{ teamId: 'team-1' }]),
  );
});

test('a manager removes a player', async () => {
  await renderLineups({ canEdit: true });

  await pressButton('Edit');
  await pressButton('Remove Leah Novak');
  await pressButton('Remove');

  await waitFor(() => expect(screen.queryByText('Leah Novak')).not.toBeOnTheScreen());
});

test('a player in a lineup logs an activity that is linked to the fixture', async () => {
  const { api } = await renderLineups({
    entries: [buildLineupEntry('user-1', 'Sam Okafor', { isMe: true })],
  });

  await pressButton(/^Log this game/);
  await pressButton('Save');

  await waitFor(() =>
    expect(api.listRequestBodies('put', '/v1/activities/{activity_id}')).toMatchObject([
      { date: '2027-01-03', fixtureId: 'fixture-1' },
    ]),
  );
});
