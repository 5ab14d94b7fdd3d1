import { screen } from '@testing-library/react-native';
import { recordServerTime } from '@data/api/serverTime';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildHold } from '@test/factories/bookings';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderCheckout(hold = buildHold()) {
  const api = createFakeApi();
  api.tables.bookings.push(hold);
  return renderScreen('checkout/booking-1', { api });
}

testQueryStates({ screenPath: 'checkout/booking-1', apiPath: '/v1/bookings/{booking_id}' });

test('shows the receipt after a payment', async () => {
  await renderCheckout();

  await pressButton('Pay £54.00');

  expect(await screen.findByText('The pitch is yours')).toBeOnTheScreen();
});

test.each([
  ['2027-01-13T19:00:00Z', 'Until Wed 13 Jan · 19:00'],
  ['2027-01-08T11:00:00Z', 'No refund'],
])('with the cancellation deadline %s, shows "%s"', async (cancelDeadline, expectedText) => {
  await renderCheckout(buildHold({ cancelDeadline }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['declined', /Your card was declined/],
  ['failed', /The payment timed out/],
] as const)('explains a %s authorisation and does not confirm', async (result, expectedText) => {
  const { api, services } = await renderCheckout();
  services.paymentSheet.authorizePayment.mockResolvedValue(result);

  await pressButton('Pay £54.00');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(api.listRequestBodies('post', '/v1/bookings/{booking_id}/confirm')).toHaveLength(0);
});

test('retries a pending capture without the payment sheet', async () => {
  const { services } = await renderCheckout(buildHold({ heldUntil: null, isCapturePending: true }));

  await pressButton('Check payment');

  expect(await screen.findByText('The pitch is yours')).toBeOnTheScreen();
  expect(services.paymentSheet.authorizePayment).not.toHaveBeenCalled();
});

test("expires the hold by the server's time", async () => {
  await renderCheckout();
  await screen.findByRole('timer');

  recordServerTime('2027-01-08T12:10:00Z');

  expect(await screen.findByText('Your hold has expired')).toBeOnTheScreen();
});
