import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { LEAGUE_RESOURCES } from './leagues';
import type { Mutation } from './mutation';

export type Fixture = Schemas['FixtureResponse'];
export type FixtureDetail = Schemas['FixtureDetailResponse'];
export type PlannedFixture = Schemas['PlannedFixture'];
export type GenerateFixturesRequest = Schemas['GenerateFixturesRequest'];

type StatusAction = 'postpone' | 'cancel';

/** The whole season, in kick-off order. */
export function useLeagueFixtures(
  leagueId: string,
  { isEnabled = true } = {},
): UseQueryResult<Fixture[]> {
  const path = { league_id: leagueId };
  return useQuery({
    queryKey: ['fixtures', 'league', leagueId],
    enabled: isEnabled,
    queryFn: () =>
      unwrapResponse(api.GET('/v1/leagues/{league_id}/fixtures', { params: { path } })),
    select: page => page.items,
  });
}

export function useFixture(fixtureId: string): UseQueryResult<FixtureDetail> {
  const path = { fixture_id: fixtureId };
  return useQuery({
    queryKey: ['fixtures', fixtureId],
    queryFn: () => unwrapResponse(api.GET('/v1/fixtures/{fixture_id}', { params: { path } })),
  });
}

export function usePreviewFixtures(
  leagueId: string,
): Mutation<GenerateFixturesRequest, { items: PlannedFixture[] }> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/fixtures/preview', { params: { path }, body }),
      ),
    meta: { hasInlineError: true },
  });
}

export function useGenerateFixtures(leagueId: string): Mutation<GenerateFixturesRequest> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/fixtures/generate', { params: { path }, body }),
      ),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}

export function useCreateFixture(leagueId: string): Mutation<Schemas['FixtureRequest']> {
  const path = { league_id: leagueId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.POST('/v1/leagues/{league_id}/fixtures', { params: { path }, body })),
    meta: { invalidates: LEAGUE_RESOURCES, hasInlineError: true },
  });
}

export function useMoveFixture(fixtureId: string): Mutation<Schemas['MoveFixtureRequest']> {
  const path = { fixture_id: fixtureId };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.POST('/v1/fixtures/{fixture_id}/move', { params: { path }, body })),
    meta: { invalidates: LEAGUE_RESOURCES, hasInlineError: true },
  });
}

export function useSetFixtureStatus(fixtureId: string): Mutation<StatusAction> {
  const path = { fixture_id: fixtureId };
  return useMutation({
    mutationFn: action =>
      unwrapResponse(api.POST(`/v1/fixtures/{fixture_id}/${action}`, { params: { path } })),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}

export function useDeleteFixture(fixtureId: string): Mutation {
  const path = { fixture_id: fixtureId };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/fixtures/{fixture_id}', { params: { path } })),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}

export function useMoveRound(
  leagueId: string,
  round: number,
): Mutation<Schemas['MoveRoundRequest']> {
  const path = { league_id: leagueId, round_number: round };
  return useMutation({
    mutationFn: body =>
      unwrapResponse(
        api.POST('/v1/leagues/{league_id}/rounds/{round_number}/move', { params: { path }, body }),
      ),
    meta: { invalidates: LEAGUE_RESOURCES, hasInlineError: true },
  });
}

export function useSetRoundStatus(
  leagueId: string,
): Mutation<{ round: number; action: StatusAction }> {
  return useMutation({
    mutationFn: ({ round, action }) =>
      unwrapResponse(
        api.POST(`/v1/leagues/{league_id}/rounds/{round_number}/${action}`, {
          params: { path: { league_id: leagueId, round_number: round } },
        }),
      ),
    meta: { invalidates: LEAGUE_RESOURCES },
  });
}
