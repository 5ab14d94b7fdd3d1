import type { ReactNode } from 'react';
import { useOperatedVenues } from '@data/queries/venueAdmin';
import { VenueThumbnail } from '@ui/features/fields';
import {
  type Action,
  EmptyState,
  Header,
  IconButton,
  ListRow,
  PagedList,
  Screen,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';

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
        renderItem={venue => (
          <ListRow
            leading={<VenueThumbnail venue={venue} />}
            title={venue.name}
            subtitle={venue.address}
            onPress={() => navigation.navigate('VenueAdmin', { venueId: venue.id })}
          />
        )}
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
