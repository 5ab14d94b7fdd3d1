import type { ConversationDetail } from '@data/queries/conversations';
import type { Message } from '@data/queries/messages';
import { buildConversation } from '../../factories/chat';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerChatRoutes(router: FakeRouter) {
  const conversations: ConversationDetail[] = [];
  /** Oldest first. */
  const messages: Message[] = [];

  function insertConversation(kind: ConversationDetail['kind']): ConversationDetail {
    const conversation = buildConversation({ id: `conversation-${conversations.length}`, kind });
    conversations.push(conversation);
    return conversation;
  }

  function findSequence(messageId: string | null): number | undefined {
    return messages.find(message => message.id === messageId)?.sequence;
  }

  router.setHandler('get', '/v1/conversations', () => buildPage(conversations));
  router.setHandler('post', '/v1/conversations', () => insertConversation('direct'));
  router.setHandler('post', '/v1/teams/{team_id}/conversations', () =>
    insertConversation('teamToTeam'),
  );
  router.setHandler('get', '/v1/conversations/{conversation_id}', ({ path }) =>
    getRowById(conversations, path.conversation_id),
  );
  router.setHandler('put', '/v1/conversations/{conversation_id}/mute', ({ path, body }) => {
    getRowById(conversations, path.conversation_id).isMuted = body.isMuted;
  });
  router.setHandler('put', '/v1/conversations/{conversation_id}/announcement', ({ path, body }) => {
    getRowById(conversations, path.conversation_id).pinnedMessage = getRowById(
      messages,
      body.messageId,
    );
  });
  router.setHandler('get', '/v1/conversations/{conversation_id}/messages', ({ path, query }) => {
    const after = findSequence(query.get('afterId')) ?? 0;
    const before = findSequence(query.get('beforeId')) ?? Infinity;
    const limit = Number(query.get('limit'));
    const rows = messages.filter(
      ({ conversationId, sequence }) =>
        conversationId === path.conversation_id && sequence > after && sequence < before,
    );
    return {
      items: rows.slice(-limit).reverse(),
      nextCursor: rows.length > limit ? 'cursor' : null,
      historyVersion: String(messages.filter(message => message.isDeleted).length),
    };
  });
  router.setHandler(
    'delete',
    '/v1/conversations/{conversation_id}/messages/{message_id}',
    ({ path }) => {
      Object.assign(getRowById(messages, path.message_id), { text: '', isDeleted: true });
    },
  );
  return { conversations, messages };
}
