import type { ReactNode } from 'react';
import type { Home } from '@data/queries/home';
import { useMe } from '@data/queries/me';
import { getFirstName } from '@domain/names';
import { ChatsButton } from '@ui/features/chat';
import { IconButton, TabHeader } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function HomeHeader({ home }: { home: Home | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const name = getFirstName(useMe().data?.displayName ?? '');
  return (
    <TabHeader
      title={t('home.greeting', { name })}
      actions={
        <>
          <ChatsButton />
          <IconButton
            icon="bell-outline"
            label={t('notifications.title')}
            unreadCount={home?.unreadNotificationCount}
            onPress={() => navigation.navigate('Notifications')}
          />
        </>
      }
    />
  );
}
