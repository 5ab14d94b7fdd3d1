import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { appVersion } from '@domain/appVersion';
import { CACHE_POLICIES, STORED_QUERY_LIFETIME_MS } from './cachePolicy';

// The cache is one AsyncStorage value, and Android cannot read a value of more than 2 MB.
const MAX_STORED_CHARACTER_COUNT = 1_000_000;

// Unlike the default, this also keeps the data of a query whose latest refetch failed.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const ageMs = Date.now() - state.dataUpdatedAt;
  return (
    CACHE_POLICIES[queryKey[0]].isStored &&
    state.data !== undefined &&
    ageMs < STORED_QUERY_LIFETIME_MS
  );
}

/** Keeps the most recently fetched queries that fit in MAX_STORED_CHARACTER_COUNT. */
function serializeClient(client: PersistedClient): string {
  const newestFirst = [...client.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let remainingCount = MAX_STORED_CHARACTER_COUNT;
  for (const query of newestFirst) {
    const characterCount = JSON.stringify(query).length;
    if (characterCount <= remainingCount) {
      queries.push(query);
      remainingCount -= characterCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'cornerflag.queries',
    serialize: serializeClient,
  }),
  maxAge: STORED_QUERY_LIFETIME_MS,
  buster: appVersion,
  dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
};
