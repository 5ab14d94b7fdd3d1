import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@data/api/types';
import type { Message } from '@data/queries/messages';
import { retryMessage } from '@data/realtime/chat';
import type { UnsentMessage } from '@data/realtime/outbox';
import {
  Avatar,
  Badge,
  Column,
  ListGroup,
  ListRow,
  Pressable,
  Row,
  Text,
  TextButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { avatarSizes, spacing } from '@ui/shared/theme';
import { formatFailureReason, formatMessageDay } from '../formatters';
import { MessageBubble } from './MessageBubble';

export type ListedMessage = Message | UnsentMessage;

// No prop depends on a later message, so a new message renders only its own row.
type MessageRowProps = {
  message: ListedMessage;
  isOwn: boolean;
  isRead: boolean;
  isDirect: boolean;
  isFirstOfDay: boolean;
  isFirstOfGroup: boolean;
  today: string;
  onOpenMenu(message: ListedMessage): void;
};

function EventChangeCard({
  message,
  card,
}: {
  message: Message;
  card: Schemas['MessageCard'];
}): ReactNode {
  const navigation = useAppNavigation();
  const openTarget = (): void =>
    card.eventId
      ? navigation.navigate('EventDetail', { eventId: card.eventId })
      : navigation.navigate('TeamDetail', { teamId: message.conversationId, tab: 'schedule' });
  return (
    <ListGroup>
      <ListRow
        icon="calendar-edit"
        title={message.text}
        subtitle={card.subtitle}
        onPress={openTarget}
      />
    </ListGroup>
  );
}

function UnsentBubble({
  message,
  onOpenMenu,
}: {
  message: UnsentMessage;
  onOpenMenu(): void;
}): ReactNode {
  const statusIcon = message.failure ? 'alert-circle-outline' : 'clock-outline';
  return (
    <Column gap="xs" align="flex-end">
      <MessageBubble message={message} isOwn statusIcon={statusIcon} onOpenMenu={onOpenMenu} />
      {message.failure && (
        <Row gap="md" role="alert" style={styles.failure}>
          <Text variant="caption" color="danger" align="right" flex>
            {t('chat.status.failed', { reason: formatFailureReason(message.failure) })}
          </Text>
          <TextButton label={t('chat.status.retry')} onPress={() => retryMessage(message)} />
        </Row>
      )}
    </Column>
  );
}

function SenderName({
  sender,
  isAdmin,
}: {
  sender: Schemas['ChatUser'];
  isAdmin: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row style={styles.senderRow}>
      <Pressable
        role="link"
        label={sender.displayName}
        hitSlop={spacing.sm}
        onPress={() => navigation.navigate('PlayerProfile', { playerId: sender.id })}
        style={styles.senderName}
      >
        <Text variant="captionStrong" color="accent" isCompact>
          {sender.displayName}
        </Text>
      </Pressable>
      {isAdmin && <Badge label={t('chat.admin')} tone="warning" icon="whistle-outline" />}
    </Row>
  );
}

function MessageContent({
  message,
  isOwn,
  isRead,
  isDirect,
  isFirstOfGroup,
  onOpenMenu,
}: MessageRowProps): ReactNode {
  const openMenu = (): void => onOpenMenu(message);
  if ('failure' in message) {
    return <UnsentBubble message={message} onOpenMenu={openMenu} />;
  }
  const { sender, card } = message;
  if (!sender) {
    return card && <EventChangeCard message={message} card={card} />;
  }
  if (isOwn) {
    return (
      <Column align="flex-end">
        <MessageBubble
          message={message}
          isOwn
          statusIcon={isRead ? 'check-all' : 'check'}
          onOpenMenu={openMenu}
        />
      </Column>
    );
  }
  return (
    <Row align="flex-start">
      {!isDirect && (
        <View style={styles.avatar}>{isFirstOfGroup && <Avatar player={sender} size="sm" />}</View>
      )}
      <MessageBubble
        message={message}
        isOwn={false}
        senderName={sender.displayName}
        header={
          isFirstOfGroup &&
          !isDirect && <SenderName sender={sender} isAdmin={message.isFromAdmin} />
        }
        onOpenMenu={openMenu}
      />
    </Row>
  );
}

function MessageRowView(props: MessageRowProps): ReactNode {
  return (
    <View style={props.isFirstOfGroup ? styles.firstRow : styles.row}>
      {props.isFirstOfDay && (
        <Text
          role="heading"
          variant="overline"
          color="secondaryText"
          align="center"
          style={styles.day}
        >
          {formatMessageDay(props.message.createdAt, props.today)}
        </Text>
      )}
      <MessageContent {...props} />
    </View>
  );
}

export const MessageRow = memo(MessageRowView);

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  firstRow: { paddingTop: spacing.md },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  avatar: { width: avatarSizes.sm },
  senderRow: { marginBottom: spacing.xxs },
  senderName: { flexShrink: 1 },
  failure: { alignSelf: 'stretch' },
});
