import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AvailabilityAnswer } from '@domain/availability';
import { buildEvent } from '@test/factories/events';
import { buildActivity } from '@test/factories/stats';
import { configureTestEnvironment } from '@test/renderScreen';
import { restoreSession, startSession, useSessionStore } from '../auth/session';
import { submitAnswer } from '../queries/availability';
import { queryClient } from '../queries/queryClient';
import { signOut } from '../queries/signOut';
import { flushWriteQueue, storeWrite } from './writeQueue';
import { useWriteStore } from './writeStore';

const AVAILABILITY_PATH = '/v1/events/{event_id}/availability';
const ACTIVITY_PATH = '/v1/activities/{activity_id}';

async function configureQueue() {
  const environment = await configureTestEnvironment();
  environment.api.tables.events.push(buildEvent());
  return environment;
}

async function storeAnswers(...answers: AvailabilityAnswer[]): Promise<void> {
  await Promise.all(
    answers.map(answer => storeWrite({ kind: 'setAnswer', targetId: 'event-1', answer })),
  );
}

async function storeActivityWrite(kind: 'saveActivity' | 'deleteActivity' = 'saveActivity') {
  await storeWrite({ kind, targetId: 'activity-1', activity: buildActivity() });
}

function listErrorCodes(): (string | null)[] {
  return useWriteStore.getState().writes.map(write => write.errorCode);
}

async function expireSessionWithQueuedActivity() {
  const { api } = await configureQueue();
  api.setError('put', ACTIVITY_PATH, { status: 401, code: 'unauthorized' });
  await storeActivityWrite();
  await flushWriteQueue();
  api.setHandler('put', ACTIVITY_PATH, () => buildActivity());
  return api;
}

test('sends writes in order', async () => {
  const { api } = await configureQueue();
  await storeAnswers('yes', 'no', 'maybe');

  await Promise.all([flushWriteQueue(), flushWriteQueue()]);

  expect(api.listRequestBodies('put', AVAILABILITY_PATH)).toEqual([
    { answer: 'yes' },
    { answer: 'no' },
    { answer: 'maybe' },
  ]);
});

test('keeps a write in storage while its request is in flight', async () => {
  const { api } = await configureQueue();
  let storedQueue: string | null = null;
  api.setHandler('put', ACTIVITY_PATH, async () => {
    storedQueue = await AsyncStorage.getItem('cornerflag.writeQueue');
    return buildActivity();
  });
  await storeActivityWrite();

  await flushWriteQueue();

  expect(storedQueue).toContain('activity-1');
});

test('sends a stored write after a restart', async () => {
  const { api, services } = await configureQueue();
  await storeActivityWrite();
  useWriteStore.setState({ writes: [] });

  await restoreSession(services.tokenStorage);
  await flushWriteQueue();

  expect([...api.tables.activities.keys()]).toEqual(['activity-1']);
});

test.each([
  { status: 500, code: 'internal_error' },
  { status: 503, code: 'service_unavailable' },
  { status: 429, code: 'rate_limited' },
] as const)('keeps every write pending after a $status', async error => {
  const { api } = await configureQueue();
  api.setError('put', ACTIVITY_PATH, error);
  await storeActivityWrite();
  await storeAnswers('yes');

  await flushWriteQueue();

  expect(listErrorCodes()).toEqual([null, null]);
});

async function flushThreeTimes(): Promise<void> {
  await Promise.all([flushWriteQueue(), flushWriteQueue(), flushWriteQueue()]);
}

test('sends later writes once a write has had three 5xx responses', async () => {
  const { api } = await configureQueue();
  api.setError('put', ACTIVITY_PATH, { status: 500, code: 'internal_error' });
  await storeActivityWrite();
  await storeAnswers('yes');

  await flushThreeTimes();

  expect(api.tables.events[0]?.myAnswer).toBe('yes');
});

test('keeps retrying a write after three 5xx responses', async () => {
  const { api } = await configureQueue();
  const removeError = api.setError('put', ACTIVITY_PATH, { status: 500, code: 'internal_error' });
  await storeActivityWrite();
  await flushThreeTimes();
  removeError();

  await flushWriteQueue();

  expect([...api.tables.activities.keys()]).toEqual(['activity-1']);
});

test('drops a failing write when a later write to its target is accepted', async () => {
  const { api } = await configureQueue();
  api.setError('put', ACTIVITY_PATH, { status: 500, code: 'internal_error' });
  await storeActivityWrite();
  await storeActivityWrite('deleteActivity');

  await flushThreeTimes();

  expect(listErrorCodes()).toEqual([]);
});

test('continues after a rejection, and keeps the latest one of its target', async () => {
  const { api } = await configureQueue();
  api.setError('put', AVAILABILITY_PATH, { status: 409, code: 'availability_locked' });
  await storeAnswers('yes', 'maybe');
  await storeActivityWrite();

  await flushWriteQueue();

  expect(useWriteStore.getState().writes).toMatchObject([
    { answer: 'maybe', errorCode: 'availability_locked' },
  ]);
});

test('treats the deletion of a missing activity as accepted', async () => {
  const { api } = await configureQueue();
  api.setError('delete', ACTIVITY_PATH, { status: 404, code: 'not_found' });
  await storeActivityWrite('deleteActivity');

  await flushWriteQueue();

  expect(listErrorCodes()).toEqual([]);
});

test('keeps the queue when a 401 ends the session', async () => {
  await expireSessionWithQueuedActivity();

  expect(useSessionStore.getState().credentials).toBeNull();
  expect(listErrorCodes()).toEqual([null]);
});

test.each([
  { userId: 'user-1', expectedRequestCount: 2 },
  { userId: 'user-2', expectedRequestCount: 1 },
])(
  'repeats the write of user-1 only as that user: $userId signs in',
  async ({ userId, expectedRequestCount }) => {
    const api = await expireSessionWithQueuedActivity();

    await startSession({ userId, token: 'new-token' });
    await flushWriteQueue();

    expect(api.listRequestBodies('put', ACTIVITY_PATH)).toHaveLength(expectedRequestCount);
  },
);

test('discards the queue on sign-out', async () => {
  const { api } = await configureQueue();
  api.isOffline = true;
  await storeActivityWrite();

  await signOut();

  expect(await AsyncStorage.getItem('cornerflag.writeQueue')).toBe('[]');
});

test("queues a notification's answer while offline", async () => {
  const { api } = await configureQueue();
  api.isOffline = true;

  await submitAnswer('event-1', 'no');

  expect(useWriteStore.getState().writes).toMatchObject([{ answer: 'no', errorCode: null }]);
});

test('applies an accepted answer to a cached schedule without changing its age', async () => {
  await configureQueue();
  const queryKey = ['events', 'team', 'team-1', 'upcoming'] as const;
  queryClient.setQueryData(queryKey, { pages: [{ items: [buildEvent()] }] }, { updatedAt: 1000 });
  await storeAnswers('maybe');

  await flushWriteQueue();

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    dataUpdatedAt: 1000,
    data: { pages: [{ items: [{ myAnswer: 'maybe' }] }] },
  });
});
