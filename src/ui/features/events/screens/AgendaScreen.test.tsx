import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildAgendaBooking, buildEvent } from '@test/factories/events';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

async function openCalendarSheet() {
  await renderScreen('agenda');
  await userEvent.press(await screen.findByRole('button', { name: 'Add to your calendar' }));
}

testQueryStates({ screenPath: 'agenda', apiPath: '/v1/me/agenda' });

test('shows the empty state', async () => {
  await renderScreen('agenda');

  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});

test('lists events and bookings under one heading per month', async () => {
  const api = createFakeApi();
  api.tables.agendaItems.push(
    { id: 'event-1', event: buildEvent(), booking: null },
    { id: 'booking-1', event: null, booking: buildAgendaBooking() },
  );

  await renderScreen('agenda', { api });

  expect(await screen.findByText('Canalside Arena · Pitch 1')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: 'January 2027' })).toHaveLength(1);
});

test('opens the subscription in the calendar app', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openCalendarSheet();

  await userEvent.press(await screen.findByRole('button', { name: 'Open in calendar app' }));

  expect(Linking.openURL).toHaveBeenCalledWith(
    'webcal://cornerflag.example/calendars/0/schedule.ics',
  );
});

test('shows a new link after a confirmed reset', async () => {
  await openCalendarSheet();

  await userEvent.press(await screen.findByRole('button', { name: 'Reset link' }));
  await userEvent.press(screen.getByRole('button', { name: 'Reset link' }));

  expect(
    await screen.findByText('https://cornerflag.example/calendars/1/schedule.ics'),
  ).toBeOnTheScreen();
});
