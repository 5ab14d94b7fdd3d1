import type { ReactNode } from 'react';
import type { Venue } from '@data/queries/venues';
import { useBookingsOutsideHours } from '@data/queries/venueSchedule';
import { formatDate, getCalendarDate } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { formatSlotRange } from '@domain/slotTimes';
import { Banner, ListGroup, ListRow, Sheet, Toolbar } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import { formatBookingTitle } from '../formatVenueBooking';

type OutsideHoursBannerProps = { venue: Venue; onSelectDate(date: string): void };

export function OutsideHoursBanner({ venue, onSelectDate }: OutsideHoursBannerProps): ReactNode {
  const bookings = useBookingsOutsideHours(venue.id).data ?? [];
  const sheet = useDisclosure();
  const { timezone } = venue;
  if (bookings.length === 0) {
    return null;
  }
  return (
    <Toolbar>
      <Banner
        icon="clock-alert-outline"
        message={t('venueAdmin.schedule.outsideHours', { count: bookings.length })}
        action={{ label: t('venueAdmin.schedule.review'), onPress: sheet.open }}
      />
      <Sheet
        title={t('venueAdmin.schedule.outsideHoursTitle')}
        message={t('venueAdmin.schedule.outsideHoursMessage')}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <ListGroup>
          {bookings.map(booking => (
            <ListRow
              key={booking.id}
              title={joinDetails(
                formatDate(booking.startsAt, timezone),
                formatSlotRange(booking, timezone),
              )}
              subtitle={joinDetails(booking.pitch.name, formatBookingTitle(booking))}
              onPress={() => {
                sheet.close();
                onSelectDate(getCalendarDate(booking.startsAt, timezone));
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Toolbar>
  );
}
