import { memo, type ReactNode } from 'react';
import type { Booking } from '@data/queries/bookings';
import { formatShortAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { Badge, Card, Column, Divider, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatBookingDate, formatBookingStatus, formatBookingTime } from '../formatBooking';
import { CancelBookingButton } from './CancelBookingButton';
import { VenueThumbnail } from './VenuePhoto';

function BookingCardView({ booking }: { booking: Booking }): ReactNode {
  const navigation = useAppNavigation();
  const { venue } = booking;
  const date = formatBookingDate(booking);
  const time = formatBookingTime(booking);
  const status = formatBookingStatus(booking);
  return (
    <Card>
      <Pressable
        role="button"
        label={`${venue.name}, ${date}, ${time}, ${status}`}
        onPress={() => navigation.navigate('BookingReceipt', { bookingId: booking.id })}
      >
        <Row gap="md">
          <VenueThumbnail venue={venue} />
          <Column flex>
            <Text variant="bodyBold">{date}</Text>
            <Text>{joinDetails(time, booking.pitch.name)}</Text>
            <Text variant="caption" color="secondaryText">
              {joinDetails(venue.name, booking.team?.name)}
            </Text>
          </Column>
          <Icon name="chevron-right" color="secondaryText" />
        </Row>
      </Pressable>
      <Divider />
      <Row justify="space-between" wrap>
        <Badge
          label={joinDetails(status, formatShortAmount(booking.amount, booking.currency))}
          tone={booking.status === 'paid' ? 'accent' : 'neutral'}
        />
        <Text variant="caption" color="secondaryText">
          {booking.canCancel
            ? t('bookings.cancelBy', {
                deadline: formatZonedDateTime(booking.cancelDeadline, venue.timezone),
              })
            : booking.reference}
        </Text>
      </Row>
      <CancelBookingButton key={booking.id} booking={booking} isSmall />
    </Card>
  );
}

export const BookingCard = memo(BookingCardView);
