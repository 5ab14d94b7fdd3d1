import type { ReactNode } from 'react';
import { useMe } from '@data/queries/me';
import { Banner } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function ConfirmEmailBanner(): ReactNode {
  const navigation = useAppNavigation();
  const me = useMe().data;
  if (!me || me.isEmailConfirmed) {
    return null;
  }
  return (
    <Banner
      icon="email-alert-outline"
      message={t('auth.confirm.banner')}
      action={{
        label: t('auth.confirm.action'),
        onPress: () => navigation.navigate('ConfirmEmail', { email: me.email }),
      }}
    />
  );
}
