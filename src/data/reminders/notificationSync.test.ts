import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { buildNotification, buildReminder } from '@test/factories/notifications';
import { configureTestEnvironment, SERVER_TIME } from '@test/renderScreen';
import { invalidateResources, queryClient } from '../queries/queryClient';
import { runBackgroundSync, startForegroundSync } from './notificationSync';

beforeAll(() => {
  jest.useFakeTimers({ now: Date.parse(SERVER_TIME), advanceTimers: true });
  queryClient.mount();
});

test.each([
  ['a change event', () => invalidateResources(['reminders'])],
  ['a return to the foreground', () => focusManager.onFocus()],
])('reconciles at the start and after %s', async (_name, triggerSync) => {
  const { api, services } = await configureTestEnvironment();
  const { triggers } = services.localNotifications;
  api.tables.reminders.push(buildReminder());
  const stopSync = startForegroundSync(services);
  await waitFor(() => expect([triggers.size, queryClient.isFetching()]).toEqual([1, 0]));

  api.tables.reminders.pop();
  await triggerSync();

  await waitFor(() => expect(triggers.size).toBe(0));
  stopSync();
});

test('background sync shows each recent unread notification of an enabled kind once', async () => {
  const { api, services } = await configureTestEnvironment();
  api.tables.disabledNotificationKinds.add('friend');
  api.tables.notifications.push(
    buildNotification({ id: 'missed' }),
    buildNotification({ id: 'read', readAt: SERVER_TIME }),
    buildNotification({ id: 'disabled', kind: 'friend' }),
    buildNotification({ id: 'old', createdAt: '2027-01-01T12:00:00Z' }),
  );

  await runBackgroundSync(services);
  await runBackgroundSync(services);

  expect(services.localNotifications.shownNotifications.map(({ id }) => id)).toEqual(['missed']);
});
