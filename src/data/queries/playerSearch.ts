import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { POSITIONS } from '@domain/formations';
import { api, unwrapResponse } from '../api/client';
import type { Position, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type PlayerSearchResult = Schemas['PlayerSearchResult'];
export type PlayerFilters = {
  query?: string;
  position?: Position;
  minRating?: number;
  cityId?: number;
};

// Enough for every slot of a position, even if the best of them are already on the board.
const BEST_PLAYER_COUNT = 11;

export function usePlayerSearch(
  filters: PlayerFilters,
  isEnabled = true,
): PagedQuery<PlayerSearchResult> {
  return useInfiniteQuery({
    queryKey: ['search', 'players', filters],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/players', { params: { query: { ...filters, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}

/** Fetches the best matches of the filtered position, or else of each position. */
export function useFetchBestPlayers(): Mutation<PlayerFilters, PlayerSearchResult[]> {
  return useMutation({
    async mutationFn(filters) {
      const requests = (filters.position ? [filters.position] : POSITIONS).map(position =>
        unwrapResponse(
          api.GET('/v1/players', {
            params: { query: { ...filters, position, limit: BEST_PLAYER_COUNT } },
          }),
        ),
      );
      return (await Promise.all(requests)).flatMap(page => page.items);
    },
  });
}
