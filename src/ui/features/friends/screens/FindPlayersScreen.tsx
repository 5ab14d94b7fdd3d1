import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { useCurrentUserId } from '@data/auth/session';
import { useAddFriend, useFriends } from '@data/queries/friends';
import { Badge, Header, IconButton, PlayerSearch, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function AddFriendControl({ player }: { player: PlayerSummary }): ReactNode {
  const addFriend = useAddFriend(player.id);
  const friends = useFriends().data ?? [];
  const requests = useFriends('pending').data ?? [];
  const status =
    [...friends, ...requests].find(friend => friend.player.id === player.id)?.status ??
    addFriend.data?.status;

  if (status === 'friends') {
    return <Badge label={t('friends.title')} icon="check" />;
  }
  if (status === 'requestSent') {
    return <Badge label={t('friends.requested')} tone="neutral" />;
  }
  return (
    <IconButton
      icon="account-plus-outline"
      label={t('friends.addNamed', { name: player.displayName })}
      isDisabled={addFriend.isPending}
      onPress={addFriend.mutate}
    />
  );
}

export function FindPlayersScreen(): ReactNode {
  const userId = useCurrentUserId();
  return (
    <Screen header={<Header title={t('friends.findPlayers')} />}>
      <PlayerSearch
        getRowProps={player => ({
          controls: player.id !== userId && <AddFriendControl key={player.id} player={player} />,
        })}
      />
    </Screen>
  );
}
