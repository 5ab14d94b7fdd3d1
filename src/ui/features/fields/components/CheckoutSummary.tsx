import { memo, type ReactNode } from 'react';
import type { Booking } from '@data/queries/bookings';
import { useMyTeams } from '@data/queries/teams';
import { getDurationMinutes } from '@domain/eventTimes';
import { formatAmount } from '@domain/money';
import { joinDetails } from '@domain/names';
import { Card, ListGroup, ListRow, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatAmountPerPlayer, formatBookingDate, formatBookingTime } from '../formatBooking';
import { formatPitchSize, formatSurface } from '../formatVenue';
import { BookingTeamRow } from './BookingTeamRow';

function CheckoutSummaryView({ booking }: { booking: Booking }): ReactNode {
  const managedTeams = useMyTeams().data?.filter(team => team.myRole === 'manager') ?? [];
  const { venue, pitch } = booking;
  const amount = formatAmount(booking.amount, booking.currency);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="calendar-clock"
          title={formatBookingDate(booking)}
          subtitle={formatBookingTime(booking)}
        />
        <ListRow
          icon="soccer-field"
          title={pitch.name}
          subtitle={joinDetails(formatPitchSize(pitch.size), formatSurface(venue), venue.address)}
        />
        {managedTeams.length > 0 && (
          <BookingTeamRow booking={booking} managedTeams={managedTeams} />
        )}
      </ListGroup>
      <Card gap="sm">
        <Row justify="space-between">
          <Text color="secondaryText">
            {t('fields.minutes', { count: getDurationMinutes(booking.startsAt, booking.endsAt) })}
          </Text>
          <Text color="secondaryText">{amount}</Text>
        </Row>
        <Row justify="space-between" wrap>
          <Text variant="title">{t('bookings.checkout.total')}</Text>
          <Text variant="title">{amount}</Text>
        </Row>
        <Text variant="caption" color="secondaryText">
          {formatAmountPerPlayer(booking)}
        </Text>
      </Card>
    </>
  );
}

// The checkout screen renders every second for its countdown.
export const CheckoutSummary = memo(CheckoutSummaryView);
