import type { ChatRouteParams } from '@ui/shared/navigation/params/chat';
import type { RouteTable } from '@ui/shared/navigation/types';
import { ChatsScreen } from './screens/ChatsScreen';
import { ConversationScreen } from './screens/ConversationScreen';

export const chatRoutes: RouteTable<ChatRouteParams> = {
  Chats: { component: ChatsScreen, path: 'chats' },
  Conversation: { component: ConversationScreen, path: 'chats/:conversationId' },
};
