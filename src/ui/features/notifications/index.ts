export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { NotificationPermissionPrompt } from './components/NotificationPermissionPrompt';
export { useTappedNotification } from './hooks/useTappedNotification';
export { initializeNotifications } from './initializeNotifications';
export { notificationsRoutes } from './routes';
