// Synchronises the device's notifications with the server, in the foreground and in the background.
import { QueryObserver } from '@tanstack/react-query';
import type { PlatformServices } from '@platform/services';
import type { LocalNotification, LocalNotifications } from '@platform/services/localNotifications';
import { api, unwrapResponse } from '../api/client';
import { ApiError, OfflineError } from '../api/errors';
import { getServerTime } from '../api/serverTime';
import { flushWriteQueue } from '../offline/writeQueue';
import { invalidateResources, queryClient } from '../queries/queryClient';
import { socket } from '../realtime/socket';
import { reconcileReminders, showNotificationOnce } from './deviceNotifications';

const MAX_MISSED_COUNT = 10;
const MAX_MISSED_AGE_MS = 24 * 60 * 60 * 1000;

type SyncServices = Pick<PlatformServices, 'localNotifications' | 'crashReporter'>;

// A failed request is expected, and the next sync repeats it.
function reportUnexpectedError({ crashReporter }: SyncServices, error: unknown): void {
  if (!(error instanceof OfflineError || error instanceof ApiError)) {
    crashReporter.reportError(error);
  }
}

/** Shows pushed notifications and reconciles reminders. Returns a function that stops both. */
export function startForegroundSync(services: SyncServices): () => void {
  const handlePush = (notification: LocalNotification): void => {
    showNotificationOnce(services.localNotifications, notification).catch(
      services.crashReporter.reportError,
    );
    void invalidateResources(['notifications', 'home', 'reminders']);
  };
  // As a query, this runs at once, on foreground, on reconnect and whenever "reminders" is invalidated.
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey: ['reminders'],
    async queryFn() {
      await reconcileReminders(services.localNotifications).catch(error =>
        reportUnexpectedError(services, error),
      );
      return null;
    },
    // An invalidation restarts a running fetch only if the query has data.
    initialData: null,
  }).subscribe(() => {});
  socket.on('notification', handlePush);
  return () => {
    unsubscribe();
    socket.off('notification', handlePush);
  };
}

async function showMissedNotifications(device: LocalNotifications): Promise<void> {
  const [{ items }, { disabledKinds }] = await Promise.all([
    unwrapResponse(
      api.GET('/v1/me/notifications', { params: { query: { limit: MAX_MISSED_COUNT } } }),
    ),
    unwrapResponse(api.GET('/v1/me/notification-preferences')),
  ]);
  for (const notification of items.reverse()) {
    const { kind, readAt, createdAt } = notification;
    const isRecent = getServerTime() - Date.parse(createdAt) < MAX_MISSED_AGE_MS;
    // An old reminder may be for a game that has since been cancelled.
    if (readAt === null && isRecent && kind !== 'reminder' && !disabledKinds.includes(kind)) {
      await showNotificationOnce(device, notification);
    }
  }
}

/** Sends queued writes, reconciles reminders, and shows what was pushed while the app had no connection. */
export async function runBackgroundSync(services: SyncServices): Promise<void> {
  try {
    await flushWriteQueue();
    await reconcileReminders(services.localNotifications);
    await showMissedNotifications(services.localNotifications);
  } catch (error) {
    reportUnexpectedError(services, error);
  }
}
