import type { ReactNode } from 'react';
import { Pressable as NativePressable, View } from 'react-native';
import { formatDeviceTime } from '@domain/messages';
import { Icon, type IconName, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, opacities, sizes, spacing } from '@ui/shared/theme';
import { chatSizes } from '@ui/shared/theme/features/chat';
import { MessageText } from './MessageText';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type MessageBubbleProps = {
  /** The text is empty for a deleted message. */
  message: { text: string; createdAt: string };
  isOwn: boolean;
  /** For a screen reader, because only the first bubble of a group shows it. */
  senderName?: string;
  header?: ReactNode;
  statusIcon?: IconName;
  onOpenMenu(): void;
};

export function MessageBubble({
  message,
  isOwn,
  senderName = t('common.you'),
  header,
  statusIcon,
  onOpenMenu,
}: MessageBubbleProps): ReactNode {
  const styles = useStyles();
  const tail = isOwn ? styles.ownTail : styles.tail;
  if (message.text === '') {
    return (
      <View style={[styles.bubble, tail, styles.deleted]}>
        {header}
        <Row gap="xs">
          <Icon name="cancel" size="xs" color="secondaryText" />
          <Text variant="caption" color="secondaryText">
            {t('chat.deleted')}
          </Text>
        </Row>
      </View>
    );
  }
  const detailColor = isOwn ? 'onPrimary' : 'secondaryText';
  // The bubble is not one accessible element, so that a screen reader reaches its links.
  return (
    <NativePressable
      accessible={false}
      tabIndex={-1}
      onPress={onOpenMenu}
      onLongPress={onOpenMenu}
      style={({ pressed }) => [styles.bubble, tail, isOwn && styles.own, pressed && styles.pressed]}
    >
      {header}
      <View style={styles.content}>
        <MessageText
          text={message.text}
          color={isOwn ? 'onPrimary' : 'text'}
          accessibilityHint={t('chat.sentBy', { name: senderName })}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={onOpenMenu}
          style={styles.text}
        />
        <Row gap="xxs" style={styles.details}>
          <Text variant="small" color={detailColor} isTabular isCompact>
            {formatDeviceTime(message.createdAt)}
          </Text>
          {statusIcon && <Icon name={statusIcon} size="xs" color={detailColor} />}
        </Row>
      </View>
    </NativePressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    maxWidth: chatSizes.bubbleMaxWidth,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: chatSizes.bubbleRadius,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tail: { borderTopLeftRadius: chatSizes.bubbleTailRadius },
  ownTail: { borderBottomRightRadius: chatSizes.bubbleTailRadius },
  own: { borderColor: colors.primary, backgroundColor: colors.primary },
  deleted: { backgroundColor: colors.transparent },
  pressed: { opacity: opacities.pressed },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  details: { marginLeft: 'auto' },
}));
