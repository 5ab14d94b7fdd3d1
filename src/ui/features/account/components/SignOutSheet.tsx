import type { ReactNode } from 'react';
import { useSignOut } from '@data/queries/signOut';
import { ConfirmSheet, type SheetStateProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export function SignOutSheet(sheet: SheetStateProps): ReactNode {
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      {...sheet}
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      onConfirm={signOut.mutate}
    />
  );
}
