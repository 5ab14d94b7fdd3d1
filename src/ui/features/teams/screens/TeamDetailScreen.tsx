import type { ReactNode } from 'react';
import { isAccessError } from '@data/api/errors';
import { useTeam } from '@data/queries/teams';
import { ConversationView, MessageComposer, MuteButton } from '@ui/features/chat';
import { TeamSchedule } from '@ui/features/events';
import { Crest, Header, IconButton, QueryView, Screen, TopTabs } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { TeamTab } from '@ui/shared/navigation/params/teams';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { TeamMembers } from '../components/TeamMembers';
import { TeamSettings } from '../components/TeamSettings';
import { formatTeamDetails } from '../formatTeamDetails';

const TABS: TeamTab[] = ['schedule', 'members', 'chat', 'settings'];
const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`teams.tabs.${value}`) }));

export function TeamDetailScreen({ navigation, route }: ScreenProps<'TeamDetail'>): ReactNode {
  const { teamId, tab = 'schedule' } = route.params;
  const teamQuery = useTeam(teamId);
  const team = teamQuery.data;
  const isManager = team?.myRole === 'manager';

  if (isAccessError(teamQuery.error)) {
    return (
      <Screen header={<Header title={t('teams.detailTitle')} />}>
        <QueryView query={teamQuery} unavailableMessage={t('teams.notMember')}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <Header
          title={team?.name ?? t('teams.detailTitle')}
          subtitle={team && formatTeamDetails(team)}
          leading={team && <Crest team={team} />}
          actions={
            tab === 'chat' ? (
              <MuteButton conversationId={teamId} />
            ) : (
              isManager &&
              tab === 'schedule' && (
                <IconButton
                  icon="plus"
                  label={t('teams.newEvent')}
                  onPress={() => navigation.navigate('CreateEvent', { teamId })}
                />
              )
            )
          }
        />
      }
      footer={tab === 'chat' && <MessageComposer conversationId={teamId} />}
    >
      <TopTabs
        options={TAB_OPTIONS}
        value={tab}
        onChange={selectedTab => navigation.setParams({ tab: selectedTab })}
      />
      {tab === 'schedule' && <TeamSchedule teamId={teamId} isManager={isManager} />}
      {tab === 'members' && <TeamMembers teamId={teamId} isManager={isManager} />}
      {tab === 'chat' && <ConversationView conversationId={teamId} />}
      {tab === 'settings' && <TeamSettings teamId={teamId} />}
    </Screen>
  );
}
