export type LocalNotification = {
  id: string;
  /** Selects the Android channel. */
  kind: string;
  title: string;
  body: string;
  /** The deep-link path that a tap opens. */
  link: string;
  /** Adds Yes and No actions for this event. */
  answerEventId: string | null;
};

export type NotificationSetup = {
  /** The name of each kind in the system's settings. */
  channels: { id: string; name: string }[];
  answerLabels: Record<'yes' | 'no', string>;
  onOpen(notification: LocalNotification): void;
  /** May run with the app closed. The system keeps the process alive until it resolves. */
  onAnswer(notification: LocalNotification, answer: 'yes' | 'no'): Promise<void>;
};

export type LocalNotifications = {
  /** Call once, as the bundle starts. */
  initialize(setup: NotificationSetup): Promise<void>;
  /** Calls `onOpen` if a tap launched the app. Android knows this only once a screen is mounted. */
  reportLaunchNotification(): Promise<void>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification with the same id. `timestampMs` must be in the future. */
  scheduleNotification(notification: LocalNotification, timestampMs: number): Promise<void>;
  /** Lists those that have not fired. */
  listScheduledNotifications(): Promise<LocalNotification[]>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Removes both scheduled and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
};
