import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { PlayerSummary, Resource, Schemas } from '../api/types';
import { LEAGUE_RESOURCES } from './leagues';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type FixtureWithScorers = Schemas['FixtureWithScorersResponse'];
export type FixtureResult = Schemas['FixtureResultRequest'];
export type Scorer = Schemas['ScorerResponse'];

const RESULT_RESOURCES: Resource[] = [...LEAGUE_RESOURCES, 'players', 'activities'];

export function useRoundFixtures(
  leagueId: string,
  round: number,
): UseQueryResult<FixtureWithScorers[]> {
  const path = { league_id: leagueId, round_number: round };
  return useQuery({
    queryKey: ['fixtures', 'league', leagueId, round],
    queryFn: () =>
      unwrapResponse(
        api.GET('/v1/leagues/{league_id}/rounds/{round_number}/fixtures', { params: { path } }),
      ),
    select: page => page.items,
  });
}

export function useScorerCandidates(leagueId: string, teamId: string): PagedQuery<PlayerSummary> {
  const path = { league_id: leagueId, team_id: teamId };
  return useInfiniteQuery({
    queryKey: ['search', 'scorerCandidates', leagueId, teamId],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/leagues/{league_id}/teams/{team_id}/players', {
          params: { path, query: { cursor } },
        }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useSaveResults(leagueId: string): Mutation<FixtureResult[]> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: results =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/results', { params: { path }, body: { results } }),
      ),
    meta: { invalidates: RESULT_RESOURCES, hasInlineError: true },
  });
}

export function useClearResult(fixtureId: string): Mutation {
  const path = { fixture_id: fixtureId };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/v1/fixtures/{fixture_id}/result', { params: { path } })),
    meta: { invalidates: RESULT_RESOURCES },
  });
}

export function useAwardWalkover(fixtureId: string): Mutation<string> {
  const path = { fixture_id: fixtureId };
  return useMutation({
    mutationFn: winnerTeamId =>
      unwrapResponse(
        api.POST('/v1/fixtures/{fixture_id}/walkover', {
          params: { path },
          body: { winnerTeamId },
        }),
      ),
    meta: { invalidates: RESULT_RESOURCES },
  });
}
