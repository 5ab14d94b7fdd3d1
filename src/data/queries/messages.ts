// The cache holds one contiguous range of each conversation's newest messages.
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { queryClient } from './queryClient';

const PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

export type Message = Schemas['MessageResponse'];
export type MessageHistory = {
  /** Oldest first. */
  messages: Message[];
  hasOlder: boolean;
  version: string;
};
type MessageRange = { limit: number; afterId?: string; beforeId?: string };

export function getHistoryKey(conversationId: string): readonly ['messages', string] {
  return ['messages', conversationId];
}

export function getCachedHistory(conversationId: string): MessageHistory | undefined {
  return queryClient.getQueryData(getHistoryKey(conversationId));
}

export function getLastSequence(history: MessageHistory): number {
  return history.messages.at(-1)?.sequence ?? 0;
}

export function appendMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const newMessages = messages.filter(message => message.sequence > getLastSequence(history));
  return { ...history, messages: [...history.messages, ...newMessages] };
}

function prependPage(history: MessageHistory, older: MessageHistory): MessageHistory {
  return {
    ...history,
    messages: [...older.messages, ...history.messages],
    hasOlder: older.hasOlder,
  };
}

/** Keeps one page of a history that no screen shows, which bounds the stored cache. */
export function trimInactiveHistory(conversationId: string): void {
  queryClient.setQueriesData<MessageHistory>(
    { queryKey: getHistoryKey(conversationId), type: 'inactive' },
    history =>
      history && history.messages.length > PAGE_SIZE
        ? { ...history, messages: history.messages.slice(-PAGE_SIZE), hasOlder: true }
        : undefined,
  );
}

async function fetchMessages(conversationId: string, query: MessageRange): Promise<MessageHistory> {
  const params = { path: { conversation_id: conversationId }, query };
  const page = await unwrapResponse(
    api.GET('/v1/conversations/{conversation_id}/messages', { params }),
  );
  return {
    messages: page.items.reverse(),
    hasOlder: page.nextCursor !== null,
    version: page.historyVersion,
  };
}

/** Fetches the newest messages, back to firstSequence so that the reader keeps their position. */
async function reloadHistory(
  conversationId: string,
  firstSequence = Infinity,
): Promise<MessageHistory> {
  let history = await fetchMessages(conversationId, { limit: PAGE_SIZE });
  while (history.hasOlder && history.messages[0] && history.messages[0].sequence > firstSequence) {
    const range = { limit: MAX_PAGE_SIZE, beforeId: history.messages[0].id };
    history = prependPage(history, await fetchMessages(conversationId, range));
  }
  return history;
}

async function fetchMissedMessages(conversationId: string): Promise<MessageHistory> {
  const cached = getCachedHistory(conversationId);
  const afterId = cached?.messages.at(-1)?.id;
  if (!cached || !afterId) {
    return reloadHistory(conversationId);
  }
  const missed = await fetchMessages(conversationId, { limit: MAX_PAGE_SIZE, afterId });
  if (missed.hasOlder) {
    // The page does not reach the cached messages. Scrolling back loads the rest.
    return missed;
  }
  if (missed.version !== cached.version) {
    return reloadHistory(conversationId, cached.messages[0]?.sequence);
  }
  // An older page may have been added during the request.
  return appendMessages(getCachedHistory(conversationId) ?? cached, missed.messages);
}

export function useMessageHistory(conversationId: string): UseQueryResult<MessageHistory> {
  const query = useQuery({
    queryKey: getHistoryKey(conversationId),
    queryFn: () => fetchMissedMessages(conversationId),
    // Sharing compares by index, so an older page would give every message a new identity.
    structuralSharing: false,
  });
  useEffect(() => () => trimInactiveHistory(conversationId), [conversationId]);
  return query;
}

export function useLoadOlderMessages(conversationId: string): Mutation {
  return useMutation({
    async mutationFn() {
      const beforeId = getCachedHistory(conversationId)?.messages[0]?.id;
      const older = await fetchMessages(conversationId, { limit: PAGE_SIZE, beforeId });
      queryClient.setQueryData<MessageHistory>(getHistoryKey(conversationId), history =>
        history && history.messages[0]?.id === beforeId ? prependPage(history, older) : undefined,
      );
    },
    meta: { hasInlineError: true },
  });
}

/** Takes the id of one of the user's own messages. */
export function useDeleteMessage(conversationId: string): Mutation<string> {
  return useMutation({
    mutationFn: messageId =>
      unwrapResponse(
        api.DELETE('/v1/conversations/{conversation_id}/messages/{message_id}', {
          params: { path: { conversation_id: conversationId, message_id: messageId } },
        }),
      ),
    meta: { invalidates: ['conversations', 'messages'] },
  });
}
