import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { NotificationsRouteParams } from '@ui/shared/navigation/params/notifications';
import type { RouteTable } from '@ui/shared/navigation/types';

export const notificationsRoutes: RouteTable<NotificationsRouteParams> = {
  Notifications: { component: PendingScreen, path: 'notifications' },
  NotificationSettings: { component: PendingScreen, path: 'settings/notifications' },
};
