import type { ReactNode } from 'react';
import { type Booking, useCancelBooking } from '@data/queries/bookings';
import { formatAmount } from '@domain/money';
import { Button, ConfirmSheet, showErrorToast, showToast } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

type CancelBookingButtonProps = { booking: Booking; isSmall?: boolean };

/** Shows nothing unless the booking can still be cancelled. */
export function CancelBookingButton({ booking, isSmall }: CancelBookingButtonProps): ReactNode {
  const cancelBooking = useCancelBooking(booking.id);
  const cancelSheet = useDisclosure();
  const amount = formatAmount(booking.amount, booking.currency);
  // The button unmounts on success, and `mutate` would then skip its callbacks.
  const confirmCancellation = (): Promise<void> =>
    cancelBooking
      .mutateAsync()
      .then(() => showToast(t('bookings.receipt.cancelled', { amount })), showErrorToast);
  return (
    <>
      {booking.canCancel && (
        <Button
          label={t('bookings.receipt.cancel')}
          variant={isSmall ? 'secondary' : 'danger'}
          isSmall={isSmall}
          isBusy={cancelBooking.isPending}
          onPress={cancelSheet.open}
        />
      )}
      <ConfirmSheet
        title={t('bookings.receipt.cancelTitle')}
        message={
          booking.team
            ? t('bookings.receipt.cancelTeamMessage', { amount, team: booking.team.name })
            : t('bookings.receipt.cancelMessage', { amount })
        }
        confirmLabel={t('bookings.receipt.confirmCancel')}
        cancelLabel={t('bookings.receipt.keep')}
        isOpen={cancelSheet.isOpen}
        onClose={cancelSheet.close}
        onConfirm={confirmCancellation}
      />
    </>
  );
}
