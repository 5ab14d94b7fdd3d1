import { screen, userEvent } from '@testing-library/react-native';
import type { EventDetail } from '@data/queries/events';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildEvent } from '@test/factories/events';
import { buildTeam } from '@test/factories/teams';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';
import { selectHour } from '@test/timeFields';

function renderForm(overrides: Partial<EventDetail>) {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam());
  api.tables.events.push(buildEvent({ canEdit: true, ...overrides }));
  return renderScreen('events/event-1/edit', { api });
}

testQueryStates({ screenPath: 'events/event-1/edit', apiPath: '/v1/events/{event_id}' });

test('sends only the changed fields, with the chosen scope', async () => {
  const { api } = await renderForm({ canReschedule: true, isWeekly: true });

  await userEvent.press(await screen.findByRole('button', { name: /^Apply changes to/ }));
  await userEvent.press(screen.getByText('This and later weeks'));
  await userEvent.paste(await screen.findByLabelText('Note (optional)'), 'Red kit');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Changes saved');
  expect(api.listRequestBodies('patch', '/v1/events/{event_id}')).toEqual([
    { note: 'Red kit', scope: 'thisAndLater' },
  ]);
});

test('sends an unchanged end with a new start', async () => {
  const { api } = await renderForm({ canReschedule: true });

  await selectHour('Starts', '18');
  await selectHour('Ends', '20');
  await pressButton('Save');

  await screen.findByText('Changes saved');
  expect(api.listRequestBodies('patch', '/v1/events/{event_id}')).toEqual([
    { startsAt: '2027-01-12T18:00:00.000Z', endsAt: '2027-01-12T20:30:00.000Z', scope: 'this' },
  ]);
});

test('keeps the chosen end time across a clock change', async () => {
  await renderForm({
    canReschedule: true,
    startsAt: '2027-03-27T22:00:00Z',
    endsAt: '2027-03-27T23:00:00Z',
  });

  await selectHour('Ends', '03');

  expect(await screen.findByRole('button', { name: 'Ends: 03:00' })).toBeOnTheScreen();
});

test('explains why the event of a booking cannot be moved', async () => {
  await renderForm({ bookingId: 'booking-1' });

  expect(await screen.findByText('The time and pitch come from the booking.')).toBeOnTheScreen();
});
