import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { queryClient } from '@data/queries/queryClient';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildEvent } from '@test/factories/events';
import { buildTeam } from '@test/factories/teams';
import { trackRenderedTexts } from '@test/renderCounts';
import { renderScreen } from '@test/renderScreen';

const AVAILABILITY_PATH = '/v1/events/{event_id}/availability';

function renderSchedule(events = [buildEvent()], api = createFakeApi()) {
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  api.tables.events.push(...events);
  return renderScreen('teams/team-1', { api });
}

test('offers a manager to add the first event', async () => {
  await renderSchedule([]);

  expect(await screen.findByRole('button', { name: 'Add an event' })).toBeOnTheScreen();
});

test('offers a retry after an error', async () => {
  const api = createFakeApi();
  api.setError('get', '/v1/teams/{team_id}/events', { status: 500, code: 'internal_error' });

  await renderSchedule([], api);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test("loads the team's header too on a retry", async () => {
  const api = createFakeApi();
  const error = { status: 500, code: 'internal_error' } as const;
  const removeTeamError = api.setError('get', '/v1/teams/{team_id}', error);
  const removeEventsError = api.setError('get', '/v1/teams/{team_id}/events', error);
  await renderSchedule([], api);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  removeTeamError();
  removeEventsError();

  await userEvent.press(retryButton);

  expect(await screen.findByRole('heading', { name: 'Marsh Athletic' })).toBeOnTheScreen();
});

test('applies an answer before the server responds', async () => {
  const { api } = await renderSchedule([buildEvent({ myAnswer: 'no' })]);
  api.setPending('put', AVAILABILITY_PATH);

  await userEvent.press(await screen.findByRole('radio', { name: 'Yes 6' }));

  expect(await screen.findByRole('radio', { name: 'Yes 7' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'No 1' })).not.toBeChecked();
});

test('marks an answer as waiting while offline', async () => {
  const { api } = await renderSchedule();
  const yesButton = await screen.findByRole('radio', { name: 'Yes 6' });
  api.isOffline = true;

  await userEvent.press(yesButton);

  expect(
    await screen.findByText("Your answer will send when you're back online"),
  ).toBeOnTheScreen();
});

test('marks an answer as being retried after a 5xx', async () => {
  const { api } = await renderSchedule();
  api.setError('put', AVAILABILITY_PATH, { status: 500, code: 'internal_error' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Yes 6' }));

  expect(await screen.findByText('Answer not sent yet. Retrying…')).toBeOnTheScreen();
});

test('reverts a rejected answer', async () => {
  const { api } = await renderSchedule();
  api.setError('put', AVAILABILITY_PATH, { status: 409, code: 'availability_locked' });

  await userEvent.press(await screen.findByRole('radio', { name: 'Yes 6' }));

  await waitFor(() => expect(api.listRequestBodies('put', AVAILABILITY_PATH)).toHaveLength(1));
  expect(await screen.findByRole('radio', { name: 'Yes 6' })).not.toBeChecked();
});

test('shows the attendance of past events', async () => {
  const { api } = await renderSchedule();
  api.tables.pastEvents.push(buildEvent({ isAvailabilityLocked: true }));

  await userEvent.press(await screen.findByRole('radio', { name: 'Past' }));

  expect(await screen.findByText(/^6 of 13 said yes/)).toBeOnTheScreen();
});

test("includes an event's badge in its accessibility label", async () => {
  await renderSchedule([buildEvent({ status: 'postponed' })]);

  expect(
    await screen.findByRole('button', {
      name: 'Passing drills, Tue 12 Jan, 19:00 · Victoria Park, Postponed',
    }),
  ).toBeOnTheScreen();
});

test('renders one card for one answer', async () => {
  const { api } = await renderSchedule(
    [1, 2, 3].map(index => buildEvent({ id: `event-${index}`, title: `Event ${index}` })),
  );
  const yesButtons = await screen.findAllByRole('radio', { name: 'Yes 6' });
  const listRenderedTexts = trackRenderedTexts(/^(Event|Yes) \d/);

  await userEvent.press(yesButtons[1]!);

  await waitFor(() => expect(api.tables.events[1]?.myAnswer).toBe('yes'));
  await act(() => queryClient.refetchQueries());
  await waitFor(() => expect(listRenderedTexts()).toEqual(['Event 2', 'Yes 7']));
});
