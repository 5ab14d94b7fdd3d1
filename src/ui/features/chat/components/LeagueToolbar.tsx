import type { ReactNode } from 'react';
import { type ConversationDetail, useSetAnnouncement } from '@data/queries/conversations';
import type { Message } from '@data/queries/messages';
import { joinDetails } from '@domain/names';
import {
  ActionSheet,
  Button,
  Chip,
  Column,
  Divider,
  Icon,
  Pressable,
  Row,
  Sheet,
  Text,
  Toolbar,
} from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { useIsKeyboardVisible } from '@ui/shared/hooks/useIsKeyboardVisible';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { MessageText } from './MessageText';

function Announcement({ message, canPin }: { message: Message; canPin: boolean }): ReactNode {
  const styles = useStyles();
  const sheet = useDisclosure();
  const setAnnouncement = useSetAnnouncement(message.conversationId);
  const label = joinDetails(t('chat.announcement.label'), message.sender?.displayName);
  return (
    <>
      <Pressable
        role="button"
        label={joinDetails(label, message.text)}
        onPress={sheet.open}
        style={styles.announcement}
      >
        <Icon name="pin-outline" size="sm" color="accent" />
        <Column gap="xxs" flex>
          <Text variant="overline" color="accent" isCompact>
            {label}
          </Text>
          <Text variant="caption" isCompact numberOfLines={2}>
            {message.text}
          </Text>
        </Column>
      </Pressable>
      <Sheet
        title={t('chat.announcement.title')}
        message={label}
        icon="bullhorn-outline"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      >
        <MessageText text={message.text} />
        {canPin && (
          <Button
            label={t('chat.announcement.unpin')}
            variant="secondary"
            isBusy={setAnnouncement.isPending}
            onPress={() => setAnnouncement.mutate(null, { onError: sheet.close })}
          />
        )}
      </Sheet>
    </>
  );
}

function MessageAdminChip({ admins }: Pick<ConversationDetail, 'admins'>): ReactNode {
  const { openConversation } = useOpenConversation();
  const adminSheet = useDisclosure();
  const actions = admins.map(admin => ({
    label: admin.displayName,
    icon: 'account-tie-outline' as const,
    onPress: () => openConversation({ playerId: admin.id }),
  }));
  const onlyAction = actions.length === 1 ? actions[0] : undefined;
  return (
    <Row justify="center">
      <Chip
        label={t('chat.messageAdmin')}
        icon="account-tie-outline"
        onPress={onlyAction?.onPress ?? adminSheet.open}
      />
      <ActionSheet
        title={t('chat.messageAdmin')}
        actions={actions}
        isOpen={adminSheet.isOpen}
        onClose={adminSheet.close}
      />
    </Row>
  );
}

export function LeagueToolbar({ conversation }: { conversation: ConversationDetail }): ReactNode {
  const { pinnedMessage, canPin, admins } = conversation;
  // With the keyboard open, a small phone needs this space for messages.
  if (useIsKeyboardVisible() || (canPin && !pinnedMessage)) {
    return null;
  }
  return (
    <>
      <Toolbar>
        {pinnedMessage && <Announcement message={pinnedMessage} canPin={canPin} />}
        {!canPin && <MessageAdminChip admins={admins} />}
      </Toolbar>
      <Divider />
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  announcement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
