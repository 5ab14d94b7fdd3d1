import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { PlayerSummary, Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type FixtureLineups = Schemas['FixtureLineupsResponse'];
export type Lineup = Schemas['Lineup'];
export type LineupEntry = Schemas['LineupEntry'];

const APPEARANCE_RESOURCES: Resource[] = ['fixtures', 'players', 'home'];

export function useFixtureLineups(fixtureId: string): UseQueryResult<FixtureLineups> {
  const params = { path: { fixture_id: fixtureId } };
  return useQuery({
    queryKey: ['fixtures', fixtureId, 'lineups'],
    queryFn: () => unwrapResponse(api.GET('/v1/fixtures/{fixture_id}/lineups', { params })),
  });
}

export function useLineupCandidates(fixtureId: string, teamId: string): PagedQuery<PlayerSummary> {
  const path = { fixture_id: fixtureId, team_id: teamId };
  return useInfiniteQuery({
    queryKey: ['fixtures', fixtureId, 'lineupCandidates', teamId],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/fixtures/{fixture_id}/lineups/{team_id}/candidates', {
          params: { path, query: { cursor } },
        }),
      ),
    ...cursorPaging,
    select: data =>
      flattenPages(data).sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      ),
  });
}

export function useAddAppearance(fixtureId: string): Mutation<{ userId: string; teamId: string }> {
  return useMutation({
    mutationFn: ({ userId, teamId }) =>
      unwrapResponse(
        api.PUT('/v1/fixtures/{fixture_id}/appearances/{user_id}', {
          params: { path: { fixture_id: fixtureId, user_id: userId } },
          body: { teamId },
        }),
      ),
    meta: { invalidates: APPEARANCE_RESOURCES, hasInlineError: true },
  });
}

export function useRemoveAppearance(fixtureId: string): Mutation<string> {
  return useMutation({
    mutationFn: userId =>
      unwrapResponse(
        api.DELETE('/v1/fixtures/{fixture_id}/appearances/{user_id}', {
          params: { path: { fixture_id: fixtureId, user_id: userId } },
        }),
      ),
    meta: { invalidates: APPEARANCE_RESOURCES },
  });
}
