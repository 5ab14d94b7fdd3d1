import type { ReactNode } from 'react';
import { useVenue } from '@data/queries/venues';
import { FormLoader, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { VenueForm } from '../components/VenueForm';

export function EditVenueScreen({ route }: ScreenProps<'EditVenue'>): ReactNode {
  const goBack = useGoBack();
  const title = t('venueAdmin.venueForm.editTitle');
  const closeForm = (): void => {
    showToast(t('venueAdmin.venueForm.saved'));
    goBack();
  };
  return (
    <FormLoader title={title} query={useVenue(route.params.venueId)}>
      {venue => <VenueForm title={title} venue={venue} onSaved={closeForm} />}
    </FormLoader>
  );
}
