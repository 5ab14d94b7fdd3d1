import type { ReactNode } from 'react';
import { usePendingWrites } from '@data/offline/useWrites';
import { useSignOut } from '@data/queries/signOut';
import { useUnsentMessageCount } from '@data/realtime/chat';
import { ConfirmSheet, type SheetStateProps } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function formatUnsentItems(changeCount: number, messageCount: number): string {
  const changes = t('offline.signOut.changeCount', { count: changeCount });
  const messages = t('offline.signOut.messageCount', { count: messageCount });
  if (changeCount > 0 && messageCount > 0) {
    return t('offline.signOut.changesAndMessages', { changes, messages });
  }
  return changeCount > 0 ? changes : messages;
}

export function SignOutSheet(sheet: SheetStateProps): ReactNode {
  const signOut = useSignOut();
  const changeCount = usePendingWrites(writes => new Set(writes.map(write => write.targetId)).size);
  const messageCount = useUnsentMessageCount();
  const unsentCount = changeCount + messageCount;
  const text =
    unsentCount > 0
      ? {
          title: t('offline.signOut.title'),
          message: t('offline.signOut.message', {
            count: unsentCount,
            items: formatUnsentItems(changeCount, messageCount),
          }),
          confirmLabel: t('offline.signOut.confirm'),
        }
      : {
          title: t('account.signOut.title'),
          message: t('account.signOut.message'),
          confirmLabel: t('account.signOut.action'),
        };
  return <ConfirmSheet {...sheet} {...text} onConfirm={signOut.mutate} />;
}
