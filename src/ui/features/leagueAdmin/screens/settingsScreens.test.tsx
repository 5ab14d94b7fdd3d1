import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPlayedFixture } from '@test/factories/leagues';
import { buildPlayerSummary } from '@test/factories/users';
import { confirmAction, pressButton, selectOption } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

for (const path of ['manage', 'edit', 'points']) {
  testQueryStates({ screenPath: `leagues/league-1/${path}`, apiPath: '/v1/leagues/{league_id}' });
}
testQueryStates({
  screenPath: 'leagues/league-1/admins',
  apiPath: '/v1/leagues/{league_id}/admins',
});

test('a new league opens with a prompt to add teams', async () => {
  await renderScreen('new-league');

  await userEvent.type(screen.getByLabelText('League name'), 'Wick');
  await pressButton('Create league');

  expect(await screen.findByRole('button', { name: 'Add teams' })).toBeOnTheScreen();
});

test('refuses more points for a draw than for a win', async () => {
  await renderScreen('leagues/league-1/edit', {
    api: createLeagueApi({ isAdmin: true, pointsWin: 1 }),
  });

  await pressButton('Increase Points for a draw');
  await pressButton('Save');

  expect(await screen.findByText("A draw can't be worth more than a win.")).toBeOnTheScreen();
});

test('tells a player that only admins manage the league', async () => {
  await renderScreen('leagues/league-1/manage', { api: createLeagueApi() });

  expect(await screen.findByText("Only this league's admins can do this.")).toBeOnTheScreen();
});

test('explains why fixtures cannot be generated after a result', async () => {
  await renderScreen('leagues/league-1/manage', {
    api: createLeagueApi({ isAdmin: true }, [buildPlayedFixture()]),
  });

  expect(await screen.findByText('Locked, because results are in')).toBeOnTheScreen();
});

test('does not offer to adjust points in a league without teams', async () => {
  await renderScreen('leagues/league-1/manage', {
    api: createLeagueApi({ isAdmin: true, entries: [] }),
  });

  await screen.findByText('Adjust points');
  expect(screen.queryByRole('button', { name: /^Adjust points/ })).not.toBeOnTheScreen();
});

test('sends a deduction as negative points', async () => {
  const { api } = await renderScreen('leagues/league-1/points', {
    api: createLeagueApi({ isAdmin: true }),
  });

  await userEvent.type(await screen.findByLabelText('Reason'), 'Fees');
  await pressButton('Team: Choose');
  await selectOption('Bow United');
  await pressButton('Save');

  await screen.findByText('Points adjusted');
  expect(api.listRequestBodies('post', '/v1/leagues/{league_id}/points-adjustments')).toEqual([
    { teamId: 'team-2', points: -1, reason: 'Fees' },
  ]);
});

test('removes another admin after a confirmation', async () => {
  const api = createLeagueApi({ isAdmin: true });
  api.tables.leagueAdmins.push(
    buildPlayerSummary({ id: api.tables.me.id, displayName: 'Sam Okafor' }),
  );
  await renderScreen('leagues/league-1/admins', { api });

  await pressButton('Leah Novak options');
  await confirmAction('Remove as admin', 'Remove Leah Novak?');

  await waitFor(() =>
    expect(
      api.listRequestBodies('delete', '/v1/leagues/{league_id}/admins/{user_id}'),
    ).toHaveLength(1),
  );
});
