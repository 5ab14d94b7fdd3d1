import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { nativeLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const CONTENT = {
  id: 'reminder-1',
  kind: 'reminder',
  title: 'Fish & <b>Chips',
  body: 'Sun 10 Jan, 10:30.',
  link: 'events/event-1',
  answerEventId: 'event-1',
};
const setup = {
  channels: [{ id: 'reminder', name: 'Reminders' }],
  answerLabels: { yes: 'Yes', no: 'No' },
  onOpen: jest.fn(),
  onAnswer: jest.fn(),
};

async function scheduleReminder() {
  await nativeLocalNotifications.scheduleNotification(CONTENT, 1000);
  const [notification, trigger] = jest.mocked(notifee.createTriggerNotification).mock.calls[0]!;
  return { notification, trigger };
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  await nativeLocalNotifications.initialize(setup);
});

test('schedules with an alarm type that needs no extra permission', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: 1000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('escapes HTML on Android', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.title).toBe('Fish &amp; &lt;b>Chips');
});

test('lists a scheduled notification with its original content', async () => {
  jest.mocked(notifee.getTriggerNotifications).mockResolvedValue([await scheduleReminder()]);

  expect(await nativeLocalNotifications.listScheduledNotifications()).toEqual([CONTENT]);
});

test('reports an action that is pressed in the background', async () => {
  const { notification } = await scheduleReminder();
  const [handleEvent] = jest.mocked(notifee.onBackgroundEvent).mock.calls[0]!;

  await handleEvent({
    type: EventType.ACTION_PRESS,
    detail: { notification, pressAction: { id: 'no' } },
  });

  expect(setup.onAnswer).toHaveBeenCalledWith(CONTENT, 'no');
});

test('reports the notification that launched the app', async () => {
  const { notification } = await scheduleReminder();
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification, pressAction: { id: 'default' } });

  await nativeLocalNotifications.reportLaunchNotification();

  expect(setup.onOpen).toHaveBeenCalledWith(CONTENT);
});
