import type { NotificationsRouteParams } from '@ui/shared/navigation/params/notifications';
import type { RouteTable } from '@ui/shared/navigation/types';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsRoutes: RouteTable<NotificationsRouteParams> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
};
