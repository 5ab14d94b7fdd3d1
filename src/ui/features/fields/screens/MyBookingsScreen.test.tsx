import { screen, waitFor } from '@testing-library/react-native';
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

  await waitFor(() => expect(api.tables.bookings[0]?.status).toBe('refunded'));
});

test('offers no cancellation after the deadline', async () => {
  const api = createFakeApi();
  api.tables.bookings.push(buildBooking({ canCancel: false }));

  await renderScreen('bookings', { api });

  await screen.findByText('K7M2-9QXD');
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});
