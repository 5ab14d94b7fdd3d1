import type { ReactNode } from 'react';
import { useTeam, useTeamMembers } from '@data/queries/teams';
import { Header, PlayerSearch, Screen } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { InviteControl, InviteOutcomeBadge } from '../components/InviteControl';

export function InvitePlayersScreen({ route }: ScreenProps<'InvitePlayers'>): ReactNode {
  const { teamId } = route.params;
  const team = useTeam(teamId).data;
  const memberIds = useTeamMembers(teamId).data?.map(member => member.id) ?? [];
  return (
    <Screen header={<Header title={t('invites.invitePlayers')} subtitle={team?.name} />}>
      <PlayerSearch
        getRowProps={({ id, displayName: name }) => ({
          controls: memberIds.includes(id) ? (
            <InviteOutcomeBadge outcome="alreadyMember" />
          ) : (
            <InviteControl
              key={id}
              teamId={teamId}
              userId={id}
              accessibilityLabel={t('invites.inviteNamed', { name })}
            />
          ),
        })}
      />
    </Screen>
  );
}
