import type { ReactNode } from 'react';
import { useRequestCode } from '@data/queries/auth';
import { useMe } from '@data/queries/me';
import { Banner, showErrorToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function ConfirmEmailBanner(): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe().data;
  const requestCode = useRequestCode();
  if (!me || me.isEmailConfirmed) {
    return null;
  }

  // The code from sign-up expires after 10 minutes, so the form needs a new one.
  const sendCode = (): void => {
    if (requestCode.isPending) {
      return;
    }
    requestCode.mutate(me.email, {
      onSuccess: () => navigation.navigate('ConfirmEmail', { email: me.email }),
      onError: error => showErrorToast(error),
    });
  };

  return (
    <Banner
      icon="email-alert-outline"
      message={t('auth.confirm.banner')}
      action={{
        label: t(requestCode.isPending ? 'auth.confirm.sending' : 'auth.confirm.action'),
        onPress: sendCode,
      }}
    />
  );
}
