import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { t } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before the user leaves a screen with unsaved changes, by any button or gesture. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
