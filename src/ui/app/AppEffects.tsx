import { focusManager, useIsRestoring } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSessionStore } from '@data/auth/session';
import { startConnectivityMonitor } from '@data/offline/connectivity';
import { startWriteSync } from '@data/offline/writeQueue';
import { connectSocket } from '@data/realtime/socket';
import { startForegroundSync } from '@data/reminders/notificationSync';
import { usePlatform } from '@ui/shared/hooks/usePlatform';

function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}

/** Runs the work that belongs to no screen. */
export function AppEffects(): ReactNode {
  const services = usePlatform();
  const isForeground = useIsForeground();
  const token = useSessionStore(state => state.credentials?.token);
  const isSessionRestored = useSessionStore(state => state.isRestored);
  // An accepted write updates the cache, so that must be restored first.
  const canSendWrites = !useIsRestoring() && isSessionRestored && isForeground;

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
  useEffect(() => (isForeground ? startConnectivityMonitor() : undefined), [isForeground]);
  useEffect(
    () => (isForeground && token ? connectSocket(token) : undefined),
    [isForeground, token],
  );
  useEffect(() => (token ? startForegroundSync(services) : undefined), [token, services]);
  useEffect(
    () => (canSendWrites && token ? startWriteSync(services.crashReporter.reportError) : undefined),
    [canSendWrites, token, services],
  );
  useEffect(() => {
    services.localNotifications
      .reportLaunchNotification()
      .catch(services.crashReporter.reportError);
  }, [services]);
  return null;
}
