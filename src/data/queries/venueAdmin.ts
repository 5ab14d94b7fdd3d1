import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import { buildPhotoUpload } from '../api/photoUpload';
import type { PlayerSummary, Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import type { Venue, VenueListing } from './venues';

const VENUE_RESOURCES: Resource[] = ['venues', 'slots'];

export function useOperatedVenues(): PagedQuery<VenueListing> {
  return useInfiniteQuery({
    queryKey: ['venues', 'mine'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/venues', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** Creates a venue when venueId is undefined. */
export function useSaveVenue(
  venueId: string | undefined,
): Mutation<Schemas['VenueRequest'], Venue> {
  return useMutation({
    mutationFn: body =>
      venueId === undefined
        ? unwrapResponse(api.POST('/v1/venues', { body }))
        : unwrapResponse(
            api.PUT('/v1/venues/{venue_id}', { params: { path: { venue_id: venueId } }, body }),
          ),
    meta: { invalidates: VENUE_RESOURCES, hasInlineError: true },
  });
}

export function useSetVenuePhoto(venueId: string): Mutation<FormData | null> {
  const params = { path: { venue_id: venueId } };
  return useMutation({
    mutationFn: formData =>
      formData
        ? unwrapResponse(
            api.PUT('/v1/venues/{venue_id}/photo', { params, ...buildPhotoUpload(formData) }),
          )
        : unwrapResponse(api.DELETE('/v1/venues/{venue_id}/photo', { params })),
    meta: { invalidates: VENUE_RESOURCES },
  });
}

export function useCloseVenue(venueId: string): Mutation {
  const params = { path: { venue_id: venueId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/venues/{venue_id}', { params })),
    meta: { invalidates: VENUE_RESOURCES },
  });
}

/** Creates a pitch when pitchId is undefined. */
export function useSavePitch(
  venueId: string,
  pitchId: string | undefined,
): Mutation<Schemas['PitchRequest']> {
  return useMutation({
    mutationFn: body =>
      pitchId === undefined
        ? unwrapResponse(
            api.POST('/v1/venues/{venue_id}/pitches', {
              params: { path: { venue_id: venueId } },
              body,
            }),
          )
        : unwrapResponse(
            api.PUT('/v1/pitches/{pitch_id}', { params: { path: { pitch_id: pitchId } }, body }),
          ),
    meta: { invalidates: VENUE_RESOURCES, hasInlineError: true },
  });
}

export function useRemovePitch(pitchId: string): Mutation {
  const params = { path: { pitch_id: pitchId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/pitches/{pitch_id}', { params })),
    meta: { invalidates: VENUE_RESOURCES },
  });
}

export function useVenueOperators(venueId: string): UseQueryResult<PlayerSummary[]> {
  const params = { path: { venue_id: venueId } };
  return useQuery({
    queryKey: ['venues', venueId, 'operators'],
    queryFn: () => unwrapResponse(api.GET('/v1/venues/{venue_id}/operators', { params })),
    select: page => page.items,
  });
}

export function useAddVenueOperator(venueId: string): Mutation<string> {
  const params = { path: { venue_id: venueId } };
  return useMutation({
    mutationFn: userId =>
      unwrapResponse(api.POST('/v1/venues/{venue_id}/operators', { params, body: { userId } })),
    meta: { invalidates: ['venues'] },
  });
}

export function useRemoveVenueOperator(venueId: string): Mutation<string> {
  return useMutation({
    mutationFn: userId =>
      unwrapResponse(
        api.DELETE('/v1/venues/{venue_id}/operators/{user_id}', {
          params: { path: { venue_id: venueId, user_id: userId } },
        }),
      ),
    meta: { invalidates: ['venues'] },
  });
}
