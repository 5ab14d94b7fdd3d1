import type { ReactNode } from 'react';
import { type Me, useUpdateProfile } from '@data/queries/me';
import { showErrorToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { ChoiceRow } from './ChoiceRow';
import { VISIBILITY_OPTIONS } from './ProfileFields';

export function VisibilityRow({ me }: { me: Me }): ReactNode {
  const updateProfile = useUpdateProfile();
  const { displayName, birthYear, position, foot, city } = me;
  if (!position || !foot || !city) {
    return null;
  }
  return (
    <ChoiceRow
      icon="eye-outline"
      title={t('account.visibility')}
      message={t('account.minorHint')}
      options={VISIBILITY_OPTIONS}
      value={me.visibility}
      onChange={visibility =>
        updateProfile.mutate(
          { displayName, birthYear, position, foot, cityId: city.id, visibility },
          { onError: showErrorToast },
        )
      }
    />
  );
}
