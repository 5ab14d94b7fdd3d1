import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { ChatRouteParams } from '@ui/shared/navigation/params/chat';
import type { RouteTable } from '@ui/shared/navigation/types';

export const chatRoutes: RouteTable<ChatRouteParams> = {
  Chats: { component: PendingScreen, path: 'chats' },
};
