import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPlayedFixture, buildTeamProfile } from '@test/factories/leagues';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'team-profiles/team-1', apiPath: '/v1/teams/{team_id}/profile' });

test('shows the empty state for a team without fixtures', async () => {
  const api = createFakeApi();
  api.tables.teamProfiles.push(buildTeamProfile());

  await renderScreen('team-profiles/team-1', { api });

  expect(await screen.findByText('No league games yet')).toBeOnTheScreen();
});

test('shows form oldest first', async () => {
  const api = createFakeApi();
  api.tables.teamProfiles.push(
    buildTeamProfile({
      results: [buildPlayedFixture(), buildPlayedFixture({ id: 'fixture-2', homeGoals: 0 })],
    }),
  );

  await renderScreen('team-profiles/team-1', { api });

  expect(await screen.findByLabelText('Form: Loss, Win')).toBeOnTheScreen();
});

test('asks to join a team that is looking for players', async () => {
  const api = createFakeApi();
  const profile = buildTeamProfile({ isRecruiting: true });
  api.tables.teamProfiles.push(profile);
  api.setHandler('put', '/v1/me/join-requests/{team_id}', () => {
    profile.hasRequested = true;
  });
  await renderScreen('team-profiles/team-1', { api });

  await pressButton('Ask to join');

  expect(await screen.findByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
});
