import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildTeam } from '@test/factories/teams';
import { pressButton } from '@test/interactions';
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

test('accepts an invite', async () => {
  const api = createFakeApi();
  api.tables.invites.push({ team: buildTeam(), inviterName: 'Priya Shah' });
  await renderScreen('teams', { api });

  await pressButton('Join Marsh Athletic');

  expect(await screen.findByText("You've joined Marsh Athletic")).toBeOnTheScreen();
});

test('asks to join a recruiting team', async () => {
  const api = createFakeApi();
  api.tables.recruitingTeams.push({ team: buildTeam(), memberCount: 9, hasRequested: false });
  await renderScreen('teams', { api });

  await pressButton('Ask to join Marsh Athletic');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test("hides the tab bar on a team's Chat tab", async () => {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam());
  await renderScreen('teams', { api });
  await pressButton(/^Marsh Athletic/);
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();

  await userEvent.press(await screen.findByRole('tab', { name: 'Chat' }));

  expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
});
