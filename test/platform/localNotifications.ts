import type {
  LocalNotification,
  LocalNotifications,
  NotificationSetup,
} from '@platform/services/localNotifications';

type FakeLocalNotifications = LocalNotifications & {
  isGranted: boolean;
  setup?: NotificationSetup;
  triggers: Map<string, { notification: LocalNotification; timestampMs: number }>;
  shownNotifications: LocalNotification[];
};

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const fake: FakeLocalNotifications = {
    isGranted: true,
    triggers: new Map(),
    shownNotifications: [],
    async initialize(setup) {
      fake.setup = setup;
    },
    reportLaunchNotification: async () => {},
    hasPermission: async () => fake.isGranted,
    requestPermission: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    async showNotification(notification) {
      fake.shownNotifications.push(notification);
    },
    async scheduleNotification(notification, timestampMs) {
      fake.triggers.set(notification.id, { notification, timestampMs });
    },
    listScheduledNotifications: async () =>
      [...fake.triggers.values()].map(trigger => trigger.notification),
    async cancelScheduledNotification(id) {
      fake.triggers.delete(id);
    },
    cancelAllNotifications: async () => fake.triggers.clear(),
  };
  return fake;
}
