import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';

export type Standing = Schemas['StandingResponse'];
export type Standings = Schemas['StandingsResponse'];
export type StandingsScope = 'overall' | 'home' | 'away';
export type TopScorer = Schemas['TopScorerResponse'];
export type TeamProfile = Schemas['TeamProfileResponse'];

export function useStandings(
  leagueId: string,
  scope: StandingsScope = 'overall',
  { isEnabled = true } = {},
): UseQueryResult<Standings> {
  const path = { league_id: leagueId };
  return useQuery({
    queryKey: ['leagues', leagueId, 'standings', scope],
    queryFn: () =>
      unwrapResponse(
        api.GET('/v1/leagues/{league_id}/standings', { params: { path, query: { scope } } }),
      ),
    enabled: isEnabled,
  });
}

export function useTopScorers(leagueId: string): UseQueryResult<TopScorer[]> {
  const path = { league_id: leagueId };
  return useQuery({
    queryKey: ['leagues', leagueId, 'topScorers'],
    queryFn: () =>
      unwrapResponse(api.GET('/v1/leagues/{league_id}/top-scorers', { params: { path } })),
    select: page => page.items,
  });
}

export function useTeamProfile(teamId: string): UseQueryResult<TeamProfile> {
  const path = { team_id: teamId };
  return useQuery({
    queryKey: ['leagues', 'teamProfile', teamId],
    queryFn: () => unwrapResponse(api.GET('/v1/teams/{team_id}/profile', { params: { path } })),
  });
}

export function useCreatePointsAdjustment(
  leagueId: string,
): Mutation<Schemas['PointsAdjustmentRequest']> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/points-adjustments', { params: { path }, body }),
      ),
    meta: { invalidates: ['leagues'], hasInlineError: true },
  });
}

export function useDeletePointsAdjustment(leagueId: string, adjustmentId: string): Mutation {
  const path = { league_id: leagueId, adjustment_id: adjustmentId };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(
        api.DELETE('/v1/leagues/{league_id}/points-adjustments/{adjustment_id}', {
          params: { path },
        }),
      ),
    meta: { invalidates: ['leagues'] },
  });
}
