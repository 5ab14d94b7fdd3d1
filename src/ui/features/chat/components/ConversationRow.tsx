import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCurrentUserId } from '@data/auth/session';
import type { Conversation } from '@data/queries/conversations';
import { joinDetails } from '@domain/names';
import { Column, CountBadge, Icon, Pressable, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { spacing } from '@ui/shared/theme';
import { chatSizes } from '@ui/shared/theme/features/chat';
import { formatActivityTime, formatPreview } from '../formatters';
import { ConversationAvatar } from './ConversationAvatar';

type ConversationRowProps = { conversation: Conversation; today: string };

function ConversationRowView({ conversation, today }: ConversationRowProps): ReactNode {
  const navigation = useAppNavigation();
  const hasLargeText = useHasLargeText();
  const { id, title, lastMessage, unreadCount, isMuted } = conversation;
  const preview = formatPreview(conversation, useCurrentUserId());
  const time = lastMessage && formatActivityTime(lastMessage.createdAt, today);
  const isUnread = unreadCount > 0;
  const name = isUnread ? t('common.unread', { label: title, count: unreadCount }) : title;
  return (
    <Pressable
      role="button"
      label={joinDetails(name, isMuted && t('chat.menu.muted'), preview, time)}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ConversationAvatar conversation={conversation} size="lg" />
      <Column gap="xxs" flex>
        <Row>
          <Text
            variant={isUnread ? 'bodyBold' : 'bodyStrong'}
            numberOfLines={hasLargeText ? 2 : 1}
            flex
          >
            {title}
          </Text>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'accent' : 'secondaryText'}
            isCompact
          >
            {time}
          </Text>
        </Row>
        <Row>
          <Text
            variant="caption"
            color={isUnread ? 'text' : 'secondaryText'}
            numberOfLines={2}
            flex
          >
            {preview}
          </Text>
          {isMuted && <Icon name="bell-off-outline" size="sm" color="secondaryText" />}
          {isUnread && <CountBadge count={unreadCount} />}
        </Row>
      </Column>
    </Pressable>
  );
}

export const ConversationRow = memo(ConversationRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: chatSizes.conversationRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
});
