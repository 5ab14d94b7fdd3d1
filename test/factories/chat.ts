import type { ConversationDetail } from '@data/queries/conversations';
import type { Message } from '@data/queries/messages';

export const OWN_SENDER = { id: 'user-1', displayName: 'Sam Okafor', photoUrl: null };

export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    conversationId: 'team-1',
    sequence,
    text: `Message ${sequence}`,
    createdAt: '2027-01-08T09:38:00Z',
    sender: { id: 'user-2', displayName: 'Leah Novak', photoUrl: null },
    card: null,
    isFromAdmin: false,
    isDeleted: false,
    ...overrides,
  };
}

export function buildConversation(overrides: Partial<ConversationDetail> = {}): ConversationDetail {
  return {
    id: 'team-1',
    kind: 'team',
    refId: 'team-1',
    chatChannelId: 'chat:1',
    title: 'Marsh Athletic',
    player: null,
    teams: [{ id: 'team-1', name: 'Marsh Athletic', crestUrl: null }],
    lastMessage: null,
    lastActivityAt: '2027-01-08T09:00:00Z',
    unreadCount: 0,
    isMuted: false,
    canSend: true,
    canPin: false,
    pinnedMessage: null,
    readMarks: [
      { userId: 'user-1', sequence: 0 },
      { userId: 'user-2', sequence: 0 },
    ],
    admins: [],
    ...overrides,
  };
}
