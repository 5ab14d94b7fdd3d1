import { type ReactNode, useMemo } from 'react';
import { type ConversationDetail, useConversation } from '@data/queries/conversations';
import { type MessageHistory, useMessageHistory } from '@data/queries/messages';
import { useUnsentMessages } from '@data/realtime/chat';
import {
  Column,
  EmptyState,
  QueryView,
  Row,
  ScrollContent,
  SkeletonBlock,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { avatarSizes } from '@ui/shared/theme';
import { chatSizes } from '@ui/shared/theme/features/chat';
import { LeagueToolbar } from './LeagueToolbar';
import { MessageList } from './MessageList';
import { TypingIndicator } from './TypingIndicator';

function MessagesSkeleton(): ReactNode {
  return (
    <Column gap="md">
      {chatSizes.skeletonBubbles.map(({ isOwn, ...bubble }) => (
        <Row key={bubble.width} align="flex-start" justify={isOwn ? 'flex-end' : 'flex-start'}>
          {!isOwn && <SkeletonBlock height={avatarSizes.sm} width={avatarSizes.sm} isRound />}
          <SkeletonBlock {...bubble} />
        </Row>
      ))}
    </Column>
  );
}

type ConversationContentProps = { conversation: ConversationDetail; history: MessageHistory };

function ConversationContent({ conversation, history }: ConversationContentProps): ReactNode {
  const unsentMessages = useUnsentMessages(conversation.id);
  // The broadcast of a message can arrive before its acknowledgement.
  const messages = useMemo(
    () => [
      ...history.messages,
      ...unsentMessages.filter(unsent => !history.messages.some(({ id }) => id === unsent.id)),
    ],
    [history.messages, unsentMessages],
  );
  return (
    <>
      {conversation.kind === 'league' && <LeagueToolbar conversation={conversation} />}
      {messages.length > 0 ? (
        <MessageList conversation={conversation} history={history} messages={messages} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="message-text"
            title={t('chat.noMessages')}
            message={t(`chat.introductions.${conversation.kind}`)}
          />
          <Row>
            <TypingIndicator conversationId={conversation.id} align="center" />
          </Row>
        </ScrollContent>
      )}
    </>
  );
}

/** A conversation in every state. It fills a screen's body, above a MessageComposer in the footer. */
export function ConversationView({ conversationId }: { conversationId: string }): ReactNode {
  const conversationQuery = useConversation(conversationId);
  const historyQuery = useMessageHistory(conversationId);
  const conversation = conversationQuery.data;
  const history = historyQuery.data;
  return (
    <QueryView
      query={{
        data: conversation && history && { conversation, history },
        error: conversationQuery.error ?? historyQuery.error,
        dataUpdatedAt: historyQuery.dataUpdatedAt,
        refetch: () => Promise.all([conversationQuery.refetch(), historyQuery.refetch()]),
      }}
      skeleton={<MessagesSkeleton />}
      unavailableMessage={t('chat.unavailable')}
    >
      {content => <ConversationContent key={conversationId} {...content} />}
    </QueryView>
  );
}
