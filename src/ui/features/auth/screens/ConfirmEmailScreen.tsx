import type { ReactNode } from 'react';
import { useConfirmEmail } from '@data/queries/auth';
import { showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { CodeForm } from '../components/CodeForm';

export function ConfirmEmailScreen({ navigation, route }: ScreenProps<'ConfirmEmail'>): ReactNode {
  const confirmEmail = useConfirmEmail();
  const submitCode = async (code: string): Promise<void> => {
    await confirmEmail.mutateAsync(code);
    showToast(t('auth.confirm.done'));
    navigation.goBack();
  };
  return (
    <CodeForm title={t('auth.confirm.title')} email={route.params.email} onSubmit={submitCode} />
  );
}
