import type { ReactNode } from 'react';
import { useVenue } from '@data/queries/venues';
import { FormLoader } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { PitchForm } from '../components/PitchForm';

export function EditPitchScreen({ route }: ScreenProps<'EditPitch'>): ReactNode {
  const { venueId, pitchId } = route.params;
  const title = t(pitchId ? 'venueAdmin.pitchForm.editTitle' : 'venueAdmin.pitchForm.add');
  return (
    <FormLoader title={title} query={useVenue(venueId)}>
      {venue => <PitchForm title={title} venue={venue} pitchId={pitchId} />}
    </FormLoader>
  );
}
