import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import { queryClient } from './queryClient';

export type Conversation = Schemas['ConversationResponse'];
export type ConversationDetail = Schemas['ConversationDetailResponse'];
export type ConversationTarget = { playerId: string } | { teamId: string; otherTeamId: string };

// A socket event updates only part of a cached response, but would mark all of it as fresh.
const STALE_TIME_MS = 0;

export const conversationListOptions = infiniteQueryOptions({
  queryKey: ['conversations', 'list'],
  queryFn: ({ pageParam: cursor }) =>
    unwrapResponse(api.GET('/v1/conversations', { params: { query: { cursor } } })),
  ...cursorPaging,
  staleTime: STALE_TIME_MS,
  // Incoming messages update the cached pages in place, which leaves them out of order.
  select: data =>
    flattenPages(data).sort(
      (first, second) => Date.parse(second.lastActivityAt) - Date.parse(first.lastActivityAt),
    ),
});

export function getConversationKey(conversationId: string): readonly ['conversations', string] {
  return ['conversations', conversationId];
}

export function useConversations(): PagedQuery<Conversation> {
  return useInfiniteQuery(conversationListOptions);
}

/** The conversation of a team or a league has the id of that team or league. */
export function useConversation(conversationId: string): UseQueryResult<ConversationDetail> {
  const params = { path: { conversation_id: conversationId } };
  return useQuery({
    queryKey: getConversationKey(conversationId),
    queryFn: () => unwrapResponse(api.GET('/v1/conversations/{conversation_id}', { params })),
    staleTime: STALE_TIME_MS,
  });
}

/** Returns the existing conversation with a player or a team, or creates it. */
export function useStartConversation(): Mutation<ConversationTarget, ConversationDetail> {
  return useMutation({
    mutationFn: target =>
      'playerId' in target
        ? unwrapResponse(api.POST('/v1/conversations', { body: target }))
        : unwrapResponse(
            api.POST('/v1/teams/{team_id}/conversations', {
              params: { path: { team_id: target.teamId } },
              body: { otherTeamId: target.otherTeamId },
            }),
          ),
    onSuccess: conversation =>
      queryClient.setQueryData(getConversationKey(conversation.id), conversation),
  });
}

export function useSetConversationMuted(conversationId: string): Mutation<boolean> {
  const params = { path: { conversation_id: conversationId } };
  return useMutation({
    mutationFn: isMuted =>
      unwrapResponse(
        api.PUT('/v1/conversations/{conversation_id}/mute', { params, body: { isMuted } }),
      ),
    meta: { invalidates: ['conversations'] },
  });
}

/** Takes the id of the message to pin, or null to unpin. */
export function useSetAnnouncement(conversationId: string): Mutation<string | null> {
  const path = '/v1/conversations/{conversation_id}/announcement';
  const params = { path: { conversation_id: conversationId } };
  return useMutation({
    mutationFn: messageId =>
      messageId === null
        ? unwrapResponse(api.DELETE(path, { params }))
        : unwrapResponse(api.PUT(path, { params, body: { messageId } })),
    meta: { invalidates: ['conversations'] },
  });
}
