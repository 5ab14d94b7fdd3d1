import { skipToken, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { queryClient } from './queryClient';

export type UnratedFixture = Schemas['UnratedFixture'];
export type PlayerRating = Schemas['PlayerRatingRequest'];
/** Scores that are picked but not sent, by ratee id. */
export type RatingDraft = Record<string, number>;

function getDraftKey(fixtureId: string): ['ratings', 'draft', string] {
  return ['ratings', 'draft', fixtureId];
}

/** The draft is kept in the query cache, which survives a restart and is cleared at sign-out. */
export function useRatingDraft(fixtureId: string): UseQueryResult<RatingDraft> {
  return useQuery<RatingDraft>({ queryKey: getDraftKey(fixtureId), queryFn: skipToken });
}

/** A null score removes the ratee from the draft. */
export function setDraftScore(fixtureId: string, rateeId: string, score: number | null): void {
  queryClient.setQueryData<RatingDraft>(getDraftKey(fixtureId), (draft = {}) => {
    const otherScores = Object.entries(draft).filter(([id]) => id !== rateeId);
    return Object.fromEntries(score === null ? otherScores : [...otherScores, [rateeId, score]]);
  });
}

export function useSaveRatings(fixtureId: string): Mutation<PlayerRating[]> {
  const params = { path: { fixture_id: fixtureId } };
  return useMutation({
    mutationFn: ratings =>
      unwrapResponse(api.PUT('/v1/fixtures/{fixture_id}/ratings', { params, body: { ratings } })),
    onSuccess: () => queryClient.setQueryData<RatingDraft>(getDraftKey(fixtureId), {}),
    meta: { invalidates: ['fixtures', 'players', 'home'], hasInlineError: true },
  });
}
