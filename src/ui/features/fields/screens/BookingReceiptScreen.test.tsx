import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { buildBooking } from '@test/factories/bookings';
import { buildReminder } from '@test/factories/notifications';
import { pressButton } from '@test/interactions';
import { createFakePlatformServices } from '@test/platform';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderReceipt(booking = buildBooking()) {
  const api = createFakeApi();
  api.tables.bookings.push(booking);
  return renderScreen('bookings/booking-1', { api });
}

testQueryStates({ screenPath: 'bookings/booking-1', apiPath: '/v1/bookings/{booking_id}' });

test('shares the receipt as text', async () => {
  const { services } = await renderReceipt();

  await pressButton('Share receipt');

  expect(services.shareSheet.shareText.mock.lastCall?.[0].split('\n')).toEqual([
    'Cornerflag · Booking receipt · Paid',
    'Canalside Arena · Pitch 1',
    'Thursday 14 January 2027 · 19:00–20:00',
    'Reference: K7M2-9QXD',
    'Address: 12 Towpath Road',
    'Card: Visa ···· 4242',
    'Total: £54.00',
    '£5.40 each with 10 players',
  ]);
});

test('reports a failure to share', async () => {
  const { services } = await renderReceipt();
  services.shareSheet.shareText.mockRejectedValue(new Error('share sheet failed to open'));

  await pressButton('Share receipt');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('cancels with a refund after a confirmation', async () => {
  await renderReceipt();

  await pressButton('Cancel booking');
  await pressButton('Cancel and refund');

  expect(await screen.findByText('£54.00 has been refunded to your card.')).toBeOnTheScreen();
});

test('explains why a booking cannot be cancelled', async () => {
  await renderReceipt(buildBooking({ canCancel: false, cancelDeadline: '2027-01-08T11:00:00Z' }));

  expect(await screen.findByText(/within 24 hours/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).not.toBeOnTheScreen();
});

test('warns that reminders are off without notification permission', async () => {
  const api = createFakeApi();
  const services = createFakePlatformServices();
  services.localNotifications.isGranted = false;
  api.tables.bookings.push(buildBooking());
  api.setHandler('get', '/v1/bookings/{booking_id}/reminders', () => buildPage([buildReminder()]));

  await renderScreen('bookings/booking-1', { api, services });

  expect(await screen.findByText(/^Reminders are off/)).toBeOnTheScreen();
});

test('labels a booking as cancelled, not refunded, while its refund is pending', async () => {
  await renderReceipt(buildBooking({ status: 'refunded', isRefundPending: true }));

  await screen.findByText('Your refund of £54.00 is on its way.');
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});
