import { screen, waitFor } from '@testing-library/react-native';
import type { Team } from '@data/queries/teams';
import { createFakeApi } from '@test/api/createFakeApi';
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

testQueryStates({ screenPath: 'teams/team-1?tab=members', apiPath: '/v1/teams/{team_id}/members' });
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

test('asks before managers give up their own role', async () => {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  api.tables.teamMembers.push({ ...api.tables.me, role: 'manager' });
  await renderScreen('teams/team-1?tab=members', { api });

  await pressButton('Manage Sam Okafor');
  await pressButton('Step down as manager');

  expect(await screen.findByText(/Only another manager can/)).toBeOnTheScreen();
});

test('accepts a request to join', async () => {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  api.tables.pendingMembers.push({ player: buildPlayerSummary(), isJoinRequest: true });
  await renderScreen('teams/team-1?tab=members', { api });

  await pressButton('Accept Leah Novak');

  await waitFor(() => expect(screen.queryByText('Asked to join')).toBeNull());
});
