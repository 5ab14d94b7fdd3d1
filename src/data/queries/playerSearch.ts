import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type PlayerSearchResult = Schemas['PlayerSearchResult'];

export function usePlayerSearch(query: string): PagedQuery<PlayerSearchResult> {
  return useInfiniteQuery({
    queryKey: ['search', 'players', query],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/players', { params: { query: { query, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}
