// Applies chat events to the query cache, so that an incoming message needs no request.
import type { QueryKey } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { useSessionStore } from '../auth/session';
import {
  type Conversation,
  type ConversationDetail,
  conversationListOptions,
  getConversationKey,
} from '../queries/conversations';
import {
  appendMessages,
  getCachedHistory,
  getHistoryKey,
  getLastSequence,
  type Message,
  trimInactiveHistory,
} from '../queries/messages';
import { flattenPages } from '../queries/paging';
import { queryClient } from '../queries/queryClient';

type ReadEvent = Schemas['ReadMark'] & { conversationId: string };

const LIST_KEY = conversationListOptions.queryKey;

export function isCurrentUser(userId: string | undefined): boolean {
  return userId !== undefined && userId === useSessionStore.getState().credentials?.userId;
}

/** A running request may have been answered before the event, and would overwrite it in the cache. */
function waitForRunningFetch(queryKey: QueryKey): Promise<void> {
  return queryClient.refetchQueries(
    { queryKey, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
}

/** `getChanges` returns undefined if only the server can tell the new state. */
async function updateListedConversation(
  conversationId: string,
  getChanges: (conversation: Conversation) => Partial<Conversation> | undefined,
): Promise<void> {
  await waitForRunningFetch(LIST_KEY);
  const data = queryClient.getQueryData(LIST_KEY);
  const conversation = data && flattenPages(data).find(({ id }) => id === conversationId);
  const changes = conversation && getChanges(conversation);
  if (!data || !changes) {
    return queryClient.invalidateQueries({ queryKey: LIST_KEY });
  }
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.map(item => (item === conversation ? { ...item, ...changes } : item)),
  }));
  queryClient.setQueryData(LIST_KEY, { ...data, pages });
}

async function appendToHistory(message: Message): Promise<void> {
  const queryKey = getHistoryKey(message.conversationId);
  await waitForRunningFetch(queryKey);
  const history = getCachedHistory(message.conversationId);
  if (!history || message.sequence <= getLastSequence(history)) {
    return;
  }
  if (message.sequence > getLastSequence(history) + 1) {
    return queryClient.invalidateQueries({ queryKey });
  }
  queryClient.setQueryData(queryKey, appendMessages(history, [message]));
  trimInactiveHistory(message.conversationId);
}

export async function receiveMessage(message: Message): Promise<void> {
  const isUnread = message.sender !== null && !isCurrentUser(message.sender.id);
  await Promise.all([
    appendToHistory(message),
    updateListedConversation(message.conversationId, ({ lastMessage, unreadCount }) => {
      const lastSequence = lastMessage?.sequence ?? 0;
      if (message.sequence !== lastSequence + 1) {
        return message.sequence > lastSequence ? undefined : {};
      }
      return {
        lastMessage: message,
        lastActivityAt: message.createdAt,
        unreadCount: isUnread ? unreadCount + 1 : unreadCount,
      };
    }),
  ]);
}

export async function receiveReadMark({ conversationId, ...mark }: ReadEvent): Promise<void> {
  if (isCurrentUser(mark.userId)) {
    return updateListedConversation(conversationId, ({ lastMessage }) =>
      mark.sequence >= (lastMessage?.sequence ?? 0) ? { unreadCount: 0 } : undefined,
    );
  }
  const queryKey = getConversationKey(conversationId);
  await waitForRunningFetch(queryKey);
  queryClient.setQueryData<ConversationDetail>(
    queryKey,
    conversation =>
      conversation && {
        ...conversation,
        readMarks: conversation.readMarks.map(current =>
          current.userId === mark.userId && current.sequence < mark.sequence ? mark : current,
        ),
      },
  );
}

/** Repeats the history requests that began before the socket joined its rooms. */
export async function repeatRunningHistoryFetches(): Promise<void> {
  if (queryClient.isFetching({ queryKey: ['messages'] }) > 0) {
    await waitForRunningFetch(['messages']);
    await queryClient.invalidateQueries({ queryKey: ['messages'] });
  }
}
