import type { ReactNode } from 'react';
import {
  type PendingMember,
  useAcceptJoinRequest,
  usePendingMembers,
  useRemovePendingMember,
} from '@data/queries/invites';
import { ListGroup, RequestRow, Section, ShowMoreButton } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function PendingMemberRow({
  teamId,
  player,
  isJoinRequest,
}: PendingMember & { teamId: string }): ReactNode {
  const acceptRequest = useAcceptJoinRequest(teamId, player.id);
  const removePendingMember = useRemovePendingMember(teamId, player.id);
  return (
    <RequestRow
      player={player}
      isIncoming={isJoinRequest}
      subtitle={t(isJoinRequest ? 'invites.wantsToJoin' : 'invites.awaitingReply')}
      withdrawLabel={t('invites.withdrawInvite', { name: player.displayName })}
      isBusy={acceptRequest.isPending}
      onAccept={acceptRequest.mutate}
      onRemove={removePendingMember.mutate}
    />
  );
}

export function PendingMembers({ teamId }: { teamId: string }): ReactNode {
  const pendingQuery = usePendingMembers(teamId);
  if (!pendingQuery.data?.length) {
    return null;
  }
  return (
    <Section title={t('invites.pending')} isMinor>
      <ListGroup>
        {pendingQuery.data.map(member => (
          <PendingMemberRow key={member.player.id} teamId={teamId} {...member} />
        ))}
      </ListGroup>
      <ShowMoreButton query={pendingQuery} />
    </Section>
  );
}
