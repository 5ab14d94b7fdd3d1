import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildTeam } from '@test/factories/teams';
import { LONDON } from '@test/factories/users';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderForm() {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam({ city: { ...LONDON, timezone: 'America/Montevideo' } }));
  return renderScreen('teams/team-1/new-event', { api });
}

testQueryStates({ screenPath: 'teams/team-1/new-event', apiPath: '/v1/teams/{team_id}' });

test('creates a weekly event in the time zone of the team', async () => {
  const { api } = await renderForm();

  await fireEvent(
    await screen.findByRole('switch', { name: 'Repeat weekly' }),
    'valueChange',
    true,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Create event' }));

  await screen.findByText('Added. The team has been told.');
  expect(api.listRequestBodies('post', '/v1/teams/{team_id}/events')).toMatchObject([
    {
      title: 'Training',
      startsAt: '2027-01-09T22:00:00.000Z',
      endsAt: '2027-01-09T23:30:00.000Z',
      weekCount: 10,
    },
  ]);
});

test('requires a title for a game', async () => {
  await renderForm();

  await userEvent.press(await screen.findByRole('radio', { name: 'Game' }));
  await userEvent.press(screen.getByRole('button', { name: 'Create event' }));

  expect(await screen.findByText(/^Give it a name/)).toBeOnTheScreen();
});
