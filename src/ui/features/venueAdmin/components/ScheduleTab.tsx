import { type ReactNode, useState } from 'react';
import type { FreeSlot, Venue } from '@data/queries/venues';
import { useVenueSchedule, type VenueBooking } from '@data/queries/venueSchedule';
import { formatTime, getCalendarDate } from '@domain/dates';
import { DateStrip } from '@ui/features/fields';
import { EmptyState, QueryView, ScrollContent, Toolbar } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { ScheduleGrid } from './ScheduleGrid';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { VenueBookingSheet } from './VenueBookingSheet';

type ScheduleTabProps = { venue: Venue; date: string; onDateChange(date: string): void };

export function ScheduleTab({ venue, date, onDateChange }: ScheduleTabProps): ReactNode {
  const { id: venueId, timezone } = venue;
  const navigation = useAppNavigation();
  const scheduleQuery = useVenueSchedule(venueId, date);
  const bookingSheet = useDisclosure();
  const [selectedBooking, setSelectedBooking] = useState<VenueBooking>();
  // A hold can become paid while its sheet is open.
  const refetchedBooking = scheduleQuery.data?.bookings.find(
    ({ id }) => id === selectedBooking?.id,
  );

  const openBooking = (booking: VenueBooking): void => {
    setSelectedBooking(booking);
    bookingSheet.open();
  };
  const openBookingForm = ({ pitch, startsAt, endsAt }: FreeSlot): void =>
    navigation.navigate('CreateManualBooking', {
      venueId,
      pitchId: pitch.id,
      date: getCalendarDate(startsAt, timezone),
      startTime: formatTime(startsAt, timezone),
      endTime: formatTime(endsAt, timezone),
    });

  const emptyState =
    venue.pitches.length === 0 ? (
      <EmptyState
        icon="soccer-field"
        title={t('venueAdmin.schedule.noPitchesTitle')}
        message={t('venueAdmin.schedule.noPitchesMessage')}
        action={{
          label: t('venueAdmin.pitchForm.add'),
          onPress: () => navigation.navigate('EditPitch', { venueId }),
        }}
      />
    ) : (
      <EmptyState
        icon="calendar-blank"
        title={t('venueAdmin.schedule.emptyTitle')}
        message={t('venueAdmin.schedule.emptyMessage')}
        action={{
          label: t('venueAdmin.schedule.addBooking'),
          onPress: () => navigation.navigate('CreateManualBooking', { venueId, date }),
        }}
      />
    );

  return (
    <>
      {venue.isOperator && venue.pitches.length > 0 && (
        <Toolbar>
          <DateStrip value={date} onChange={onDateChange} />
        </Toolbar>
      )}
      <QueryView
        query={scheduleQuery}
        skeleton={<ScheduleSkeleton />}
        unavailableMessage={t('venueAdmin.notOperator')}
      >
        {schedule =>
          schedule.bookings.length === 0 && schedule.freeSlots.length === 0 ? (
            <ScrollContent isRefreshable>{emptyState}</ScrollContent>
          ) : (
            <ScheduleGrid
              venue={venue}
              schedule={schedule}
              onSelectBooking={openBooking}
              onSelectFreeSlot={openBookingForm}
            />
          )
        }
      </QueryView>
      {selectedBooking && (
        <VenueBookingSheet
          venue={venue}
          booking={refetchedBooking ?? selectedBooking}
          isOpen={bookingSheet.isOpen}
          onClose={bookingSheet.close}
        />
      )}
    </>
  );
}
