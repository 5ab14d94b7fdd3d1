import { memo, type ReactNode } from 'react';
import type { TeamEvent } from '@data/queries/events';
import { joinDetails } from '@domain/names';
import { formatZonedTime } from '@ui/shared/i18n/formatters';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { getEventBadge } from '../eventBadge';
import { AvailabilityPanel } from './AvailabilityPanel';
import { ScheduleCard } from './ScheduleCard';

type EventCardProps = { event: TeamEvent; hasTeamName?: boolean };

function EventCardView({ event, hasTeamName }: EventCardProps): ReactNode {
  const navigation = useAppNavigation();
  const details = joinDetails(formatZonedTime(event.startsAt, event.timezone), event.locationName);
  return (
    <ScheduleCard
      entry={event}
      title={event.title}
      subtitle={hasTeamName ? `${details}\n${event.team.name}` : details}
      badge={getEventBadge(event)}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <AvailabilityPanel event={event} />
    </ScheduleCard>
  );
}

export const EventCard = memo(EventCardView);
