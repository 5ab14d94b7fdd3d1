import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { operations } from '../api/schema';
import type { Schemas } from '../api/types';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type Venue = Schemas['VenueResponse'];
export type VenueListing = Schemas['VenueListing'];
export type VenueSearchResult = Schemas['VenueSearchResult'];
export type VenueSearchParams = NonNullable<operations['search_venues']['parameters']['query']>;
export type OpeningPeriod = Schemas['OpeningPeriod'];
export type Pitch = Schemas['PitchResponse'];
export type Slot = Schemas['SlotResponse'];
export type FreeSlot = Schemas['FreeSlot'];

const SEARCH_PAGE_SIZE = 20;
// Change events cover bookings. Polling also drops the slots that have started.
const SLOT_REFRESH_INTERVAL_MS = 30_000;

/** While isVisible is false, the search keeps its results and makes no request. */
export function useVenueSearch(
  params: VenueSearchParams,
  isVisible: boolean,
): PagedQuery<VenueSearchResult> {
  return useInfiniteQuery({
    queryKey: ['slots', 'search', params],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/venues', {
          params: { query: { ...params, cursor, limit: SEARCH_PAGE_SIZE } },
        }),
      ),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
    refetchInterval: SLOT_REFRESH_INTERVAL_MS,
    enabled: isVisible,
  });
}

export function useVenue(venueId: string): UseQueryResult<Venue> {
  const path = { venue_id: venueId };
  return useQuery({
    queryKey: ['venues', venueId],
    queryFn: () => unwrapResponse(api.GET('/v1/venues/{venue_id}', { params: { path } })),
  });
}

export function usePitchSlots(pitchId: string, date: string): UseQueryResult<Slot[]> {
  const params = { path: { pitch_id: pitchId }, query: { date } };
  return useQuery({
    queryKey: ['slots', pitchId, date],
    queryFn: () => unwrapResponse(api.GET('/v1/pitches/{pitch_id}/slots', { params })),
    select: page => page.items,
    refetchInterval: SLOT_REFRESH_INTERVAL_MS,
  });
}

export function useAlternativeSlots(pitchId: string, startsAt: string): UseQueryResult<FreeSlot[]> {
  const params = { path: { pitch_id: pitchId }, query: { startsAt } };
  return useQuery({
    queryKey: ['slots', pitchId, 'alternatives', startsAt],
    queryFn: () => unwrapResponse(api.GET('/v1/pitches/{pitch_id}/alternatives', { params })),
    select: page => page.items,
  });
}
