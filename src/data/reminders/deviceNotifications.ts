// Decides what the device schedules and shows, so that each notification id alerts once.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LocalNotification, LocalNotifications } from '@platform/services/localNotifications';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { useSessionStore } from '../auth/session';
import { useWriteStore } from '../offline/writeStore';

// Android allows no more pending triggers than this.
const MAX_SCHEDULED_COUNT = 50;
// Leaves room for the sent reminders, which the server lists first.
const REMINDER_PAGE_SIZE = 2 * MAX_SCHEDULED_COUNT;
const MAX_HANDLED_ID_COUNT = 500;
const HANDLED_IDS_KEY = 'cornerflag.handledNotificationIds';
const REMINDERS_KEY = 'cornerflag.reminders';

type Reminder = Schemas['ReminderResponse'];
type DeviceState = {
  scheduled: Map<string, LocalNotification>;
  /** The ids that were scheduled or shown. One that is no longer scheduled has fired. */
  handledIds: Set<string>;
};

let lastUpdate: Promise<unknown> = Promise.resolve();

/** Runs one update at a time, because each reads and then writes the device's state. */
function updateDeviceState(
  device: LocalNotifications,
  update: (state: DeviceState) => Promise<void>,
): Promise<void> {
  const result = lastUpdate.then(async () => {
    const notifications = await device.listScheduledNotifications();
    const scheduled = new Map(notifications.map(notification => [notification.id, notification]));
    const storedIds: string[] = JSON.parse((await AsyncStorage.getItem(HANDLED_IDS_KEY)) ?? '[]');
    const handledIds = new Set([...storedIds, ...scheduled.keys()]);
    await update({ scheduled, handledIds });
    await AsyncStorage.setItem(
      HANDLED_IDS_KEY,
      JSON.stringify([...handledIds].slice(-MAX_HANDLED_ID_COUNT)),
    );
  });
  lastUpdate = Promise.allSettled([result]);
  return result;
}

function hasSameContent(first: LocalNotification, second: LocalNotification | undefined): boolean {
  return (['title', 'body', 'link', 'answerEventId'] as const).every(
    key => first[key] === second?.[key],
  );
}

// A reminder's targetId can be a fixture's or a booking's, but its link always has the event's id.
function isEventReminder({ kind, link }: LocalNotification, eventId: string): boolean {
  return kind === 'reminder' && link === `events/${eventId}`;
}

/** True for a reminder whose event has a No that the server has not accepted yet. */
function isDeclined(notification: LocalNotification): boolean {
  const userId = useSessionStore.getState().credentials?.userId;
  const lastWrite = useWriteStore
    .getState()
    .writes.filter(write => write.userId === userId && write.errorCode === null)
    .filter(write => isEventReminder(notification, write.targetId))
    .at(-1);
  return lastWrite?.kind === 'setAnswer' && lastWrite.answer === 'no';
}

async function replaceScheduledReminders(
  device: LocalNotifications,
  { scheduled, handledIds }: DeviceState,
  reminders: Reminder[],
): Promise<void> {
  // A sent reminder stays scheduled until it has fired here: its push may not have arrived.
  const expected = reminders
    .filter(({ id, sent }) => scheduled.has(id) || !(sent || handledIds.has(id)))
    .filter(reminder => !isDeclined(reminder))
    .slice(0, MAX_SCHEDULED_COUNT);

  for (const id of scheduled.keys()) {
    if (!expected.some(reminder => reminder.id === id)) {
      await device.cancelScheduledNotification(id);
      handledIds.delete(id);
    }
  }
  for (const reminder of expected) {
    const timestampMs = Date.parse(reminder.sendAt);
    if (timestampMs > Date.now() && !hasSameContent(reminder, scheduled.get(reminder.id))) {
      await device.scheduleNotification(reminder, timestampMs);
      handledIds.add(reminder.id);
    }
  }
}

/** Makes the device's scheduled notifications match the server's nearest reminders. */
export function reconcileReminders(device: LocalNotifications): Promise<void> {
  return updateDeviceState(device, async state => {
    if (!(await device.hasPermission())) {
      return;
    }
    const { items } = await unwrapResponse(
      api.GET('/v1/me/reminders', { params: { query: { limit: REMINDER_PAGE_SIZE } } }),
    );
    await AsyncStorage.setItem(REMINDERS_KEY, JSON.stringify(items));
    await replaceScheduledReminders(device, state, items);
  });
}

/** Cancels the event's reminders after a queued No, and restores them after another answer. Makes no request. */
export function applyQueuedAnswer(device: LocalNotifications, eventId: string): Promise<void> {
  return updateDeviceState(device, async state => {
    const stored: Reminder[] = JSON.parse((await AsyncStorage.getItem(REMINDERS_KEY)) ?? '[]');
    const reminders = stored.filter(
      reminder => state.scheduled.has(reminder.id) || isEventReminder(reminder, eventId),
    );
    await replaceScheduledReminders(device, state, reminders);
  });
}

/** Shows a notification from the server in place of its scheduled copy, unless either has been shown. */
export function showNotificationOnce(
  device: LocalNotifications,
  notification: LocalNotification,
): Promise<void> {
  return updateDeviceState(device, async ({ scheduled, handledIds }) => {
    const { id } = notification;
    const hasFired = handledIds.has(id) && !scheduled.has(id);
    if (!hasFired && !isDeclined(notification) && (await device.hasPermission())) {
      await device.cancelScheduledNotification(id);
      await device.showNotification(notification);
      handledIds.add(id);
    }
  });
}

export function clearDeviceNotifications(device: LocalNotifications): Promise<void> {
  return updateDeviceState(device, async ({ handledIds }) => {
    await device.cancelAllNotifications();
    await AsyncStorage.removeItem(REMINDERS_KEY);
    handledIds.clear();
  });
}
