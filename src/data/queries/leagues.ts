import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { PlayerSummary, Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type League = Schemas['LeagueResponse'];
export type MyLeague = Schemas['MyLeagueResponse'];
export type LeagueSearchResult = Schemas['LeagueSearchResult'];

/** Everything that a change to a league, its teams or its fixtures can affect. */
export const LEAGUE_RESOURCES: Resource[] = ['leagues', 'fixtures', 'events', 'home'];

export function useMyLeagues(): PagedQuery<MyLeague> {
  return useInfiniteQuery({
    queryKey: ['leagues', 'mine'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/leagues', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** With an empty query, lists the city's leagues that are not the user's own. */
export function useLeagueSearch(
  query: string,
  cityId: number | undefined,
): PagedQuery<LeagueSearchResult> {
  return useInfiniteQuery({
    queryKey: [query === '' ? 'leagues' : 'search', 'leagueDirectory', cityId, query],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/leagues', { params: { query: { query, cityId, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useLeague(leagueId: string): UseQueryResult<League> {
  const path = { league_id: leagueId };
  return useQuery({
    queryKey: ['leagues', leagueId],
    queryFn: () => unwrapResponse(api.GET('/v1/leagues/{league_id}', { params: { path } })),
  });
}

export function useLeagueAdmins(leagueId: string): UseQueryResult<PlayerSummary[]> {
  const path = { league_id: leagueId };
  return useQuery({
    queryKey: ['leagues', leagueId, 'admins'],
    queryFn: () => unwrapResponse(api.GET('/v1/leagues/{league_id}/admins', { params: { path } })),
    select: page => page.items,
  });
}

export function useCreateLeague(): Mutation<Schemas['LeagueRequest'], League> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/leagues', { body })),
    meta: { invalidates: ['leagues', 'conversations'], hasInlineError: true },
  });
}

export function useUpdateLeague(leagueId: string): Mutation<Schemas['LeagueRequest']> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.PUT('/v1/leagues/{league_id}', { params: { path }, body })),
    meta: { invalidates: LEAGUE_RESOURCES, hasInlineError: true },
  });
}

export function useCloseLeague(leagueId: string): Mutation {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/leagues/{league_id}', { params: { path } })),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}

export function useAddLeagueAdmin(leagueId: string): Mutation<string> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: userId =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/admins', { params: { path }, body: { userId } }),
      ),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}

export function useRemoveLeagueAdmin(leagueId: string, userId: string): Mutation {
  const path = { league_id: leagueId, user_id: userId };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/v1/leagues/{league_id}/admins/{user_id}', { params: { path } })),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}
