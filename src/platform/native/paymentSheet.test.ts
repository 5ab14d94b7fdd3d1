import { nativePaymentSheet } from './paymentSheet';

jest.mock('@stripe/stripe-react-native', () => require('@stripe/stripe-react-native/jest/mock.js'));

const stripe = jest.requireMock('@stripe/stripe-react-native');
const OPTIONS = {
  publicKey: 'pk_test',
  clientSecret: 'pi_secret',
  merchantName: 'Cornerflag',
  buttonLabel: 'Pay £54.00',
  isDark: false,
};

beforeEach(() => stripe.initPaymentSheet.mockResolvedValue({}));

test("opens the sheet for the server's intent", async () => {
  await nativePaymentSheet.authorizePayment(OPTIONS);

  expect(stripe.initStripe).toHaveBeenCalledWith({ publishableKey: 'pk_test' });
  expect(stripe.initPaymentSheet).toHaveBeenCalledWith(
    expect.objectContaining({ paymentIntentClientSecret: 'pi_secret' }),
  );
});

test.each([
  [undefined, 'authorized'],
  [{ code: 'Canceled' }, 'cancelled'],
  [{ code: 'Failed', type: 'card_error' }, 'declined'],
  [{ code: 'Timeout' }, 'failed'],
])('maps the error %j to %s', async (error, expected) => {
  stripe.presentPaymentSheet.mockResolvedValueOnce({ error });

  expect(await nativePaymentSheet.authorizePayment(OPTIONS)).toBe(expected);
});

test('fails if the sheet cannot be initialised', async () => {
  stripe.initPaymentSheet.mockResolvedValue({ error: { code: 'Failed' } });

  expect(await nativePaymentSheet.authorizePayment(OPTIONS)).toBe('failed');
});
