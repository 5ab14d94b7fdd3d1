import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildEvent } from '@test/factories/events';
import { buildNotification } from '@test/factories/notifications';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderWithNotification() {
  const api = createFakeApi();
  api.tables.notifications.push(buildNotification());
  api.tables.events.push(buildEvent());
  return renderScreen('notifications', { api });
}

testQueryStates({ screenPath: 'notifications', apiPath: '/v1/me/notifications' });

test('shows the empty state', async () => {
  await renderScreen('notifications');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});

test('marks the listed notifications as read', async () => {
  const { api } = await renderWithNotification();

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/me/notifications/read')).toEqual([
      { createdUntil: '2027-01-08T11:00:00Z' },
    ]),
  );
});

test('opens the link of a notification', async () => {
  await renderWithNotification();

  await userEvent.press(await screen.findByRole('button', { name: /^Marsh Athletic vs/ }));

  expect(await screen.findByRole('heading', { name: 'Passing drills' })).toBeOnTheScreen();
});
