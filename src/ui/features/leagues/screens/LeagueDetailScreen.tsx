import type { ReactNode } from 'react';
import { useLeagueFixtures } from '@data/queries/fixtures';
import { type League, useLeague } from '@data/queries/leagues';
import { useStandings } from '@data/queries/standings';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { ConversationView, MessageComposer, MuteButton } from '@ui/features/chat';
import {
  Banner,
  Column,
  Header,
  QueryView,
  Screen,
  SkeletonBlock,
  Toolbar,
  TopTabs,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { LeagueTab } from '@ui/shared/navigation/params/leagues';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { sizes } from '@ui/shared/theme';
import { CalendarTab } from '../components/CalendarTab';
import { LeagueMenu } from '../components/LeagueMenu';
import { CalendarSkeleton, FixturesSkeleton, TableSkeleton } from '../components/LeagueSkeletons';
import { ResultsTab } from '../components/ResultsTab';
import { TableTab } from '../components/TableTab';
import { formatLeagueDetails } from '../formatters';

const TABS: LeagueTab[] = ['calendar', 'table', 'results', 'messages'];
const TAB_OPTIONS = TABS.map(value => ({ value, label: t(`leagues.tabs.${value}`) }));

function getPendingEntryMessage(league: League): string | undefined {
  const pendingEntries = league.entries.filter(entry => entry.status === 'pending');
  const requestCount = pendingEntries.filter(entry => entry.isRequestedByTeam).length;
  if (league.isAdmin && requestCount > 0) {
    return t('leagues.list.requestCount', { count: requestCount });
  }
  const ownEntry = pendingEntries.find(entry => entry.myRole === 'manager');
  return (
    ownEntry &&
    t(`leagues.entry.${ownEntry.isRequestedByTeam ? 'request' : 'invite'}.notice`, {
      team: ownEntry.team.name,
    })
  );
}

function LeagueNotice({ league }: { league: League }): ReactNode {
  const navigation = useAppNavigation();
  const message = getPendingEntryMessage(league);
  if (league.isClosed) {
    return (
      <Toolbar>
        <Banner icon="lock-outline" tone="neutral" message={t('leagues.closed')} />
      </Toolbar>
    );
  }
  return message ? (
    <Toolbar>
      <Banner
        icon="shield-plus-outline"
        tone="accent"
        message={message}
        action={{
          label: t('leagues.entry.view'),
          onPress: () => navigation.navigate('LeagueTeams', { leagueId: league.id }),
        }}
      />
    </Toolbar>
  ) : null;
}

function TabSkeleton({ tab }: { tab: LeagueTab }): ReactNode {
  if (tab === 'calendar') {
    return <CalendarSkeleton />;
  }
  return (
    <Column gap="md">
      <SkeletonBlock height={sizes.touchTarget} />
      {tab === 'table' ? <TableSkeleton /> : <FixturesSkeleton />}
    </Column>
  );
}

export function LeagueDetailScreen({ navigation, route }: ScreenProps<'LeagueDetail'>): ReactNode {
  const { leagueId, tab = 'calendar' } = route.params;
  const leagueQuery = useLeague(leagueId);
  const league = leagueQuery.data;
  // The tab's request starts alongside the league's, instead of after it.
  useLeagueFixtures(leagueId, { isEnabled: !league && (tab === 'calendar' || tab === 'results') });
  useStandings(leagueId, 'overall', { isEnabled: !league && tab === 'table' });
  useTopicSubscription('league', leagueId);
  const selectTab = (selectedTab: LeagueTab): void => navigation.setParams({ tab: selectedTab });

  return (
    <Screen
      header={
        <Header
          title={league?.name ?? t('leagues.league')}
          subtitle={league && formatLeagueDetails(league)}
          actions={
            tab === 'messages' ? (
              <MuteButton conversationId={leagueId} />
            ) : (
              league && <LeagueMenu league={league} />
            )
          }
        />
      }
      footer={tab === 'messages' && <MessageComposer conversationId={leagueId} />}
    >
      <TopTabs options={TAB_OPTIONS} value={tab} onChange={selectTab} />
      {tab === 'messages' && <ConversationView conversationId={leagueId} />}
      {tab !== 'messages' && !league && (
        <QueryView query={leagueQuery} skeleton={<TabSkeleton tab={tab} />}>
          {() => null}
        </QueryView>
      )}
      {/* Once the league has loaded, each tab shows the states of its own query. */}
      {tab !== 'messages' && league && (
        <>
          <LeagueNotice league={league} />
          {tab === 'calendar' && <CalendarTab league={league} />}
          {tab === 'table' && <TableTab league={league} />}
          {tab === 'results' && (
            <ResultsTab league={league} onOpenCalendar={() => selectTab('calendar')} />
          )}
        </>
      )}
    </Screen>
  );
}
