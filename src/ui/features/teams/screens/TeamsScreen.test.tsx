import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildTeam } from '@test/factories/teams';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'teams', apiPath: '/v1/me/teams' });

test('shows the empty state when the user has no team', async () => {
  await renderScreen('teams');

  expect(await screen.findByText('No teams yet')).toBeOnTheScreen();
});

test('opens a team from its row', async () => {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam());
  await renderScreen('teams', { api });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Marsh Athletic, London · 16 players' }),
  );

  expect(await screen.findByRole('tab', { name: 'Members' })).toBeOnTheScreen();
});
