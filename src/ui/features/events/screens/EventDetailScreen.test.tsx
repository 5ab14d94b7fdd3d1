import { screen, userEvent } from '@testing-library/react-native';
import type { EventDetail } from '@data/queries/events';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildEvent } from '@test/factories/events';
import { buildPlayerSummary } from '@test/factories/users';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderEvent(overrides: Partial<EventDetail>) {
  const api = createFakeApi();
  api.tables.events.push(buildEvent(overrides));
  return renderScreen('events/event-1', { api });
}

testQueryStates({ screenPath: 'events/event-1', apiPath: '/v1/events/{event_id}' });

test('lists a member without an answer under No reply', async () => {
  await renderEvent({ members: [{ player: buildPlayerSummary(), answer: null }] });

  expect(await screen.findByRole('heading', { name: 'No reply 1' })).toBeOnTheScreen();
  expect(screen.getByText('Leah Novak')).toBeOnTheScreen();
});

test('locks answers once a cached event has started', async () => {
  await renderEvent({ startsAt: '2027-01-08T11:59:00Z', isAvailabilityLocked: false });

  expect(await screen.findByText('Answers locked at the start')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('sends an availability request', async () => {
  await renderEvent({ canRequestAvailability: true });

  await userEvent.press(await screen.findByRole('button', { name: /^Send a nudge/ }));

  expect(await screen.findByText('Nudged 4 players')).toBeOnTheScreen();
});

test('says when the next availability request is allowed', async () => {
  await renderEvent({
    canRequestAvailability: true,
    nextAvailabilityRequestAt: '2027-01-08T23:00:00Z',
  });

  expect(await screen.findByText(/another from Fri 8 Jan · 23:00/)).toBeOnTheScreen();
});

test('cancels the event after a confirmation', async () => {
  await renderEvent({ canEdit: true, canReschedule: true });

  await userEvent.press(await screen.findByRole('button', { name: 'More options' }));
  await userEvent.press(screen.getByRole('button', { name: 'Cancel this event' }));
  await screen.findByRole('heading', { name: 'Cancel this event?' });
  await userEvent.press(screen.getByRole('button', { name: 'Cancel this event' }));

  expect(await screen.findByText('Cancelled. The team has been told.')).toBeOnTheScreen();
});

test('hides the reminder badge after an offline No', async () => {
  const { api } = await renderEvent({ reminderLeadHours: [24, 2] });
  await screen.findByText('24 h and 2 h');
  api.isOffline = true;

  await userEvent.press(screen.getByRole('radio', { name: 'No' }));

  await screen.findByRole('radio', { name: 'No', checked: true });
  expect(screen.queryByText('24 h and 2 h')).not.toBeOnTheScreen();
});

test('does not count the days to a postponed event', async () => {
  await renderEvent({ status: 'postponed', isAvailabilityLocked: true });

  await screen.findByText('Postponed');
  expect(screen.queryByText('In 4 days')).not.toBeOnTheScreen();
});
