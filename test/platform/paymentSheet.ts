import type { PaymentSheet } from '@platform/services/paymentSheet';

export function createFakePaymentSheet(): jest.Mocked<PaymentSheet> {
  return { authorizePayment: jest.fn().mockResolvedValue('authorized') };
}
