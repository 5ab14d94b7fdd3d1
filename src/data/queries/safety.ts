import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { PlayerSummary, Schemas } from '../api/types';
import { FRIENDSHIP_RESOURCES } from './friends';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export function useBlockedPlayers(): PagedQuery<PlayerSummary> {
  return useInfiniteQuery({
    queryKey: ['friends', 'blocked'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/blocks', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useSetPlayerBlocked(playerId: string): Mutation<boolean> {
  const params = { path: { player_id: playerId } };
  return useMutation({
    mutationFn: isBlocked =>
      isBlocked
        ? unwrapResponse(api.PUT('/v1/me/blocks/{player_id}', { params }))
        : unwrapResponse(api.DELETE('/v1/me/blocks/{player_id}', { params })),
    meta: { invalidates: [...FRIENDSHIP_RESOURCES, 'conversations', 'messages', 'teams'] },
  });
}

export function useCreateReport(): Mutation<Schemas['ReportRequest']> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/reports', { body })),
    meta: { hasInlineError: true },
  });
}
