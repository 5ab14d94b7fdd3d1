import type { ReactNode } from 'react';
import { useCurrentUserId } from '@data/auth/session';
import { type Team, useTeam } from '@data/queries/teams';
import { useCloseTeam, useRegenerateInviteCode, useRemoveMember } from '@data/queries/teamSettings';
import { PendingMembers } from '@ui/features/invites';
import {
  ConfirmRow,
  ListGroup,
  ListRow,
  QueryView,
  ScrollContent,
  Section,
  showToast,
  SkeletonDetail,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation, useGoBack } from '@ui/shared/navigation/useAppNavigation';
import { InviteCodeCard } from './InviteCodeCard';

function ManagerSettings({ team }: { team: Team }): ReactNode {
  const navigation = useAppNavigation();
  const regenerateCode = useRegenerateInviteCode(team.id);
  const { id: teamId, inviteCode, inviteCodeExpiresAt } = team;
  return (
    <>
      {inviteCode && inviteCodeExpiresAt ? (
        <InviteCodeCard team={team} code={inviteCode} expiresAt={inviteCodeExpiresAt} />
      ) : null}
      <PendingMembers teamId={teamId} />
      <Section title={t('teams.settings.manage')} isMinor>
        <ListGroup>
          <ListRow
            icon="account-search-outline"
            title={t('teams.settings.inviteBySearch')}
            onPress={() => navigation.navigate('InvitePlayers', { teamId })}
          />
          <ConfirmRow
            icon="refresh"
            label={t('teams.inviteCode.regenerate')}
            title={t('teams.inviteCode.regenerateTitle')}
            message={t('teams.inviteCode.regenerateMessage')}
            isDestructive={false}
            onConfirm={regenerateCode.mutate}
          />
          <ListRow
            icon="account-cog-outline"
            title={t('teams.settings.roles')}
            onPress={() => navigation.setParams({ tab: 'members' })}
          />
          <ListRow
            icon="pencil-outline"
            title={t('teams.settings.edit')}
            onPress={() => navigation.navigate('EditTeam', { teamId })}
          />
        </ListGroup>
      </Section>
    </>
  );
}

type MembershipSettingsProps = { team: Team; onLeave(): void; onCloseTeam(): void };

function MembershipSettings({ team, onLeave, onCloseTeam }: MembershipSettingsProps): ReactNode {
  const navigation = useAppNavigation();
  const { id: teamId, name } = team;
  return (
    <ListGroup>
      <ListRow
        icon="shield-outline"
        title={t('teams.settings.publicPage')}
        onPress={() => navigation.navigate('TeamProfile', { teamId })}
      />
      <ListRow
        icon="flag-outline"
        title={t('safety.report.titles.team')}
        onPress={() => navigation.navigate('Report', { targetType: 'team', targetId: teamId })}
      />
      <ConfirmRow
        icon="exit-run"
        label={t('teams.settings.leave')}
        title={t('teams.settings.leaveTitle', { name })}
        message={t('teams.settings.leaveMessage')}
        onConfirm={onLeave}
      />
      {team.myRole === 'manager' && (
        <ConfirmRow
          icon="shield-remove-outline"
          label={t('teams.settings.close')}
          title={t('teams.settings.closeTitle', { name })}
          message={t('teams.settings.closeMessage')}
          onConfirm={onCloseTeam}
        />
      )}
    </ListGroup>
  );
}

export function TeamSettings({ teamId }: { teamId: string }): ReactNode {
  const goBack = useGoBack();
  const userId = useCurrentUserId() ?? '';
  const teamQuery = useTeam(teamId);
  const closeTeam = useCloseTeam(teamId);
  const removeMember = useRemoveMember(teamId);

  const exitScreen = (toastText: string): void => {
    showToast(toastText);
    goBack();
  };

  return (
    <QueryView
      query={teamQuery}
      skeleton={<SkeletonDetail />}
      unavailableMessage={t('teams.notMember')}
    >
      {team => (
        <ScrollContent onRefresh={teamQuery.refetch}>
          {team.myRole === 'manager' && <ManagerSettings team={team} />}
          <MembershipSettings
            team={team}
            onCloseTeam={() =>
              closeTeam.mutate(undefined, {
                onSuccess: () => exitScreen(t('teams.settings.closed')),
              })
            }
            onLeave={() =>
              removeMember.mutate(userId, { onSuccess: () => exitScreen(t('teams.settings.left')) })
            }
          />
        </ScrollContent>
      )}
    </QueryView>
  );
}
