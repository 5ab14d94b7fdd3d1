import { screen, waitFor } from '@testing-library/react-native';
import type { FixtureDetail } from '@data/queries/fixtures';
import { buildFixture, buildPlayedFixture, MARSH } from '@test/factories/leagues';
import { pressButton } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderFixture(fixture: FixtureDetail): ReturnType<typeof renderScreen> {
  return renderScreen('fixtures/fixture-1', { api: createLeagueApi({}, [fixture]) });
}

testQueryStates({ screenPath: 'fixtures/fixture-1', apiPath: '/v1/fixtures/{fixture_id}' });

test('shows the score and scorers', async () => {
  await renderFixture(
    buildPlayedFixture({ scorers: [{ teamId: MARSH.id, player: null, name: 'Novak', goals: 2 }] }),
  );

  expect(await screen.findByText('2–1')).toBeOnTheScreen();
  expect(screen.getByText('Novak ×2')).toBeOnTheScreen();
});

test("names a time zone that differs from the device's", async () => {
  await renderFixture(buildFixture({ timezone: 'America/Montevideo' }));

  expect(await screen.findByText('Kick-off 07:30 Montevideo time')).toBeOnTheScreen();
});

test('shares the result as text', async () => {
  const { services } = await renderFixture(buildPlayedFixture());

  await pressButton('Share');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    'Marsh Athletic 2–1 Bow United, Full time · East London League',
  );
});

test('hides the admin menu from a player', async () => {
  await renderFixture(buildFixture());
  await screen.findByText('Round 2');

  expect(screen.queryByRole('button', { name: 'Game options' })).not.toBeOnTheScreen();
});

test('an admin awards a walkover', async () => {
  const { api } = await renderFixture(buildFixture({ isAdmin: true }));

  await pressButton('Game options');
  await pressButton('Award a walkover');
  await pressButton(/^Walkover to Bow United/);

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/fixtures/{fixture_id}/walkover')).toEqual([
      { winnerTeamId: 'team-2' },
    ]),
  );
});

test('asks before a walkover replaces a result', async () => {
  await renderFixture(buildPlayedFixture({ isAdmin: true }));

  await pressButton('Game options');
  await pressButton('Award a walkover');
  await pressButton(/^Walkover to Bow United/);

  expect(await screen.findByRole('heading', { name: 'Replace the 2–1 result?' })).toBeOnTheScreen();
});
