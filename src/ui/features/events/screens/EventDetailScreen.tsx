import type { ReactNode } from 'react';
import { useEvent } from '@data/queries/events';
import { Header, QueryView, Screen, ScrollContent, SkeletonDetail } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EventFacts } from '../components/EventFacts';
import { EventHero } from '../components/EventHero';
import { EventMenu } from '../components/EventMenu';
import { EventReplies } from '../components/EventReplies';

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
          <ScrollContent onRefresh={eventQuery.refetch}>
            <EventHero
              event={event}
              label={t(
                event.type === 'other' ? 'events.detail.title' : `events.types.${event.type}`,
              )}
            />
            <EventFacts event={event} />
            {event.status !== 'cancelled' && <EventReplies event={event} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
