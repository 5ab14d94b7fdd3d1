import { type ReactNode, useState } from 'react';
import { type BookingPeriod, useMyBookings } from '@data/queries/bookings';
import { EmptyState, Header, PagedList, Screen, TopTabs } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { BookingCard } from '../components/BookingCard';
import { HoldBar } from '../components/HoldBar';
import { useActiveHold } from '../hooks/useActiveHold';

const PERIODS: BookingPeriod[] = ['upcoming', 'past'];
const PERIOD_OPTIONS = PERIODS.map(value => ({ value, label: t(`bookings.tabs.${value}`) }));

export function MyBookingsScreen({ navigation }: ScreenProps<'MyBookings'>): ReactNode {
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const bookingsQuery = useMyBookings(period);
  const hold = useActiveHold();
  return (
    <Screen
      header={<Header title={t('bookings.title')} />}
      footer={hold && <HoldBar hold={hold} />}
    >
      <TopTabs options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
      <PagedList
        key={period}
        query={bookingsQuery}
        layout="cards"
        getKey={booking => booking.id}
        renderItem={booking => <BookingCard booking={booking} />}
        empty={
          <EmptyState
            icon="ticket-confirmation"
            title={t(`bookings.empty.${period}.title`)}
            message={t(`bookings.empty.${period}.message`)}
            action={{
              label: t('bookings.findPitch'),
              onPress: () => navigation.popTo('Tabs', { screen: 'FieldsTab' }),
            }}
          />
        }
      />
    </Screen>
  );
}
