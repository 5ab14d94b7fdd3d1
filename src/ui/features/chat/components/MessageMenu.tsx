import Clipboard from '@react-native-clipboard/clipboard';
import type { ReactNode } from 'react';
import { useCurrentUserId } from '@data/auth/session';
import { type ConversationDetail, useSetAnnouncement } from '@data/queries/conversations';
import { type Message, useDeleteMessage } from '@data/queries/messages';
import { removeUnsentMessage } from '@data/realtime/outbox';
import { joinDetails } from '@domain/names';
import { ActionSheet, type SheetAction, showToast } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatReadStatus } from '../formatters';
import type { ListedMessage } from './MessageRow';

type MessageMenuProps = {
  conversation: ConversationDetail;
  /** The menu is closed while this is null. */
  message: ListedMessage | null;
  onClose(): void;
};

function buildCopyAction(text: string): SheetAction {
  return {
    label: t('chat.actions.copy'),
    icon: 'content-copy',
    onPress() {
      Clipboard.setString(text);
      showToast(t('chat.actions.copied'));
    },
  };
}

function buildDeleteAction(consequence: string, onPress: () => void): SheetAction {
  return {
    label: t('chat.actions.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    confirmation: { title: t('chat.actions.deleteTitle'), message: consequence },
    onPress,
  };
}

export function MessageMenu({ conversation, message, onClose }: MessageMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const isOwn = useCurrentUserId() === message?.sender?.id;
  const deleteMessage = useDeleteMessage(conversation.id);
  const setAnnouncement = useSetAnnouncement(conversation.id);

  const buildPinAction = ({ id }: Message): SheetAction =>
    conversation.pinnedMessage?.id === id
      ? {
          label: t('chat.announcement.unpin'),
          icon: 'pin-off-outline',
          onPress: () => setAnnouncement.mutate(null),
        }
      : {
          label: t('chat.announcement.pin'),
          icon: 'pin-outline',
          confirmation: {
            title: t('chat.announcement.pinTitle'),
            message: t('chat.announcement.pinMessage'),
          },
          onPress: () => setAnnouncement.mutate(id),
        };

  const listActions = (target: ListedMessage): (SheetAction | false)[] => {
    if ('failure' in target) {
      return [
        target.failure !== null &&
          buildDeleteAction(t('chat.actions.discardMessage'), () => removeUnsentMessage(target.id)),
      ];
    }
    return [
      conversation.canPin && target.isFromAdmin && buildPinAction(target),
      isOwn
        ? buildDeleteAction(t('chat.actions.deleteMessage'), () => deleteMessage.mutate(target.id))
        : {
            label: t('safety.report.titles.message'),
            icon: 'flag-outline',
            onPress: () =>
              navigation.navigate('Report', { targetType: 'message', targetId: target.id }),
          },
    ];
  };

  const readStatus =
    message && isOwn && 'sequence' in message && formatReadStatus(conversation, message);
  return (
    <ActionSheet
      title={joinDetails(t('chat.message'), readStatus)}
      actions={message ? [buildCopyAction(message.text), ...listActions(message)] : []}
      isOpen={message !== null}
      onClose={onClose}
    />
  );
}
