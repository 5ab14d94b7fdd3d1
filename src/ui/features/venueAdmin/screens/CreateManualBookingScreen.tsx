import type { ReactNode } from 'react';
import { useVenue } from '@data/queries/venues';
import { FormLoader } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ManualBookingForm } from '../components/ManualBookingForm';

export function CreateManualBookingScreen({
  route,
}: ScreenProps<'CreateManualBooking'>): ReactNode {
  return (
    <FormLoader title={t('venueAdmin.schedule.add')} query={useVenue(route.params.venueId)}>
      {venue => <ManualBookingForm venue={venue} initialValues={route.params} />}
    </FormLoader>
  );
}
