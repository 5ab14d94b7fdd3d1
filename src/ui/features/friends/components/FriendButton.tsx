import type { ReactNode } from 'react';
import { useAddFriend, useRelationship, useRemoveFriend } from '@data/queries/friends';
import { Button, ConfirmSheet } from '@ui/shared/components';
import { useDisclosure } from '@ui/shared/hooks/useDisclosure';
import { t } from '@ui/shared/i18n';

/** Adds, accepts, withdraws or removes, according to the relationship. It shares the width of a Row. */
export function FriendButton({
  player,
}: {
  player: { id: string; displayName: string };
}): ReactNode {
  const status = useRelationship(player.id).data?.status ?? 'none';
  const addFriend = useAddFriend(player.id);
  const removeFriend = useRemoveFriend(player.id);
  const confirmSheet = useDisclosure();

  if (status === 'blocked') {
    return null;
  }
  if (status === 'none' || status === 'requestReceived') {
    return (
      <Button
        label={t(status === 'none' ? 'friends.add' : 'common.accept')}
        icon="account-plus-outline"
        variant="secondary"
        isSmall
        flex
        isBusy={addFriend.isPending}
        onPress={addFriend.mutate}
      />
    );
  }
  const isFriend = status === 'friends';
  const action = isFriend ? 'remove' : 'withdraw';
  const name = player.displayName;
  return (
    <>
      <Button
        label={t(isFriend ? 'friends.title' : 'friends.requested')}
        icon={isFriend ? 'account-check-outline' : 'clock-outline'}
        variant="secondary"
        isSmall
        flex
        isBusy={removeFriend.isPending}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        isOpen={confirmSheet.isOpen}
        onClose={confirmSheet.close}
        title={t(`friends.${action}Title`, { name })}
        message={t(`friends.${action}Message`, { name })}
        confirmLabel={t(`friends.${action}`)}
        onConfirm={removeFriend.mutate}
      />
    </>
  );
}
