import type { ReactNode } from 'react';
import type { Schemas } from '@data/api/types';
import { useAvailability } from '@data/queries/availability';
import type { AgendaItem, TeamEvent } from '@data/queries/events';
import { formatDate } from '@domain/dates';
import { joinDetails } from '@domain/names';
import { Badge, ListRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatZonedDateTime } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { getEventBadge } from '../eventBadge';
import { EVENT_TYPE_ICONS } from '../eventTypeIcons';
import { formatZonedTimeRange } from '../formatZonedTimeRange';
import { useIsAvailabilityLocked } from '../hooks/useIsAvailabilityLocked';

const ANSWER_TONES = { yes: 'accent', no: 'neutral', maybe: 'neutral', none: 'warning' } as const;

function EventRow({ event }: { event: TeamEvent }): ReactNode {
  const navigation = useAppNavigation();
  const { myAnswer, isPending } = useAvailability(event);
  const answer = myAnswer ?? 'none';
  const badge = useIsAvailabilityLocked(event)
    ? getEventBadge(event)
    : { label: t(`events.myAnswers.${answer}`), tone: ANSWER_TONES[answer] };
  const subtitle = joinDetails(
    formatZonedDateTime(event.startsAt, event.timezone),
    isPending && t('offline.waiting'),
  );
  return (
    <ListRow
      icon={EVENT_TYPE_ICONS[event.type]}
      title={event.title}
      subtitle={subtitle}
      accessibilityLabel={[event.title, subtitle, badge?.label].filter(Boolean).join(', ')}
      trailing={badge && <Badge {...badge} icon={isPending ? 'clock-outline' : undefined} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    />
  );
}

function BookingRow({ booking }: { booking: Schemas['AgendaBooking'] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="soccer-field"
      title={booking.locationName}
      subtitle={joinDetails(
        formatDate(booking.startsAt, booking.timezone),
        formatZonedTimeRange(booking),
      )}
      trailing={<Badge label={t('events.badges.paid')} />}
      onPress={() => navigation.navigate('BookingReceipt', { bookingId: booking.id })}
    />
  );
}

export function AgendaRow({ item: { event, booking } }: { item: AgendaItem }): ReactNode {
  return event ? <EventRow event={event} /> : booking && <BookingRow booking={booking} />;
}
