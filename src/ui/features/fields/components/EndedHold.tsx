import type { ReactNode } from 'react';
import type { Booking } from '@data/queries/bookings';
import { getCalendarDate } from '@domain/dates';
import { EmptyState } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { useOpenCheckout } from '../hooks/useOpenCheckout';
import { useSlotHold } from '../hooks/useSlotHold';
import { SlotConflictSheet } from './SlotConflictSheet';

export function EndedHold({ booking }: { booking: Booking }): ReactNode {
  const navigation = useAppNavigation();
  const openCheckout = useOpenCheckout();
  const slotHold = useSlotHold();
  const { venue, pitch, startsAt, team } = booking;
  return (
    <>
      <EmptyState
        icon="timer-sand-complete"
        tone="warning"
        title={t(
          booking.status === 'cancelled'
            ? 'bookings.checkout.releasedTitle'
            : 'bookings.checkout.expiredTitle',
        )}
        message={t('bookings.checkout.endedMessage')}
        action={{
          label: t('bookings.checkout.holdAgain'),
          onPress: () =>
            slotHold.holdSlot(
              { pitch, startsAt, timezone: venue.timezone, teamId: team?.id },
              openCheckout,
            ),
        }}
        secondaryAction={{
          label: t('bookings.checkout.chooseAnother'),
          onPress: () =>
            navigation.popTo('VenueDetail', {
              venueId: venue.id,
              pitchId: pitch.id,
              date: getCalendarDate(startsAt, venue.timezone),
            }),
        }}
      />
      <SlotConflictSheet slotHold={slotHold} />
    </>
  );
}
