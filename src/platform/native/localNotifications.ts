import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationSetup,
} from '../services/localNotifications';

const ANSWERS = ['yes', 'no'] as const;
const ANSWER_CATEGORY_ID = 'availability';

let setup: NotificationSetup;

// notifee parses a title and a body as HTML on Android.
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildNotifeeNotification({
  id,
  kind,
  title,
  body,
  link,
  answerEventId,
}: LocalNotification): Notification {
  const actions = ANSWERS.map(answer => ({
    title: setup.answerLabels[answer],
    pressAction: { id: answer },
  }));
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { content: JSON.stringify({ id, kind, title, body, link, answerEventId }) },
    android: {
      channelId: kind,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
      ...(answerEventId && { actions }),
    },
    ios: { sound: 'default', ...(answerEventId && { categoryId: ANSWER_CATEGORY_ID }) },
  };
}

function parseNotifeeNotification({ data }: Notification): LocalNotification {
  return JSON.parse(String(data?.content));
}

async function handleEvent({ type, detail: { notification, pressAction } }: Event): Promise<void> {
  const answer = ANSWERS.find(candidate => candidate === pressAction?.id);
  if (notification && type === EventType.PRESS) {
    setup.onOpen(parseNotifeeNotification(notification));
  }
  if (notification && type === EventType.ACTION_PRESS && answer) {
    const content = parseNotifeeNotification(notification);
    await notifee.cancelDisplayedNotification(content.id);
    await setup.onAnswer(content, answer);
  }
}

export const nativeLocalNotifications: LocalNotifications = {
  async initialize(initialSetup) {
    setup = initialSetup;
    // Registered before the first await: a background event starts the bundle and arrives at once.
    notifee.onBackgroundEvent(handleEvent);
    notifee.onForegroundEvent(handleEvent);
    await notifee.createChannels(
      setup.channels.map(channel => ({
        ...channel,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    );
    await notifee.setNotificationCategories([
      {
        id: ANSWER_CATEGORY_ID,
        actions: ANSWERS.map(id => ({ id, title: setup.answerLabels[id] })),
      },
    ]);
  },
  async reportLaunchNotification() {
    // iOS reports the tap that launched the app as an event.
    const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    if (launch) {
      setup.onOpen(parseNotifeeNotification(launch.notification));
    }
  },
  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  async showNotification(notification) {
    await notifee.displayNotification(buildNotifeeNotification(notification));
  },
  async scheduleNotification(notification, timestampMs) {
    await notifee.createTriggerNotification(buildNotifeeNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      // An exact alarm is dropped silently without a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  async listScheduledNotifications() {
    const triggers = await notifee.getTriggerNotifications();
    return triggers.map(({ notification }) => parseNotifeeNotification(notification));
  },
  cancelScheduledNotification: id => notifee.cancelTriggerNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
};
