import type { ReactNode } from 'react';
import type { Home } from '@data/queries/home';
import { BookingHero, EventHero } from '@ui/features/events';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function NextGameSection({ home }: { home: Home }): ReactNode {
  const navigation = useAppNavigation();
  if (!home.schedule.featured) {
    return null;
  }
  const { event, booking } = home.schedule.featured;
  return (
    <>
      {event && (
        <EventHero
          event={event}
          label={t(event.type === 'game' ? 'home.nextGame' : 'home.nextEvent')}
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        />
      )}
      {booking && <BookingHero booking={booking} label={t('home.nextEvent')} />}
    </>
  );
}
