import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LocalNotifications } from '@platform/services/localNotifications';

type PermissionState = {
  /** Null until the permission has been read. */
  isGranted: boolean | null;
  /** Stored by the app, because Android does not tell "never asked" from "denied". */
  promptResult: 'none' | 'dismissed' | 'requested';
};

export const usePermissionStore = create(
  persist((): PermissionState => ({ isGranted: null, promptResult: 'none' }), {
    name: 'cornerflag.notificationPermission',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ promptResult }) => ({ promptResult }),
  }),
);

export async function refreshPermission(localNotifications: LocalNotifications): Promise<void> {
  const isGranted = await localNotifications.hasPermission();
  // A permission that is withdrawn later can only be restored in the system's settings.
  usePermissionStore.setState(isGranted ? { isGranted, promptResult: 'requested' } : { isGranted });
}
