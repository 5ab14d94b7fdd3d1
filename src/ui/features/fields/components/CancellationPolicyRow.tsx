import type { ReactNode } from 'react';
import type { Booking } from '@data/queries/bookings';
import { IconTile, ListRow } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';

export function CancellationPolicyRow({ booking }: { booking: Booking }): ReactNode {
  // The deadline can pass while the screen is open.
  const hasDeadlinePassed = useServerTime() >= Date.parse(booking.cancelDeadline);
  if (hasDeadlinePassed) {
    return (
      <ListRow
        leading={<IconTile name="cash-remove" tone="warning" />}
        title={t('bookings.checkout.nonRefundable')}
        subtitle={t('errors.cancellation_deadline_exceeded')}
      />
    );
  }
  const deadline = formatZonedDateTime(booking.cancelDeadline, booking.venue.timezone);
  return (
    <ListRow
      icon="cash-refund"
      title={t('bookings.checkout.refundable')}
      subtitle={t('bookings.checkout.refundableUntil', { deadline })}
    />
  );
}
