import type { ReactNode } from 'react';
import {
  type PendingMember,
  useAcceptJoinRequest,
  usePendingMembers,
  useRemovePendingMember,
} from '@data/queries/invites';
import {
  AnswerButtons,
  IconButton,
  ListGroup,
  PlayerRow,
  Section,
  ShowMoreButton,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

function PendingMemberRow({
  teamId,
  player,
  isJoinRequest,
}: PendingMember & { teamId: string }): ReactNode {
  const acceptRequest = useAcceptJoinRequest(teamId, player.id);
  const removePendingMember = useRemovePendingMember(teamId, player.id);
  const name = player.displayName;

  if (isJoinRequest) {
    return (
      <PlayerRow
        player={player}
        subtitle={t('invites.wantsToJoin')}
        controls={
          <AnswerButtons
            subject={name}
            isBusy={acceptRequest.isPending}
            onAccept={acceptRequest.mutate}
            onDecline={removePendingMember.mutate}
          />
        }
      />
    );
  }
  return (
    <PlayerRow
      player={player}
      subtitle={t('invites.awaitingReply')}
      controls={
        <IconButton
          icon="close"
          label={t('invites.withdrawInvite', { name })}
          onPress={removePendingMember.mutate}
          isPlain
        />
      }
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
