import type { ReactNode } from 'react';
import { useRequestPasswordReset } from '@data/queries/auth';
import { EmptyState, Header, IntroCard, Screen, ScrollContent } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { EmailForm } from '../components/EmailForm';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactNode {
  const requestReset = useRequestPasswordReset();

  if (requestReset.isSuccess) {
    return (
      <Screen header={<Header title={t('auth.reset.title')} isModal />}>
        <ScrollContent>
          <EmptyState
            icon="email-check-outline"
            title={t('auth.checkEmail')}
            message={t('auth.reset.sent', { email: requestReset.variables })}
            action={{
              label: t('auth.reset.backToSignIn'),
              onPress: () => navigation.popTo('SignIn'),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <EmailForm
      title={t('auth.reset.title')}
      submitLabel={t('auth.reset.send')}
      defaultEmail={route.params?.email}
      onSubmit={requestReset.mutateAsync}
      intro={
        <IntroCard
          icon="lock-reset"
          title={t('auth.reset.headline')}
          message={t('auth.reset.message')}
        />
      }
    />
  );
}
