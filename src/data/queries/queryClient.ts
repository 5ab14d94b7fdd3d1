import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../../package.json';
import type { Resource } from '../api/types';
import {
  CACHE_POLICIES,
  IN_MEMORY_QUERY_LIFETIME_MS,
  STORED_QUERY_LIFETIME_MS,
} from './cachePolicy';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...(readonly unknown[])];
    mutationMeta: {
      /** The resources to refetch after the mutation succeeds. */
      invalidates?: readonly Resource[];
      /** The screen shows the error itself, so no toast appears. */
      hasInlineError?: boolean;
    };
  }
}

export const queryClient: QueryClient = new QueryClient({
  // With networkMode "always", a request fails with OfflineError instead of pausing.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always' },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onSuccess: (_data, _variables, _context, mutation) =>
      invalidateResources(mutation.meta?.invalidates ?? []),
  }),
});

for (const resource of Object.keys(CACHE_POLICIES) as Resource[]) {
  const { staleTimeMs, isStored } = CACHE_POLICIES[resource];
  // A garbage-collected query would also disappear from storage.
  queryClient.setQueryDefaults([resource], {
    staleTime: staleTimeMs,
    gcTime: isStored ? Infinity : IN_MEMORY_QUERY_LIFETIME_MS,
  });
}

export async function invalidateResources(resources: readonly Resource[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: query => resources.includes(query.queryKey[0]),
  });
}

export async function refetchFailedQueries(): Promise<void> {
  await queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}

// Unlike the default, this also keeps the data of a query whose latest refetch failed.
function shouldDehydrateQuery({ queryKey, state }: Query): boolean {
  const ageMs = Date.now() - state.dataUpdatedAt;
  return (
    CACHE_POLICIES[queryKey[0]].isStored &&
    state.data !== undefined &&
    ageMs < STORED_QUERY_LIFETIME_MS
  );
}

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'cornerflag.queries' }),
  maxAge: STORED_QUERY_LIFETIME_MS,
  buster: appVersion,
  dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
};

export async function clearQueryCache(): Promise<void> {
  queryClient.getQueryCache().clear();
  await persistOptions.persister.removeClient();
}
