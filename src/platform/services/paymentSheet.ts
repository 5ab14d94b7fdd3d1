export type PaymentSheetOptions = {
  publicKey: string;
  clientSecret: string;
  merchantName: string;
  buttonLabel: string;
  isDark: boolean;
};

/** "failed" means that the card processor gave no answer. */
export type PaymentSheetResult = 'authorized' | 'cancelled' | 'declined' | 'failed';

export type PaymentSheet = {
  /** Collects a card and authorises the payment with the card processor. No money moves. */
  authorizePayment(options: PaymentSheetOptions): Promise<PaymentSheetResult>;
};
