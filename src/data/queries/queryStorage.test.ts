import { QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { persistOptions } from './queryStorage';

const DAY_MS = 24 * 60 * 60 * 1000;

async function saveAndListStoredKeys(queryClient: QueryClient) {
  await persistQueryClientSave({ ...persistOptions, queryClient });
  const storedClient = await persistOptions.persister.restoreClient();
  return storedClient?.clientState.queries.map(query => query.queryKey);
}

test('drops the oldest responses when the cache is too large for Android to read', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['teams', 'old'], 'x'.repeat(600_000), { updatedAt: Date.now() - 2000 });
  queryClient.setQueryData(['teams', 'new'], 'x'.repeat(600_000));

  expect(await saveAndListStoredKeys(queryClient)).toEqual([['teams', 'new']]);
});

test('keeps older responses when one newer response is too large by itself', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['me'], {}, { updatedAt: Date.now() - 2000 });
  queryClient.setQueryData(['messages'], 'x'.repeat(1_100_000));

  expect(await saveAndListStoredKeys(queryClient)).toEqual([['me']]);
});

test('drops a response that is older than 45 days', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['teams'], {}, { updatedAt: Date.now() - 46 * DAY_MS });

  expect(await saveAndListStoredKeys(queryClient)).toEqual([]);
});
