import { create } from 'zustand';
import type {
  PaymentSheet,
  PaymentSheetOptions,
  PaymentSheetResult,
} from '@platform/services/paymentSheet';

export type SheetRequest = PaymentSheetOptions & { finish(result: PaymentSheetResult): void };

export const useSheetRequestStore = create<{ request: SheetRequest | null }>(() => ({
  request: null,
}));

/** Opens the sheet that FakePaymentSheetHost renders. */
export const fakePaymentSheet: PaymentSheet = {
  authorizePayment: options =>
    new Promise(resolve => {
      const finish = (result: PaymentSheetResult): void => {
        useSheetRequestStore.setState({ request: null });
        resolve(result);
      };
      useSheetRequestStore.setState({ request: { ...options, finish } });
    }),
};
