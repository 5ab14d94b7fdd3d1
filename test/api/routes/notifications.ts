import type { Schemas } from '@data/api/types';
import type { NotificationKind, UserNotification } from '@data/queries/notifications';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerNotificationsRoutes(router: FakeRouter) {
  const notifications: UserNotification[] = [];
  const reminders: Schemas['ReminderResponse'][] = [];
  const disabledNotificationKinds = new Set<NotificationKind>();

  router.setHandler('get', '/v1/me/reminders', ({ query }) =>
    buildPage(reminders.slice(0, Number(query.get('limit')))),
  );
  router.setHandler('get', '/v1/me/notifications', () => buildPage(notifications));
  router.setHandler('post', '/v1/me/notifications/read', () => {});
  router.setHandler('get', '/v1/me/notification-preferences', () => ({
    disabledKinds: [...disabledNotificationKinds],
  }));
  router.setHandler('put', '/v1/me/notification-preferences/{kind}', ({ path, body }) => {
    if (body.isEnabled) {
      disabledNotificationKinds.delete(path.kind);
    } else {
      disabledNotificationKinds.add(path.kind);
    }
  });
  return { notifications, reminders, disabledNotificationKinds };
}
