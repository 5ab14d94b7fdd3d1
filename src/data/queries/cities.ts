import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { City, VenueSummary } from '../api/types';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export function useCitySearch(query: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: () => unwrapResponse(api.GET('/v1/cities', { params: { query: { query } } })),
    select: page => page.items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}

export function useCityVenues(cityId: number): PagedQuery<VenueSummary> {
  const path = { city_id: cityId };
  return useInfiniteQuery({
    queryKey: ['venues', 'cityOptions', cityId],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/cities/{city_id}/venues', { params: { path, query: { cursor } } }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}
