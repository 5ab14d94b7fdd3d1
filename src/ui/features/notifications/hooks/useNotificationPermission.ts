import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { invalidateResources } from '@data/queries/queryClient';
import type { LocalNotifications } from '@platform/services/localNotifications';
import { usePlatform } from '@ui/shared/hooks/usePlatform';

type PermissionState = {
  /** Null until the system has been asked. */
  isGranted: boolean | null;
  /** Stored by the app, because Android does not tell "never asked" from "denied". */
  promptResult: 'none' | 'dismissed' | 'requested';
};

type NotificationPermission = {
  shouldPrompt: boolean;
  isDenied: boolean;
  /** Shows the system's dialog the first time, and its settings afterwards. */
  requestPermission(): Promise<void>;
  dismissPrompt(): void;
};

export const usePermissionStore = create(
  persist((): PermissionState => ({ isGranted: null, promptResult: 'none' }), {
    name: 'cornerflag.notificationPermission',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ promptResult }) => ({ promptResult }),
  }),
);

async function refreshPermission(localNotifications: LocalNotifications): Promise<void> {
  const isGranted = await localNotifications.hasPermission();
  // A permission that is withdrawn later can only be restored in the system's settings.
  usePermissionStore.setState(isGranted ? { isGranted, promptResult: 'requested' } : { isGranted });
}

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
