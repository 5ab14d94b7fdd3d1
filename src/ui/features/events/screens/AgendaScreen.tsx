import type { ReactNode } from 'react';
import { type AgendaItem, useAgenda } from '@data/queries/events';
import { Header, IconButton, Screen } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { AgendaEmptyState } from '../components/AgendaEmptyState';
import { CalendarSubscriptionSheet } from '../components/CalendarSubscriptionSheet';
import { EventCard } from '../components/EventCard';
import { ScheduleCard } from '../components/ScheduleCard';
import { ScheduleList } from '../components/ScheduleList';
import { formatZonedTimeRange } from '../formatZonedTimeRange';

export function AgendaScreen({ navigation }: ScreenProps<'Agenda'>): ReactNode {
  const agendaQuery = useAgenda();
  const calendarSheet = useDisclosure();

  const renderCard = ({ event, booking }: AgendaItem): ReactNode =>
    booking ? (
      <ScheduleCard
        entry={booking}
        title={booking.locationName}
        subtitle={formatZonedTimeRange(booking)}
        badge={{ label: t('events.badges.paid') }}
        onPress={() => navigation.navigate('BookingReceipt', { bookingId: booking.id })}
      />
    ) : (
      event && <EventCard event={event} hasTeamName />
    );

  return (
    <Screen
      header={
        <Header
          title={t('events.agenda.title')}
          subtitle={t('events.agenda.subtitle')}
          actions={
            <IconButton
              icon="calendar-sync-outline"
              label={t('events.calendar.title')}
              onPress={calendarSheet.open}
            />
          }
        />
      }
    >
      <ScheduleList
        query={agendaQuery}
        getEntry={item => item.event ?? item.booking}
        renderCard={renderCard}
        empty={<AgendaEmptyState />}
      />
      <CalendarSubscriptionSheet isOpen={calendarSheet.isOpen} onClose={calendarSheet.close} />
    </Screen>
  );
}
