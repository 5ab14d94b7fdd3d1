export type NotificationsRouteParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};
