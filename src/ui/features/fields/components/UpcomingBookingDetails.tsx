import type { ReactNode } from 'react';
import { type Booking, useBookingReminderTimes } from '@data/queries/bookings';
import { usePermissionStore } from '@data/reminders/permission';
import { formatDate, formatTime } from '@domain/dates';
import { NotificationPermissionBanner } from '@ui/features/notifications';
import { ListGroup, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { CancelBookingButton } from './CancelBookingButton';
import { CancellationPolicyRow } from './CancellationPolicyRow';

function formatReminderTimes(sendTimes: string[], timezone: string): string {
  return sendTimes
    .map(sendAt => `${formatDate(sendAt, timezone, 'weekday')} ${formatTime(sendAt, timezone)}`)
    .join(t('bookings.receipt.reminderSeparator'));
}

export function UpcomingBookingDetails({ booking }: { booking: Booking }): ReactNode {
  const reminderTimes = useBookingReminderTimes(booking.id).data ?? [];
  const areNotificationsOff = usePermissionStore(({ isGranted }) => isGranted === false);
  return (
    <>
      {reminderTimes.length > 0 && <NotificationPermissionBanner isShownBeforePrompt />}
      <ListGroup>
        {reminderTimes.length > 0 && !areNotificationsOff && (
          <ListRow
            icon="bell-ring-outline"
            title={t('bookings.receipt.reminders')}
            subtitle={formatReminderTimes(reminderTimes, booking.venue.timezone)}
          />
        )}
        <CancellationPolicyRow booking={booking} />
      </ListGroup>
      <CancelBookingButton booking={booking} />
    </>
  );
}
