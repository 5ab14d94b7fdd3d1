import type { ReactNode } from 'react';
import { type ConversationDetail, useConversation } from '@data/queries/conversations';
import { joinDetails } from '@domain/names';
import { Header, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ConversationAvatar } from '../components/ConversationAvatar';
import { ConversationMenu } from '../components/ConversationMenu';
import { ConversationView } from '../components/ConversationView';
import { MessageComposer } from '../components/MessageComposer';

function ConversationHeader({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { title, kind, readMarks, isMuted } = conversation;
  return (
    <Header
      title={title}
      subtitle={joinDetails(
        isMuted ? t('chat.menu.muted') : t(`chat.kinds.${kind}`),
        kind !== 'direct' && t('chat.participantCount', { count: readMarks.length }),
      )}
      leading={<ConversationAvatar conversation={conversation} size="md" />}
      actions={<ConversationMenu conversation={conversation} />}
    />
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const conversation = useConversation(conversationId).data;
  return (
    <Screen
      header={
        conversation ? (
          <ConversationHeader conversation={conversation} />
        ) : (
          <Header title={t('chat.conversationTitle')} />
        )
      }
      footer={<MessageComposer conversationId={conversationId} />}
    >
      <ConversationView conversationId={conversationId} />
    </Screen>
  );
}
