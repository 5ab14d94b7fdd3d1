import { type ReactNode, useState } from 'react';
import { type EventPeriod, useTeamEvents } from '@data/queries/events';
import { EmptyState, SegmentedControl, Toolbar } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { EventCard } from './EventCard';
import { ScheduleList } from './ScheduleList';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];
const PERIOD_OPTIONS = PERIODS.map(value => ({ value, label: t(`events.schedule.${value}`) }));

export function TeamSchedule({
  teamId,
  isManager,
}: {
  teamId: string;
  isManager: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const eventsQuery = useTeamEvents(teamId, period);
  const addAction = {
    label: t('events.schedule.add'),
    onPress: () => navigation.navigate('CreateEvent', { teamId }),
  };

  return (
    <>
      <Toolbar>
        <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      </Toolbar>
      <ScheduleList
        key={period}
        query={eventsQuery}
        getEntry={event => event}
        renderCard={event => <EventCard event={event} />}
        empty={
          period === 'past' ? (
            <EmptyState
              icon="history"
              title={t('events.schedule.emptyPastTitle')}
              message={t('events.schedule.emptyPastMessage')}
            />
          ) : (
            <EmptyState
              icon="calendar-plus"
              title={t('events.schedule.emptyTitle')}
              message={t(
                isManager ? 'events.schedule.emptyManager' : 'events.schedule.emptyPlayer',
              )}
              action={isManager ? addAction : undefined}
            />
          )
        }
      />
    </>
  );
}
