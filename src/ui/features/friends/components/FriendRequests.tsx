import type { ReactNode } from 'react';
import { type Friend, useAddFriend, useFriends, useRemoveFriend } from '@data/queries/friends';
import { ListGroup, RequestRow, Section, ShowMoreButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function FriendRequestRow({ player, status }: Friend): ReactNode {
  const addFriend = useAddFriend(player.id);
  const removeFriend = useRemoveFriend(player.id);
  const isIncoming = status !== 'requestSent';
  return (
    <RequestRow
      player={player}
      isIncoming={isIncoming}
      subtitle={t(isIncoming ? 'friends.requestReceived' : 'friends.requestSent')}
      withdrawLabel={t('friends.withdrawNamed', { name: player.displayName })}
      isBusy={addFriend.isPending}
      onAccept={addFriend.mutate}
      onRemove={removeFriend.mutate}
    />
  );
}

export function FriendRequests(): ReactNode {
  const requestsQuery = useFriends('pending');
  if (!requestsQuery.data?.length) {
    return null;
  }
  return (
    <>
      <Section title={t('friends.requests')}>
        <ListGroup>
          {requestsQuery.data.map(request => (
            <FriendRequestRow key={request.player.id} {...request} />
          ))}
        </ListGroup>
        <ShowMoreButton query={requestsQuery} />
      </Section>
      <Section title={t('friends.myFriends')} />
    </>
  );
}
