import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Booking } from '@data/queries/bookings';
import { joinDetails } from '@domain/names';
import { formatSlotRange } from '@domain/slotTimes';
import { formatTimezoneLabel } from '@ui/features/events';
import { Badge, Card, Column, HeroCard, Row, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';
import { formatBookingDate, formatBookingStatus, listReceiptLines } from '../formatBooking';

export function ReceiptCard({ booking }: { booking: Booking }): ReactNode {
  const { timezone } = booking.venue;
  return (
    <Card padding="none" gap="none">
      <HeroCard gap="xxs" style={styles.hero}>
        <Text variant="overline" color="heroSecondaryText">
          {joinDetails(booking.venue.name, booking.pitch.name)}
        </Text>
        <Row justify="space-between" wrap>
          <Text variant="display" color="heroText" isCompact numberOfLines={2}>
            {formatSlotRange(booking, timezone)}
          </Text>
          <Badge label={formatBookingStatus(booking)} tone="hero" />
        </Row>
        <Text variant="caption" color="heroSecondaryText">
          {joinDetails(formatBookingDate(booking), formatTimezoneLabel(booking.startsAt, timezone))}
        </Text>
      </HeroCard>
      <Column gap="md" style={styles.lines}>
        {listReceiptLines(booking).map(({ label, value }) => (
          <Row key={label} align="flex-start" justify="space-between" wrap>
            <Text color="secondaryText">{label}</Text>
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: 0 },
  lines: { padding: spacing.lg },
});
