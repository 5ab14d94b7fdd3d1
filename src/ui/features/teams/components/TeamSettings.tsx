import type { ReactNode } from 'react';
import { type Team, useTeam } from '@data/queries/teams';
import { useEndMembership, useRegenerateInviteCode } from '@data/queries/teamSettings';
import { PendingMembers } from '@ui/features/invites';
import {
  ConfirmRow,
  IconNote,
  ListGroup,
  ListRow,
  QueryView,
  ScrollContent,
  Section,
  showErrorToast,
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

function MembershipSettings({ team }: { team: Team }): ReactNode {
  const { id: teamId, name } = team;
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const endMembership = useEndMembership(teamId);

  // A change event can unmount this component first, and `mutate` would then skip its callbacks.
  const confirmAction = (action: 'leave' | 'close'): Promise<void> =>
    endMembership.mutateAsync(action).then(() => {
      showToast(t(action === 'leave' ? 'teams.settings.left' : 'teams.settings.closed'));
      goBack();
    }, showErrorToast);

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
        onConfirm={() => confirmAction('leave')}
      />
      {team.myRole === 'manager' && (
        <ConfirmRow
          icon="shield-remove-outline"
          label={t('teams.settings.close')}
          title={t('teams.settings.closeTitle', { name })}
          message={t('teams.settings.closeMessage')}
          onConfirm={() => confirmAction('close')}
        />
      )}
    </ListGroup>
  );
}

export function TeamSettings({ teamId }: { teamId: string }): ReactNode {
  const teamQuery = useTeam(teamId);
  return (
    <QueryView query={teamQuery} skeleton={<SkeletonDetail />}>
      {team => (
        <ScrollContent isRefreshable>
          {team.myRole === 'manager' && <ManagerSettings team={team} />}
          <MembershipSettings team={team} />
          {team.myRole !== 'manager' && (
            <IconNote icon="lock-outline" message={t('teams.settings.managerOnly')} />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
