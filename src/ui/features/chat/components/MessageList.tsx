import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useCurrentUserId } from '@data/auth/session';
import type { ConversationDetail } from '@data/queries/conversations';
import { getLastSequence, type MessageHistory, useLoadOlderMessages } from '@data/queries/messages';
import type { Mutation } from '@data/queries/mutation';
import { useReadMark } from '@data/realtime/chat';
import { getDeviceCalendarDate } from '@domain/dates';
import { isFirstOfDay, isFirstOfGroup } from '@domain/messages';
import { Column, IconButton, Row, Text, TextButton, VirtualList } from '@ui/shared/components';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { t } from '@ui/shared/i18n';
import { gutter, radius, sizes, spacing, useTheme } from '@ui/shared/theme';
import { chatSizes, floatingButtonShadow } from '@ui/shared/theme/features/chat';
import { formatReadStatus } from '../formatters';
import { useMessageScroll } from '../hooks/useMessageScroll';
import { MessageMenu } from './MessageMenu';
import { type ListedMessage, MessageRow } from './MessageRow';
import { TypingIndicator } from './TypingIndicator';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

type MessageListProps = {
  conversation: ConversationDetail;
  history: MessageHistory;
  /** The history's messages, followed by the unsent ones. */
  messages: ListedMessage[];
};

function OlderMessagesHeader({ loadOlder }: { loadOlder: Mutation }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column align="center" justify="center" style={styles.header}>
      {loadOlder.isPending ? (
        <ActivityIndicator aria-label={t('chat.loadingOlder')} color={colors.accent} />
      ) : (
        loadOlder.isError && (
          <TextButton label={t('chat.loadOlder')} icon="refresh" onPress={loadOlder.mutate} />
        )
      )}
    </Column>
  );
}

function formatDeliveryStatus(conversation: ConversationDetail, message: ListedMessage): string {
  if ('failure' in message) {
    return message.failure ? '' : t('chat.status.sending');
  }
  return message.isDeleted ? '' : formatReadStatus(conversation, message);
}

export function MessageList({ conversation, history, messages }: MessageListProps): ReactNode {
  const userId = useCurrentUserId();
  const today = getDeviceCalendarDate(useServerTime());
  const loadOlder = useLoadOlderMessages(conversation.id);
  const [selectedMessage, setSelectedMessage] = useState<ListedMessage | null>(null);
  const lastMessage = messages.at(-1);
  const scroll = useMessageScroll(getLastSequence(history), lastMessage);
  useReadMark(conversation.id, useIsFocused() ? scroll.seenSequence : 0);

  // A row's height depends on the message before it, so the oldest one stays hidden until that has loaded.
  const hiddenCount = history.hasOlder ? 1 : 0;
  const rows = useMemo(() => messages.slice(hiddenCount), [messages, hiddenCount]);
  const isOwn = (message: ListedMessage): boolean => message.sender?.id === userId;
  const readSequence = Math.max(
    ...conversation.readMarks.map(mark => (mark.userId === userId ? 0 : mark.sequence)),
  );

  return (
    <Column flex>
      <VirtualList
        ref={scroll.listRef}
        data={rows}
        keyExtractor={message => message.id}
        getItemType={message => (isOwn(message) ? 'own' : 'other')}
        renderItem={({ item, index }) => (
          <MessageRow
            message={item}
            isOwn={isOwn(item)}
            isRead={isOwn(item) && 'sequence' in item && item.sequence <= readSequence}
            isFirstOfDay={isFirstOfDay(item, messages[hiddenCount + index - 1])}
            isFirstOfGroup={isFirstOfGroup(item, messages[hiddenCount + index - 1])}
            isDirect={conversation.kind === 'direct'}
            today={today}
            onOpenMenu={setSelectedMessage}
          />
        )}
        // The header keeps its height on the last page too, because a change would move the messages.
        ListHeaderComponent={<OlderMessagesHeader loadOlder={loadOlder} />}
        onStartReached={() => history.hasOlder && !loadOlder.isPending && loadOlder.mutate()}
        onStartReachedThreshold={1}
        onScroll={scroll.handleScroll}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Row style={styles.statusLine}>
        <TypingIndicator conversationId={conversation.id} />
        {scroll.isAtEnd && lastMessage && isOwn(lastMessage) && (
          <Text variant="caption" color="secondaryText" isCompact>
            {formatDeliveryStatus(conversation, lastMessage)}
          </Text>
        )}
      </Row>
      {!scroll.isAtEnd && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            label={t('chat.jumpToLatest')}
            unreadCount={
              history.messages.filter(message => message.sequence > scroll.seenSequence).length
            }
            onPress={scroll.scrollToEnd}
          />
        </View>
      )}
      <MessageMenu
        conversation={conversation}
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter },
  header: { height: sizes.touchTarget },
  statusLine: { minHeight: chatSizes.statusLine, paddingHorizontal: gutter },
  jumpButton: {
    position: 'absolute',
    right: gutter,
    bottom: spacing.sm,
    borderRadius: radius.pill,
    boxShadow: floatingButtonShadow,
  },
});
