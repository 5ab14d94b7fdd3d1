import type { ReactNode } from 'react';
import { hasErrorCode } from '@data/api/errors';
import { type Booking, usePayBooking } from '@data/queries/bookings';
import { formatAmount } from '@domain/money';
import type { PaymentSheetResult } from '@platform/services/paymentSheet';
import { Button, ErrorBanner } from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';
import { t } from '@ui/shared/i18n';
import { getErrorMessage } from '@ui/shared/i18n/formatters';
import { useTheme } from '@ui/shared/theme';

const SHEET_ERRORS: Partial<Record<PaymentSheetResult, string>> = {
  declined: t('errors.payment_declined'),
  failed: t('errors.payment_timeout'),
};

export function PaymentFooter({ booking }: { booking: Booking }): ReactNode {
  const { paymentSheet } = usePlatform();
  const { isDark } = useTheme();
  const buttonLabel = t('bookings.checkout.pay', {
    amount: formatAmount(booking.amount, booking.currency),
  });
  const payment = usePayBooking(booking.id, ({ publicKey, clientSecret }) =>
    paymentSheet.authorizePayment({
      publicKey,
      clientSecret,
      merchantName: t('common.appName'),
      buttonLabel,
      isDark,
    }),
  );
  const errorMessage = payment.error
    ? getErrorMessage(payment.error)
    : payment.data && SHEET_ERRORS[payment.data];
  // The screen's own banner explains a pending capture.
  const isErrorExplained =
    booking.isCapturePending && hasErrorCode(payment.error, 'payment_timeout');
  return (
    <>
      {!isErrorExplained && <ErrorBanner message={errorMessage} />}
      <Button
        label={booking.isCapturePending ? t('bookings.checkout.checkPayment') : buttonLabel}
        icon={booking.isCapturePending ? 'refresh' : 'lock'}
        isBusy={payment.isPending}
        onPress={payment.mutate}
      />
    </>
  );
}
