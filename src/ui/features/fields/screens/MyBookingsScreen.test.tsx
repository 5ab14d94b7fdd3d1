import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildBooking } from '@test/factories/bookings';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'bookings', apiPath: '/v1/me/bookings' });

test('shows the empty state without bookings', async () => {
  await renderScreen('bookings');

  expect(await screen.findByText('No games booked')).toBeOnTheScreen();
});

test('opens the receipt of a booking', async () => {
  const api = createFakeApi();
  api.tables.bookings.push(buildBooking());
  await renderScreen('bookings', { api });

  await pressButton('Canalside Arena, Thursday 14 January, 19:00–20:00, Paid');

  expect(await screen.findByText('K7M2-9QXD')).toBeOnTheScreen();
});

test('cancels a booking from the list', async () => {
  const api = createFakeApi();
  api.tables.bookings.push(buildBooking());
  await renderScreen('bookings', { api });

  await pressButton('Cancel booking');
  await pressButton('Cancel and refund');

  expect(await screen.findByText('Cancelled. £54.00 goes back to your card.')).toBeOnTheScreen();
});

test('offers no cancellation after the deadline', async () => {
  const api = createFakeApi();
  api.tables.bookings.push(buildBooking({ canCancel: false }));

  await renderScreen('bookings', { api });

  await screen.findByText('K7M2-9QXD');
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('names the year of a booking in another year', async () => {
  const api = createFakeApi();
  api.tables.bookings.push(buildBooking({ startsAt: '2028-01-13T19:00:00Z' }));

  await renderScreen('bookings', { api });

  expect(await screen.findByText('Thursday 13 January 2028')).toBeOnTheScreen();
});
