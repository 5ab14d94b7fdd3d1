import type { ReactNode } from 'react';
import { type Friend, useAddFriend, useFriends, useRemoveFriend } from '@data/queries/friends';
import {
  AnswerButtons,
  IconButton,
  ListGroup,
  PlayerRow,
  Section,
  ShowMoreButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function FriendRequestRow({ player, status }: Friend): ReactNode {
  const addFriend = useAddFriend(player.id);
  const removeFriend = useRemoveFriend(player.id);
  const name = player.displayName;

  if (status === 'requestSent') {
    return (
      <PlayerRow
        player={player}
        subtitle={t('friends.requestSent')}
        controls={
          <IconButton
            icon="close"
            label={t('friends.withdrawNamed', { name })}
            onPress={removeFriend.mutate}
            isPlain
          />
        }
      />
    );
  }
  return (
    <PlayerRow
      player={player}
      subtitle={t('friends.requestReceived')}
      controls={
        <AnswerButtons
          subject={name}
          isBusy={addFriend.isPending}
          onAccept={addFriend.mutate}
          onDecline={removeFriend.mutate}
        />
      }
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
