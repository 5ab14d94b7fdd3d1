import { screen, userEvent, waitFor } from '@testing-library/react-native';
import type { Team } from '@data/queries/teams';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { buildTeam } from '@test/factories/teams';
import { buildPlayerSummary } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderSettings(team: Partial<Team>) {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam(team));
  return renderScreen('teams/team-1?tab=settings', { api });
}

function renderMembers(api: FakeApi) {
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  return renderScreen('teams/team-1?tab=members', { api });
}

testQueryStates({ screenPath: 'teams/team-1?tab=settings', apiPath: '/v1/teams/{team_id}' });

test('shares the invite link', async () => {
  const { services } = await renderSettings({
    myRole: 'manager',
    inviteCode: 'K7M29QXD',
    inviteCodeExpiresAt: '2027-01-10T12:00:00Z',
  });

  await pressButton('Share link');

  expect(services.shareSheet.shareText).toHaveBeenCalledWith(
    'Join Marsh Athletic on Cornerflag with the code K7M29QXD: https://cornerflag.example/join/K7M29QXD',
  );
});

test('marks an expired invite code', async () => {
  await renderSettings({
    myRole: 'manager',
    inviteCode: 'K7M29QXD',
    inviteCodeExpiresAt: '2027-01-07T12:00:00Z',
  });

  expect(await screen.findByText(/This code has expired/)).toBeOnTheScreen();
});

test('hides the manager actions from a player', async () => {
  await renderSettings({ myRole: 'player' });

  await screen.findByRole('button', { name: 'Leave team' });
  expect(screen.queryByRole('button', { name: 'Edit team' })).toBeNull();
});

test('shows a skeleton while the members load', async () => {
  const api = createFakeApi();
  api.setPending('get', '/v1/teams/{team_id}/members');

  await renderMembers(api);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the members fail to load', async () => {
  const api = createFakeApi();
  api.setError('get', '/v1/teams/{team_id}/members', { status: 500, code: 'internal_error' });

  await renderMembers(api);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('asks before managers give up their own role', async () => {
  const api = createFakeApi();
  api.tables.teamMembers.push({ ...api.tables.me, role: 'manager' });
  await renderMembers(api);

  await pressButton('Manage Sam Okafor');
  await pressButton('Step down as manager');

  expect(await screen.findByText(/Only another manager can/)).toBeOnTheScreen();
});

test('accepts a request to join', async () => {
  const api = createFakeApi();
  api.tables.pendingMembers.push({ player: buildPlayerSummary(), isJoinRequest: true });
  await renderMembers(api);

  await pressButton('Accept Leah Novak');

  await waitFor(() => expect(screen.queryByText('Asked to join')).toBeNull());
});

test('closes the screen after leaving the team', async () => {
  const { api } = await renderSettings({ myRole: 'player' });
  api.setHandler('delete', '/v1/teams/{team_id}/members/{user_id}', () => {
    api.tables.teams.pop();
  });

  await pressButton('Leave team');
  await userEvent.press(screen.getAllByRole('button', { name: 'Leave team' }).at(-1)!);

  expect(await screen.findByRole('heading', { name: 'Hi, Sam' })).toBeOnTheScreen();
});

test('explains that a team is for its members', async () => {
  await renderScreen('teams/team-1');

  expect(await screen.findByText(/^Only members can open/)).toBeOnTheScreen();
});
