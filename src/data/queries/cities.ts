import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { City } from '../api/types';

export function useCitySearch(query: string): UseQueryResult<City[]> {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: () => unwrapResponse(api.GET('/v1/cities', { params: { query: { query } } })),
    select: page => page.items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
}
