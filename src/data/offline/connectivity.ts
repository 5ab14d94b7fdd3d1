// "Online" means that the server answers. The API client updates it on every request.
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from '../api/client';

const PROBE_INTERVAL_MS = 5_000;

async function probeServerIfOffline(): Promise<void> {
  if (!onlineManager.isOnline()) {
    // The API client records the outcome, so neither result needs handling here.
    await Promise.allSettled([api.GET('/health')]);
  }
}

/** Returns a function that stops the monitor. */
export function startConnectivityMonitor(): () => void {
  // NetInfo's own reachability check would contact a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onlineManager.setOnline(false) : probeServerIfOffline(),
  );
  const timer = setInterval(probeServerIfOffline, PROBE_INTERVAL_MS);
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
