import type { ReactNode } from 'react';
import { type Me, useMe } from '@data/queries/me';
import { FormLoader, FormScreen, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { CommunityFields, IdentityFields, PlayingFields } from '../components/ProfileFields';
import { useProfileForm } from '../hooks/useProfileForm';

function EditProfileForm({ me }: { me: Me }): ReactNode {
  const goBack = useGoBack();
  const { form, submitForm } = useProfileForm(me, () => {
    showToast(t('account.profileSaved'));
    goBack();
  });
  return (
    <FormScreen title={t('account.editProfile')} form={form} onSubmit={submitForm}>
      <IdentityFields form={form} />
      <PlayingFields form={form} />
      <CommunityFields form={form} />
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  return (
    <FormLoader title={t('account.editProfile')} query={useMe()}>
      {me => <EditProfileForm me={me} />}
    </FormLoader>
  );
}
