import type { ReactNode } from 'react';
import { usePendingWrites } from '@data/offline/useWrites';
import { useSignOut } from '@data/queries/signOut';
import { ConfirmSheet, type SheetStateProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export function SignOutSheet(sheet: SheetStateProps): ReactNode {
  const signOut = useSignOut();
  const pendingCount = usePendingWrites(
    writes => new Set(writes.map(write => write.targetId)).size,
  );
  const text =
    pendingCount > 0
      ? {
          title: t('offline.signOut.title'),
          message: t('offline.signOut.message', { count: pendingCount }),
          confirmLabel: t('offline.signOut.confirm'),
        }
      : {
          title: t('account.signOut.title'),
          message: t('account.signOut.message'),
          confirmLabel: t('account.signOut.action'),
        };
  return <ConfirmSheet {...sheet} {...text} onConfirm={signOut.mutate} />;
}
