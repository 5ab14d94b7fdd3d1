import type { ReactNode } from 'react';
import { useConversations } from '@data/queries/conversations';
import { IconButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Opens Chats, and counts the unread messages of the conversations that are not muted. */
export function ChatsButton(): ReactNode {
  const navigation = useAppNavigation();
  const unreadCount = useConversations()
    .data?.filter(conversation => !conversation.isMuted)
    .reduce((total, conversation) => total + conversation.unreadCount, 0);
  return (
    <IconButton
      icon="message-text-outline"
      label={t('chat.title')}
      unreadCount={unreadCount}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
