import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidateResources } from '@data/queries/queryClient';
import { refreshPermission, usePermissionStore } from '@data/reminders/permission';
import { usePlatform } from '@ui/shared/hooks/usePlatform';

type NotificationPermission = {
  shouldPrompt: boolean;
  isDenied: boolean;
  /** Shows the system's dialog the first time, and its settings afterwards. */
  requestPermission(): Promise<void>;
  dismissPrompt(): void;
};

export function useNotificationPermission(): NotificationPermission {
  const { localNotifications } = usePlatform();
  const { isGranted, promptResult } = usePermissionStore();
  useEffect(() => {
    void refreshPermission(localNotifications);
    return focusManager.subscribe(() => refreshPermission(localNotifications));
  }, [localNotifications]);

  return {
    shouldPrompt: isGranted === false && promptResult === 'none',
    isDenied: isGranted === false && promptResult !== 'none',
    async requestPermission() {
      await (promptResult === 'requested'
        ? localNotifications.openSystemSettings()
        : localNotifications.requestPermission());
      await refreshPermission(localNotifications);
      usePermissionStore.setState({ promptResult: 'requested' });
      await invalidateResources(['reminders']);
    },
    dismissPrompt: () => usePermissionStore.setState({ promptResult: 'dismissed' }),
  };
}
