import { type ReactNode, useState } from 'react';
import { type TeamMember, useTeamMembers } from '@data/queries/teams';
import { joinDetails } from '@domain/names';
import { PendingMembers } from '@ui/features/invites';
import {
  Button,
  EmptyState,
  IconButton,
  PagedList,
  PlayerRow,
  Section,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { MemberMenu } from './MemberMenu';

export function TeamMembers({
  teamId,
  isManager,
}: {
  teamId: string;
  isManager: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  const membersQuery = useTeamMembers(teamId);
  const [selectedMember, setSelectedMember] = useState<TeamMember | null>(null);
  return (
    <>
      <PagedList
        query={membersQuery}
        header={
          isManager && (
            <>
              <Button
                label={t('invites.invitePlayers')}
                icon="account-plus-outline"
                variant="secondary"
                onPress={() => navigation.navigate('InvitePlayers', { teamId })}
              />
              <PendingMembers teamId={teamId} />
              <Section title={t('teams.members.title')} isMinor />
            </>
          )
        }
        getKey={member => member.id}
        renderItem={member => (
          <PlayerRow
            player={member}
            subtitle={joinDetails(
              member.role === 'manager' && t('teams.manager'),
              member.position && t(`common.positions.${member.position}`),
            )}
            controls={
              isManager && (
                <IconButton
                  icon="dots-horizontal"
                  label={t('teams.members.manage', { name: member.displayName })}
                  onPress={() => setSelectedMember(member)}
                  isPlain
                />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-group"
            title={t('teams.members.emptyTitle')}
            message={t('teams.members.emptyMessage')}
          />
        }
      />
      <MemberMenu teamId={teamId} member={selectedMember} onClose={() => setSelectedMember(null)} />
    </>
  );
}
