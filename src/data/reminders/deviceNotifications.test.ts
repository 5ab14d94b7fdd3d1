import { buildReminder } from '@test/factories/notifications';
import { configureTestEnvironment, SERVER_TIME } from '@test/renderScreen';
import { storeWrite } from '../offline/writeQueue';
import { applyQueuedAnswer, reconcileReminders, showNotificationOnce } from './deviceNotifications';

const HOUR_MS = 60 * 60 * 1000;

async function createReconciledDevice(initialReminders = [buildReminder()]) {
  const { api, services } = await configureTestEnvironment();
  const device = services.localNotifications;
  api.tables.reminders.push(...initialReminders);
  await reconcileReminders(device);
  return { api, device, reminders: api.tables.reminders };
}

function buildRemindersOf66Events() {
  return Array.from({ length: 132 }, (_, index) =>
    buildReminder({
      id: `reminder-${index + 1}`,
      sendAt: new Date(Date.now() + (index + 1) * HOUR_MS).toISOString(),
    }),
  );
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(SERVER_TIME));
});

test('schedules the nearest 50 reminders', async () => {
  const { device } = await createReconciledDevice(buildRemindersOf66Events());

  expect([device.triggers.size, [...device.triggers.keys()].at(-1)]).toEqual([50, 'reminder-50']);
});

test('schedules the next reminder after one has fired', async () => {
  const { device } = await createReconciledDevice(buildRemindersOf66Events());
  device.triggers.delete('reminder-1');

  await reconcileReminders(device);

  expect([device.triggers.size, [...device.triggers.keys()].at(-1)]).toEqual([50, 'reminder-51']);
});

test('keeps only the new times of a moved game', async () => {
  const { device, reminders } = await createReconciledDevice();
  reminders[0] = buildReminder({ id: 'saturday', sendAt: '2027-01-09T14:00:00Z' });
  reminders[1] = buildReminder({ id: 'sunday', sendAt: '2027-01-10T12:00:00Z' });

  await reconcileReminders(device);

  expect(
    [...device.triggers.values()].map(trigger => new Date(trigger.timestampMs).toISOString()),
  ).toEqual(['2027-01-09T14:00:00.000Z', '2027-01-10T12:00:00.000Z']);
});

test('updates the text of a scheduled reminder', async () => {
  const { device, reminders } = await createReconciledDevice();
  reminders[0] = buildReminder({ title: 'Cup final' });

  await reconcileReminders(device);

  expect(device.triggers.get('reminder-1')?.notification.title).toBe('Cup final');
});

test('schedules a removed reminder again when it returns', async () => {
  const { device, reminders } = await createReconciledDevice();
  reminders.pop();
  await reconcileReminders(device);
  reminders.push(buildReminder());

  await reconcileReminders(device);

  expect([...device.triggers.keys()]).toEqual(['reminder-1']);
});

test('keeps a sent reminder that has not fired on the device', async () => {
  const { device, reminders } = await createReconciledDevice();
  reminders[0] = buildReminder({ sent: true });
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T10:31:00Z'));

  await reconcileReminders(device);

  expect([...device.triggers.keys()]).toEqual(['reminder-1']);
});

test('keeps the schedule while offline', async () => {
  const { api, device } = await createReconciledDevice();
  api.isOffline = true;

  await expect(reconcileReminders(device)).rejects.toThrow('received no response');

  expect(device.triggers.size).toBe(1);
});

test('shows a pushed reminder in place of its scheduled copy', async () => {
  const { device } = await createReconciledDevice();

  await showNotificationOnce(device, buildReminder());
  await reconcileReminders(device);

  expect([device.shownNotifications.length, device.triggers.size]).toEqual([1, 0]);
});

test('ignores a pushed reminder whose scheduled copy has fired', async () => {
  const { device } = await createReconciledDevice();
  device.triggers.delete('reminder-1');

  await showNotificationOnce(device, buildReminder());

  expect(device.shownNotifications).toEqual([]);
});

test('shows two concurrent pushes of one id once', async () => {
  const { device } = await createReconciledDevice([]);

  await Promise.all([
    showNotificationOnce(device, buildReminder()),
    showNotificationOnce(device, buildReminder()),
  ]);

  expect(device.shownNotifications).toHaveLength(1);
});

test('ignores a pushed reminder for an event with a queued No', async () => {
  const { device } = await createReconciledDevice();
  await storeWrite({ kind: 'setAnswer', targetId: 'event-1', answer: 'no' });

  await showNotificationOnce(device, buildReminder());

  expect(device.shownNotifications).toEqual([]);
});

test('restores a reminder offline when a queued No becomes Yes', async () => {
  const { api, device } = await createReconciledDevice();
  api.isOffline = true;
  const triggerCounts = [];

  for (const answer of ['no', 'yes'] as const) {
    await storeWrite({ kind: 'setAnswer', targetId: 'event-1', answer });
    await applyQueuedAnswer(device, 'event-1');
    triggerCounts.push(device.triggers.size);
  }

  expect(triggerCounts).toEqual([0, 1]);
});
