import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type TeamEvent = Schemas['EventResponse'];
export type EventDetail = Schemas['EventDetailResponse'];
export type AgendaItem = Schemas['AgendaItem'];
export type SeriesScope = Schemas['SeriesScope'];
export type EventPeriod = 'upcoming' | 'past';

const PAGE_SIZE = 20;

/** Everything that changes with an event or an answer. */
export const EVENT_RESOURCES: Resource[] = ['events', 'home', 'reminders'];

export function useTeamEvents(teamId: string, period: EventPeriod): PagedQuery<TeamEvent> {
  const path = { team_id: teamId };
  return useInfiniteQuery({
    queryKey: ['events', 'team', teamId, period],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/teams/{team_id}/events', {
          params: { path, query: { period, cursor, limit: PAGE_SIZE } },
        }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useAgenda(): PagedQuery<AgendaItem> {
  return useInfiniteQuery({
    queryKey: ['events', 'agenda'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/agenda', { params: { query: { cursor, limit: PAGE_SIZE } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useEvent(eventId: string): UseQueryResult<EventDetail> {
  const path = { event_id: eventId };
  return useQuery({
    queryKey: ['events', eventId],
    queryFn: () => unwrapResponse(api.GET('/v1/events/{event_id}', { params: { path } })),
  });
}

export function useCreateEvent(
  teamId: string,
): Mutation<Schemas['CreateEventRequest'], EventDetail> {
  const path = { team_id: teamId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.POST('/v1/teams/{team_id}/events', { params: { path }, body })),
    meta: { invalidates: EVENT_RESOURCES, hasInlineError: true },
  });
}

export function useUpdateEvent(
  eventId: string,
): Mutation<Schemas['UpdateEventRequest'], EventDetail> {
  const path = { event_id: eventId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.PATCH('/v1/events/{event_id}', { params: { path }, body })),
    meta: { invalidates: EVENT_RESOURCES, hasInlineError: true },
  });
}

export function useCancelEvent(eventId: string): Mutation<SeriesScope, EventDetail> {
  const path = { event_id: eventId };
  return useMutation({
    mutationFn: scope =>
      unwrapResponse(
        api.POST('/v1/events/{event_id}/cancel', { params: { path, query: { scope } } }),
      ),
    meta: { invalidates: EVENT_RESOURCES },
  });
}

export function useRequestAvailability(
  eventId: string,
): Mutation<void, Schemas['AvailabilityRequestResponse']> {
  const path = { event_id: eventId };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/v1/events/{event_id}/availability-requests', { params: { path } })),
    meta: { invalidates: ['events'] },
  });
}
