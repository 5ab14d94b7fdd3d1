import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useFriends } from '@data/queries/friends';
import {
  EmptyState,
  PagedList,
  PlayerRow,
  Sheet,
  type SheetStateProps,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

type FriendListProps = { onSelect(friend: PlayerSummary): void; onClose(): void };

function FriendList({ onSelect, onClose }: FriendListProps): ReactNode {
  const navigation = useAppNavigation();
  const selectFriend = (friend: PlayerSummary): void => {
    onSelect(friend);
    onClose();
  };
  const openPlayerSearch = (): void => {
    onClose();
    navigation.navigate('FindPlayers');
  };
  return (
    <PagedList
      query={useFriends()}
      getKey={({ player }) => player.id}
      renderItem={({ player }) => (
        <PlayerRow player={player} trailing={false} onPress={() => selectFriend(player)} />
      )}
      empty={
        <EmptyState
          icon="account-multiple-outline"
          title={t('stats.compare.noFriendsTitle')}
          message={t('stats.compare.noFriendsMessage')}
          action={{ label: t('stats.compare.findPlayers'), onPress: openPlayerSearch }}
        />
      }
    />
  );
}

export function FriendPickerSheet({
  isOpen,
  ...list
}: SheetStateProps & FriendListProps): ReactNode {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={list.onClose}
      title={t('stats.compare.choose.friend')}
      isFullHeight
    >
      <FriendList {...list} />
    </Sheet>
  );
}
