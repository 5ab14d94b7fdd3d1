import type { ReactNode } from 'react';
import type { PlayerSummary } from '@data/api/types';
import { usePendingMembers } from '@data/queries/invites';
import { useTeam, useTeamMembers } from '@data/queries/teams';
import { Header, PlayerSearch, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { InviteControl, InviteOutcomeBadge } from '../components/InviteControl';

export function InvitePlayersScreen({ route }: ScreenProps<'InvitePlayers'>): ReactNode {
  const { teamId } = route.params;
  const team = useTeam(teamId).data;
  const members = useTeamMembers(teamId).data ?? [];
  const pendingMembers = usePendingMembers(teamId).data ?? [];

  const renderControl = ({ id, displayName: name }: PlayerSummary): ReactNode => {
    if (members.some(member => member.id === id)) {
      return <InviteOutcomeBadge outcome="alreadyMember" />;
    }
    if (pendingMembers.some(({ player, isJoinRequest }) => player.id === id && !isJoinRequest)) {
      return <InviteOutcomeBadge outcome="invited" />;
    }
    return (
      <InviteControl
        key={id}
        teamId={teamId}
        userId={id}
        accessibilityLabel={t('invites.inviteNamed', { name })}
      />
    );
  };

  return (
    <Screen header={<Header title={t('invites.invitePlayers')} subtitle={team?.name} />}>
      <PlayerSearch getRowProps={player => ({ controls: renderControl(player) })} />
    </Screen>
  );
}
