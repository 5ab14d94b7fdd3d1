import { MutationCache, QueryClient } from '@tanstack/react-query';
import type { Resource } from '../api/types';
import { CACHE_POLICIES, IN_MEMORY_QUERY_LIFETIME_MS } from './cachePolicy';
import { persistOptions } from './queryStorage';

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

export async function refetchActiveQueries(): Promise<void> {
  await queryClient.refetchQueries({ type: 'active' });
}

export async function refetchStaleQueries(): Promise<void> {
  await queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}

export async function refetchFailedQueries(): Promise<void> {
  await queryClient.refetchQueries({
    type: 'active',
    predicate: query => query.state.status === 'error',
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.getQueryCache().clear();
  await persistOptions.persister.removeClient();
}
