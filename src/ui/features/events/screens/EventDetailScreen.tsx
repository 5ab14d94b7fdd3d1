import type { ReactNode } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { type TeamEvent, useEvent } from '@data/queries/events';
import { countCalendarDays } from '@domain/eventTimes';
import { Header, QueryView, Screen, ScrollContent, SkeletonDetail } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EventFacts } from '../components/EventFacts';
import { EventHero } from '../components/EventHero';
import { EventMenu } from '../components/EventMenu';
import { EventReplies } from '../components/EventReplies';

function formatHeroLabel({ type, status, startsAt, timezone }: TeamEvent): string {
  if (status === 'postponed' || status === 'cancelled') {
    return t(`events.types.${type}`);
  }
  const dayCount = countCalendarDays(getServerTime(), startsAt, timezone);
  if (dayCount < 0) {
    return t('common.daysAgo', { count: -dayCount });
  }
  return t('events.detail.inDays', { count: dayCount });
}

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactNode {
  const eventQuery = useEvent(route.params.eventId);
  const { data } = eventQuery;
  return (
    <Screen
      header={
        <Header
          title={data?.title ?? t('events.detail.title')}
          subtitle={data?.team.name}
          actions={data && <EventMenu event={data} />}
        />
      }
    >
      <QueryView
        query={eventQuery}
        skeleton={<SkeletonDetail />}
        unavailableMessage={t('events.detail.unavailable')}
      >
        {event => (
          <ScrollContent isRefreshable>
            <EventHero event={event} label={formatHeroLabel(event)} />
            <EventFacts event={event} />
            {event.status !== 'cancelled' && <EventReplies event={event} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
