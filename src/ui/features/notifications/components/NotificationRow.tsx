import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getServerTime } from '@data/api/serverTime';
import type { UserNotification } from '@data/queries/notifications';
import { joinDetails } from '@domain/names';
import { Column, IconTile, Pressable, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { formatElapsedTime } from '@ui/shared/i18n/formatters';
import { spacing } from '@ui/shared/theme';
import { useOpenLink } from '../hooks/useOpenLink';
import { KIND_ICONS } from '../notificationKinds';

type NotificationRowProps = { notification: UserNotification; isUnread: boolean };

function NotificationRowView({ notification, isUnread }: NotificationRowProps): ReactNode {
  const openLink = useOpenLink();
  const { kind, title, body, link, createdAt } = notification;
  const status = joinDetails(
    isUnread && t('notifications.unread'),
    formatElapsedTime(createdAt, getServerTime()),
  );
  return (
    <Pressable
      role="button"
      label={joinDetails(title, body, status)}
      onPress={() => openLink(link)}
      style={styles.row}
    >
      <IconTile name={KIND_ICONS[kind]} tone={isUnread ? 'accent' : 'neutral'} />
      <Column gap="xxs" flex>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondaryText">
          {body}
        </Text>
        <Text variant="small" color={isUnread ? 'accent' : 'secondaryText'}>
          {status}
        </Text>
      </Column>
    </Pressable>
  );
}

export const NotificationRow = memo(NotificationRowView);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
});
