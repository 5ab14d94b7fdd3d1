import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { InviteResult } from './invites';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

export type DreamTeam = Schemas['DreamTeamResponse'];
export type DreamTeamRequest = Schemas['DreamTeamRequest'];

export function useDreamTeams(): PagedQuery<DreamTeam> {
  return useInfiniteQuery({
    queryKey: ['dreamTeams', 'mine'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/dream-teams', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useDreamTeam(id: string | undefined): UseQueryResult<DreamTeam> {
  return useQuery({
    queryKey: ['dreamTeams', id],
    queryFn: id
      ? () =>
          unwrapResponse(
            api.GET('/v1/dream-teams/{dream_team_id}', { params: { path: { dream_team_id: id } } }),
          )
      : skipToken,
  });
}

/** Creates a dream team if id is undefined, and otherwise replaces it. */
export function useSaveDreamTeam(id: string | undefined): Mutation<DreamTeamRequest, DreamTeam> {
  return useMutation({
    mutationFn: body =>
      id
        ? unwrapResponse(
            api.PUT('/v1/dream-teams/{dream_team_id}', {
              params: { path: { dream_team_id: id } },
              body,
            }),
          )
        : unwrapResponse(api.POST('/v1/dream-teams', { body })),
    onSuccess: dreamTeam => queryClient.setQueryData(['dreamTeams', dreamTeam.id], dreamTeam),
    meta: { invalidates: ['dreamTeams'] },
  });
}

export function useDeleteDreamTeam(): Mutation<string> {
  return useMutation({
    mutationFn: id =>
      unwrapResponse(
        api.DELETE('/v1/dream-teams/{dream_team_id}', { params: { path: { dream_team_id: id } } }),
      ),
    meta: { invalidates: ['dreamTeams'] },
  });
}

/** Invites the saved players to the team with the given id. */
export function useInviteDreamTeam(id: string): Mutation<string, InviteResult[]> {
  const params = { path: { dream_team_id: id } };
  return useMutation({
    mutationFn: async teamId =>
      (
        await unwrapResponse(
          api.POST('/v1/dream-teams/{dream_team_id}/invites', { params, body: { teamId } }),
        )
      ).items,
    meta: { invalidates: ['dreamTeams', 'teams'], hasInlineError: true },
  });
}
