import type { ReactNode } from 'react';
import { useConversations } from '@data/queries/conversations';
import { getDeviceCalendarDate } from '@domain/dates';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  PlayerPickerSheet,
  Screen,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { ConversationRow } from '../components/ConversationRow';
import { useOpenConversation } from '../hooks/useOpenConversation';

export function ChatsScreen(): ReactNode {
  const conversationsQuery = useConversations();
  const today = getDeviceCalendarDate(useServerTime());
  const playerPicker = useDisclosure();
  const { openConversation } = useOpenConversation();

  return (
    <Screen
      header={
        <Header
          title={t('chat.title')}
          actions={
            <IconButton
              icon="square-edit-outline"
              label={t('chat.newMessage')}
              onPress={playerPicker.open}
            />
          }
        />
      }
    >
      <PagedList
        query={conversationsQuery}
        getKey={conversation => conversation.id}
        renderItem={conversation => <ConversationRow conversation={conversation} today={today} />}
        empty={
          <EmptyState
            icon="forum"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
            action={{ label: t('chat.messagePlayer'), onPress: playerPicker.open }}
          />
        }
      />
      <PlayerPickerSheet
        title={t('chat.newMessage')}
        isOpen={playerPicker.isOpen}
        onClose={playerPicker.close}
        onSelect={player => openConversation({ playerId: player.id })}
      />
    </Screen>
  );
}
