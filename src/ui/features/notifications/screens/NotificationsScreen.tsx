import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { getServerTime } from '@data/api/serverTime';
import { useMarkNotificationsRead, useNotifications } from '@data/queries/notifications';
import { EmptyState, Header, IconButton, PagedList, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { NotificationRow } from '../components/NotificationRow';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const notificationsQuery = useNotifications();
  const { mutate: markRead } = useMarkNotificationsRead();
  const isFocused = useIsFocused();
  // What is marked as read during this visit stays highlighted until the user leaves.
  const [openedAtMs] = useState(getServerTime);
  const newestUnreadAt = notificationsQuery.data?.find(({ readAt }) => readAt === null)?.createdAt;
  useEffect(() => {
    if (isFocused && newestUnreadAt) {
      markRead(newestUnreadAt);
    }
  }, [isFocused, newestUnreadAt, markRead]);

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          actions={
            <IconButton
              icon="cog-outline"
              label={t('notifications.settings.title')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
    >
      <PagedList
        query={notificationsQuery}
        getKey={notification => notification.id}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            isUnread={notification.readAt === null || Date.parse(notification.readAt) >= openedAtMs}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            secondaryAction={{
              label: t('notifications.chooseKinds'),
              onPress: () => navigation.navigate('NotificationSettings'),
            }}
          />
        }
      />
    </Screen>
  );
}
