import type { ReactNode } from 'react';
import { useRequestCode } from '@data/queries/auth';
import { useMe } from '@data/queries/me';
import { Banner, showErrorToast } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function ConfirmEmailBanner(): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe().data;
  const requestCode = useRequestCode();
  const serverTimeMs = useServerTime();
  if (!me || me.isEmailConfirmed) {
    return null;
  }

  const openForm = (): void => navigation.navigate('ConfirmEmail', { email: me.email });
  const sendCode = (): void => {
    if (!requestCode.isPending) {
      requestCode.mutate(me.email, { onSuccess: openForm, onError: showErrorToast });
    }
  };
  const action =
    serverTimeMs < Date.parse(me.signUpCodeExpiresAt)
      ? { label: t('auth.confirm.enterCode'), onPress: openForm }
      : {
          label: t(requestCode.isPending ? 'auth.confirm.sending' : 'auth.confirm.sendCode'),
          onPress: sendCode,
        };

  return <Banner icon="email-alert-outline" message={t('auth.confirm.banner')} action={action} />;
}
