import type { ReactNode } from 'react';
import { useRequestCode } from '@data/queries/auth';
import { IntroCard } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EmailForm } from '../components/EmailForm';
import { RulesNotice } from '../components/RulesNotice';

export function RequestCodeScreen({ navigation, route }: ScreenProps<'RequestCode'>): ReactNode {
  const requestCode = useRequestCode();
  const sendCode = async (email: string): Promise<void> => {
    await requestCode.mutateAsync(email);
    navigation.replace('VerifyCode', { email });
  };
  return (
    <EmailForm
      title={t('auth.code.request')}
      submitLabel={t('auth.code.send')}
      defaultEmail={route.params?.email}
      onSubmit={sendCode}
      intro={
        <IntroCard
          icon="email-fast-outline"
          title={t('auth.code.headline')}
          message={t('auth.code.message')}
        />
      }
    >
      <RulesNotice />
    </EmailForm>
  );
}
