import type { ReactNode } from 'react';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { PasswordForm } from '../components/PasswordForm';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  return <PasswordForm message={t('auth.change.message')} onSaved={navigation.goBack} />;
}
