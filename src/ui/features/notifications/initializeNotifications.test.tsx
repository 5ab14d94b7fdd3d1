import { screen, waitFor } from '@testing-library/react-native';
import { endSession } from '@data/auth/session';
import { enqueueWrite } from '@data/offline/writeQueue';
import { useWriteStore } from '@data/offline/writeStore';
import { buildEvent } from '@test/factories/events';
import { buildReminder } from '@test/factories/notifications';
import { configureTestEnvironment, renderScreen } from '@test/renderScreen';
import { initializeNotifications } from './initializeNotifications';

const AVAILABILITY_PATH = '/v1/events/{event_id}/availability';
const REMINDER = buildReminder({ answerEventId: 'event-1', sendAt: '2099-01-01T00:00:00Z' });

async function initializeWithoutScreens() {
  const { api, services } = await configureTestEnvironment();
  api.tables.events.push(buildEvent());
  api.tables.reminders.push(REMINDER);
  await initializeNotifications(services, Promise.resolve());
  return { api, services, device: services.localNotifications };
}

async function scheduleRemindersOfTwoEvents() {
  const { api, services, device } = await initializeWithoutScreens();
  api.tables.reminders.push({ ...REMINDER, id: 'reminder-2', link: 'events/event-2' });
  await services.backgroundRefresh.runTask();
  return { api, device, listScheduledIds: () => [...device.triggers.keys()].sort() };
}

test('opens the event of a notification that launched the app', async () => {
  const { api, services, device } = await initializeWithoutScreens();
  device.setup?.onOpen(REMINDER);

  await renderScreen('', { api, services });

  expect(await screen.findByRole('heading', { name: 'Passing drills' })).toBeOnTheScreen();
});

test('stays on Home when a notification has an unknown link', async () => {
  const { api, services, device } = await initializeWithoutScreens();
  device.setup?.onOpen({ ...REMINDER, link: 'tournaments/tournament-1' });

  await renderScreen('', { api, services });

  expect(await screen.findByText('Update Cornerflag to open this.')).toBeOnTheScreen();
});

test('queues an offline answer with the title of its notification', async () => {
  const { api, device } = await initializeWithoutScreens();
  api.isOffline = true;

  await device.setup?.onAnswer({ ...REMINDER, title: 'Passing drills' }, 'yes');

  expect(useWriteStore.getState().writes).toMatchObject([
    { eventTitle: 'Passing drills', answer: 'yes' },
  ]);
  expect(device.shownNotifications).toEqual([]);
});

test('sends the answer of a notification action', async () => {
  const { api, device } = await initializeWithoutScreens();

  await device.setup?.onAnswer(REMINDER, 'no');

  expect(api.tables.events[0]?.myAnswer).toBe('no');
});

test('shows a notification when an answer is refused', async () => {
  const { api, device } = await initializeWithoutScreens();
  api.setError('put', AVAILABILITY_PATH, { status: 409, code: 'availability_locked' });

  await device.setup?.onAnswer(REMINDER, 'yes');

  expect(device.shownNotifications[0]?.body).toMatch(
    /^Your answer wasn't sent. Answers are locked/,
  );
});

test('schedules reminders in background refresh', async () => {
  const { services, device } = await initializeWithoutScreens();

  await services.backgroundRefresh.runTask();

  expect([...device.triggers.keys()]).toEqual(['reminder-1']);
});

test('cancels scheduled reminders on sign-out', async () => {
  const { services, device } = await initializeWithoutScreens();
  await services.backgroundRefresh.runTask();

  await endSession();

  await waitFor(() => expect(device.triggers.size).toBe(0));
});

test("cancels only that event's reminders after an offline No", async () => {
  const { api, listScheduledIds } = await scheduleRemindersOfTwoEvents();
  api.isOffline = true;

  await enqueueWrite({ kind: 'setAnswer', targetId: 'event-1', answer: 'no' });

  await waitFor(() => expect(listScheduledIds()).toEqual(['reminder-2']));
});

test('does not reschedule the reminders while a No is being retried', async () => {
  const { api, device, listScheduledIds } = await scheduleRemindersOfTwoEvents();
  api.setError('put', AVAILABILITY_PATH, { status: 500, code: 'internal_error' });

  await device.setup?.onAnswer(REMINDER, 'no');

  expect(listScheduledIds()).toEqual(['reminder-2']);
});
