import type { ReactNode } from 'react';
import { useVenue, type Venue } from '@data/queries/venues';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { Header, IconButton, QueryView, Screen, TopTabs } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { OutsideHoursBanner } from '../components/OutsideHoursBanner';
import { RevenueTab } from '../components/RevenueTab';
import { ScheduleSkeleton } from '../components/ScheduleSkeleton';
import { ScheduleTab } from '../components/ScheduleTab';
import { SettingsTab } from '../components/SettingsTab';
import { TAB_OPTIONS } from '../tabs';

function VenueAdmin({
  venue,
  navigation,
  route,
}: ScreenProps<'VenueAdmin'> & { venue: Venue }): ReactNode {
  const { venueId, tab = 'schedule', date = venue.firstBookableDate } = route.params;
  const showDate = (newDate: string): void =>
    navigation.setParams({ tab: 'schedule', date: newDate });
  const canAddBooking = tab === 'schedule' && venue.isOperator && venue.pitches.length > 0;
  return (
    <Screen
      header={
        <Header
          title={venue.name}
          subtitle={t('venueAdmin.title')}
          actions={
            canAddBooking && (
              <IconButton
                icon="plus"
                label={t('venueAdmin.schedule.add')}
                onPress={() => navigation.navigate('CreateManualBooking', { venueId, date })}
              />
            )
          }
        />
      }
    >
      {venue.isOperator && (
        <>
          <TopTabs
            options={TAB_OPTIONS}
            value={tab}
            onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
          />
          <OutsideHoursBanner venue={venue} onSelectDate={showDate} />
        </>
      )}
      {tab === 'schedule' && <ScheduleTab venue={venue} date={date} onDateChange={showDate} />}
      {tab === 'revenue' && <RevenueTab venue={venue} onSelectDate={showDate} />}
      {tab === 'settings' && <SettingsTab venue={venue} />}
    </Screen>
  );
}

export function VenueAdminScreen(props: ScreenProps<'VenueAdmin'>): ReactNode {
  const { venueId } = props.route.params;
  const venueQuery = useVenue(venueId);
  useTopicSubscription('venue', venueId);
  // Once the venue is loaded, each tab shows the offline and not-allowed states of its own query.
  if (venueQuery.data) {
    return <VenueAdmin {...props} venue={venueQuery.data} />;
  }
  return (
    <Screen header={<Header title={t('venueAdmin.title')} />}>
      <QueryView query={venueQuery} skeleton={<ScheduleSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
