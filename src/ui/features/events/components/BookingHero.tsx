import type { ReactNode } from 'react';
import type { Schemas } from '@data/api/types';
import { formatDate } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { Column, HeroCard, IconTile, Pressable, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatZonedTimeRange } from '../formatZonedTimeRange';
import { ReminderBadge } from './ReminderBadge';

type BookingHeroProps = { booking: Schemas['AgendaBooking']; label: string };

export function BookingHero({ booking, label }: BookingHeroProps): ReactNode {
  const navigation = useAppNavigation();
  const dateTime = joinDetails(
    formatDate(booking.startsAt, booking.timezone),
    formatZonedTimeRange(booking),
  );
  return (
    <Pressable
      role="button"
      label={`${booking.locationName}, ${dateTime}`}
      onPress={() => navigation.navigate('BookingReceipt', { bookingId: booking.id })}
    >
      <HeroCard>
        <Row>
          <Text variant="overline" color="heroSecondaryText" flex>
            {joinDetails(label, t('events.badges.paid'))}
          </Text>
          <ReminderBadge leadHours={booking.reminderLeadHours} />
        </Row>
        <Row gap="md">
          <IconTile name="soccer-field" tone="hero" />
          <Column gap="xxs" flex>
            <Text variant="title" color="heroText">
              {booking.locationName}
            </Text>
            <Text variant="bodyStrong" color="heroSecondaryText">
              {dateTime}
            </Text>
          </Column>
        </Row>
      </HeroCard>
    </Pressable>
  );
}
