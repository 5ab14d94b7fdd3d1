import type { ReactNode } from 'react';
import { useVerifyCode } from '@data/queries/auth';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { CodeForm } from '../components/CodeForm';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params;
  const verifyCode = useVerifyCode();
  return (
    <CodeForm
      title={t('auth.code.enter')}
      email={email}
      onSubmit={code => verifyCode.mutateAsync({ email, code })}
    />
  );
}
