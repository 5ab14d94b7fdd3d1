import type { ReactNode } from 'react';
import { type Booking, useBookingReminderTimes, useCancelBooking } from '@data/queries/bookings';
import { formatDate, formatTime } from '@domain/dates';
import { formatAmount } from '@domain/money';
import { Button, ConfirmSheet, ListGroup, ListRow } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { CancellationPolicyRow } from './CancellationPolicyRow';

function formatReminderTimes(sendTimes: string[], timezone: string): string {
  return sendTimes
    .map(sendAt => `${formatDate(sendAt, timezone, 'weekday')} ${formatTime(sendAt, timezone)}`)
    .join(t('bookings.receipt.reminderSeparator'));
}

export function UpcomingBookingDetails({ booking }: { booking: Booking }): ReactNode {
  const reminderTimes = useBookingReminderTimes(booking.id).data ?? [];
  const cancelBooking = useCancelBooking(booking.id);
  const cancelSheet = useDisclosure();
  const amount = formatAmount(booking.amount, booking.currency);
  return (
    <>
      <ListGroup>
        {reminderTimes.length > 0 && (
          <ListRow
            icon="bell-ring-outline"
            title={t('bookings.receipt.reminders')}
            subtitle={formatReminderTimes(reminderTimes, booking.venue.timezone)}
          />
        )}
        <CancellationPolicyRow booking={booking} />
      </ListGroup>
      {booking.canCancel && (
        <Button
          label={t('bookings.receipt.cancel')}
          variant="danger"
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
        onConfirm={cancelBooking.mutate}
      />
    </>
  );
}
