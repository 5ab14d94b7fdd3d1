import type { ReactNode } from 'react';
import { useFriends } from '@data/queries/friends';
import {
  EmptyState,
  Header,
  IconButton,
  PagedList,
  PlayerRow,
  Screen,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { FriendRequests } from '../components/FriendRequests';

export function FriendsScreen({ navigation }: ScreenProps<'Friends'>): ReactNode {
  const searchAction = {
    label: t('friends.findPlayers'),
    onPress: () => navigation.navigate('FindPlayers'),
  };
  return (
    <Screen
      header={
        <Header
          title={t('friends.title')}
          actions={<IconButton icon="account-plus-outline" {...searchAction} />}
        />
      }
    >
      <PagedList
        query={useFriends()}
        header={<FriendRequests />}
        getKey={friend => friend.player.id}
        renderItem={friend => <PlayerRow player={friend.player} />}
        empty={
          <EmptyState
            icon="account-multiple"
            title={t('friends.emptyTitle')}
            message={t('friends.emptyMessage')}
            action={searchAction}
          />
        }
      />
    </Screen>
  );
}
