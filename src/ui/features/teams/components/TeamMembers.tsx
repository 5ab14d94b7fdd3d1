import type { ReactNode } from 'react';
import { useTeamMembers } from '@data/queries/teams';
import { Badge, EmptyState, PagedList, PlayerRow } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';

export function TeamMembers({ teamId }: { teamId: string }): ReactNode {
  const membersQuery = useTeamMembers(teamId);
  return (
    <PagedList
      query={membersQuery}
      getKey={member => member.id}
      renderItem={member => (
        <PlayerRow
          player={member}
          trailing={member.role === 'manager' ? <Badge label={t('teams.manager')} /> : undefined}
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
  );
}
