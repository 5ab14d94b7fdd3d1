import type { ReactNode } from 'react';
import { type Invite, useAcceptInvite, useCancelPendingMembership } from '@data/queries/invites';
import { getFirstName } from '@domain/names';
import {
  AnswerButtons,
  Crest,
  ListGroup,
  ListRow,
  showErrorToast,
  showToast,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function InviteCard({ invite: { team, inviterName } }: { invite: Invite }): ReactNode {
  const navigation = useAppNavigation();
  const acceptInvite = useAcceptInvite();
  const declineInvite = useCancelPendingMembership();
  // The card unmounts on success, and `mutate` would then skip its callbacks.
  const joinTeam = (): Promise<void> =>
    acceptInvite
      .mutateAsync(team.id)
      .then(() => showToast(t('teams.joinForm.success', { team: team.name })), showErrorToast);

  return (
    <ListGroup>
      <ListRow
        title={team.name}
        subtitle={t('invites.invitedBy', { name: getFirstName(inviterName) })}
        leading={<Crest team={team} />}
        onPress={() => navigation.navigate('TeamProfile', { teamId: team.id })}
        controls={
          <AnswerButtons
            subject={team.name}
            acceptLabel={t('invites.join')}
            isBusy={acceptInvite.isPending}
            onAccept={joinTeam}
            onDecline={() => declineInvite.mutate(team.id)}
          />
        }
      />
    </ListGroup>
  );
}
