import { initPaymentSheet, initStripe, presentPaymentSheet } from '@stripe/stripe-react-native';
import type { PaymentSheet } from '../services/paymentSheet';

export const nativePaymentSheet: PaymentSheet = {
  async authorizePayment({ publicKey, clientSecret, merchantName, buttonLabel, isDark }) {
    await initStripe({ publishableKey: publicKey });
    const initialization = await initPaymentSheet({
      paymentIntentClientSecret: clientSecret,
      merchantDisplayName: merchantName,
      primaryButtonLabel: buttonLabel,
      style: isDark ? 'alwaysDark' : 'alwaysLight',
    });
    if (initialization.error) {
      return 'failed';
    }
    const { error } = await presentPaymentSheet();
    if (!error) {
      return 'authorized';
    }
    if (error.code === 'Canceled') {
      return 'cancelled';
    }
    return error.type === 'card_error' ? 'declined' : 'failed';
  },
};
