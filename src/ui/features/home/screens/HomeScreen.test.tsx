import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildAgendaBooking, buildEvent } from '@test/factories/events';
import { buildPlayedFixture, MARSH } from '@test/factories/leagues';
import { pressButton } from '@test/interactions';
import { createFakePlatformServices } from '@test/platform';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderHomeWithGame({ isPermissionGranted = true } = {}) {
  const api = createFakeApi();
  const services = createFakePlatformServices();
  const event = buildEvent({ type: 'game' });
  services.localNotifications.isGranted = isPermissionGranted;
  api.tables.events.push(event);
  api.tables.home.hasTeam = true;
  api.tables.home.unreadNotificationCount = 3;
  api.tables.home.schedule = {
    featured: { id: event.id, event, booking: null },
    upcoming: [{ id: 'booking-1', event: null, booking: buildAgendaBooking() }],
  };
  return renderScreen('', { api, services });
}

testQueryStates({ screenPath: '', apiPath: '/v1/me/home' });

test('prompts a user without a team to join one', async () => {
  await renderScreen('');

  expect(await screen.findByRole('button', { name: 'Join a team' })).toBeOnTheScreen();
});

test('shows the reminders of the next game', async () => {
  await renderHomeWithGame();

  expect(await screen.findByText('24 h and 2 h')).toBeOnTheScreen();
});

test('shows a paid booking', async () => {
  await renderHomeWithGame();

  expect(
    await screen.findByRole('button', {
      name: 'Canalside Arena · Pitch 1, Thu 14 Jan · 19:00–20:00',
    }),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-01-12T19:00:00Z', 'Passing drills, Tue 12 Jan · 19:00, Reply'],
  ['2027-01-08T11:00:00Z', 'Passing drills, Fri 8 Jan · 11:00'],
])('labels a cached event that starts at %s as "%s"', async (startsAt, name) => {
  const api = createFakeApi();
  api.tables.home.schedule.upcoming.push({
    id: 'event-1',
    event: buildEvent({ startsAt }),
    booking: null,
  });

  await renderScreen('', { api });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('shows the unread count', async () => {
  await renderHomeWithGame();

  expect(await screen.findByRole('button', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

test('answers for the next game with one press', async () => {
  await renderHomeWithGame();

  await userEvent.press(await screen.findByRole('radio', { name: 'Yes' }));

  expect(await screen.findByText('Victoria Park · 7 going')).toBeOnTheScreen();
});

test('requests notification permission from the prompt', async () => {
  const { services } = await renderHomeWithGame({ isPermissionGranted: false });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on reminders' }));

  expect(services.localNotifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('opens system settings from the banner after permission is denied', async () => {
  const { services } = await renderHomeWithGame({ isPermissionGranted: false });
  await userEvent.press(await screen.findByRole('button', { name: 'Turn on reminders' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on' }));

  expect(services.localNotifications.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('shows an invite to a user without a team', async () => {
  const api = createFakeApi();
  api.tables.home.invites.push({ team: MARSH, inviterName: 'Leah Novak' });

  await renderScreen('', { api });

  expect(await screen.findByText('Marsh Athletic')).toBeOnTheScreen();
});

test('opens the rating screen from an unrated game', async () => {
  const api = createFakeApi();
  api.tables.home.unratedFixtures.push({
    fixture: buildPlayedFixture(),
    ratingClosesAt: '2027-01-17T18:00:00Z',
  });
  await renderScreen('', { api });

  await pressButton('Rate the players, Marsh Athletic 2–1 Bow United');

  expect(await screen.findByRole('heading', { name: 'Rate the players' })).toBeOnTheScreen();
});
