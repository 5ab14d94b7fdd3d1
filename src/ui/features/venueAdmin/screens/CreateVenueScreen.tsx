import type { ReactNode } from 'react';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { VenueForm } from '../components/VenueForm';

export function CreateVenueScreen({ navigation }: ScreenProps<'CreateVenue'>): ReactNode {
  return (
    <VenueForm
      title={t('venueAdmin.listVenue')}
      submitLabel={t('venueAdmin.venueForm.create')}
      onSaved={venue => navigation.replace('VenueAdmin', { venueId: venue.id })}
    />
  );
}
