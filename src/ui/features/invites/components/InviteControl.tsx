import type { ReactNode } from 'react';
import { type InviteResult, useInvitePlayers } from '@data/queries/invites';
import { Badge, Button } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { Tone } from '@ui/shared/theme';

const OUTCOME_TONES: Record<InviteResult['outcome'], Tone> = {
  invited: 'accent',
  joined: 'accent',
  alreadyMember: 'neutral',
  alreadyInvited: 'neutral',
  unavailable: 'danger',
};

export function InviteOutcomeBadge({ outcome }: Pick<InviteResult, 'outcome'>): ReactNode {
  return <Badge label={t(`invites.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />;
}

type InviteControlProps = { teamId: string; userId: string; accessibilityLabel: string };

/** An Invite button that turns into the invite's outcome. */
export function InviteControl({
  teamId,
  userId,
  accessibilityLabel,
}: InviteControlProps): ReactNode {
  const invitePlayers = useInvitePlayers();
  const outcome = invitePlayers.data?.[0]?.outcome;
  if (outcome) {
    return <InviteOutcomeBadge outcome={outcome} />;
  }
  return (
    <Button
      label={t('invites.invite')}
      accessibilityLabel={accessibilityLabel}
      isSmall
      isBusy={invitePlayers.isPending}
      onPress={() => invitePlayers.mutate({ teamId, userIds: [userId] })}
    />
  );
}
