import type { ReactNode } from 'react';
import { useMyTeams } from '@data/queries/teams';
import { joinDetails } from '@domain/names';
import { MyInvites, RecruitingTeams } from '@ui/features/invites';
import {
  type Action,
  Chip,
  Crest,
  EmptyState,
  ListRow,
  MenuButton,
  PagedList,
  Screen,
  Section,
  TabHeader,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { formatTeamDetails } from '../formatTeamDetails';

export function TeamsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const teamsQuery = useMyTeams();
  const joinAction: Action = {
    label: t('teams.join'),
    icon: 'ticket-confirmation-outline',
    onPress: () => navigation.navigate('JoinTeam'),
  };
  const createAction: Action = {
    label: t('teams.create'),
    icon: 'shield-plus-outline',
    onPress: () => navigation.navigate('CreateTeam'),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('teams.title')}
          actions={
            <>
              <Chip
                label={t('teams.scout')}
                icon="binoculars"
                onPress={() => navigation.navigate('Scout')}
              />
              <MenuButton
                icon="plus"
                label={t('teams.addTeam')}
                title={t('teams.addTeam')}
                actions={[joinAction, createAction]}
              />
            </>
          }
        />
      }
    >
      <PagedList
        query={teamsQuery}
        header={
          <>
            <MyInvites />
            {Boolean(teamsQuery.data?.length) && <Section title={t('teams.mine')} />}
          </>
        }
        footer={<RecruitingTeams />}
        getKey={team => team.id}
        renderItem={team => (
          <ListRow
            title={team.name}
            subtitle={joinDetails(
              team.myRole === 'manager' && t('teams.manager'),
              formatTeamDetails(team),
            )}
            leading={<Crest team={team} />}
            onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
          />
        )}
        empty={
          <EmptyState
            icon="shield-account"
            title={t('teams.emptyTitle')}
            message={t('teams.emptyMessage')}
            action={joinAction}
            secondaryAction={createAction}
          />
        }
      />
    </Screen>
  );
}
