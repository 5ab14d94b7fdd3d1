import type { ReactNode } from 'react';
import { useOperatedVenues } from '@data/queries/venueAdmin';
import {
  type Action,
  EmptyState,
  Header,
  IconButton,
  PagedList,
  Screen,
  SkeletonBlock,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { sizes } from '@ui/shared/theme';
import { OperatedVenueCard } from '../components/OperatedVenueCard';

export function OperatorVenuesScreen({ navigation }: ScreenProps<'OperatorVenues'>): ReactNode {
  const venuesQuery = useOperatedVenues();
  const createAction: Action = {
    label: t('venueAdmin.listVenue'),
    onPress: () => navigation.navigate('CreateVenue'),
  };
  return (
    <Screen
      header={
        <Header
          title={t('venueAdmin.title')}
          actions={<IconButton {...createAction} icon="plus" />}
        />
      }
    >
      <PagedList
        query={venuesQuery}
        getKey={venue => venue.id}
        layout="cards"
        renderItem={venue => <OperatedVenueCard venue={venue} />}
        skeleton={<SkeletonBlock height={sizes.skeletonCard} />}
        empty={
          <EmptyState
            icon="stadium"
            title={t('venueAdmin.emptyTitle')}
            message={t('venueAdmin.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
