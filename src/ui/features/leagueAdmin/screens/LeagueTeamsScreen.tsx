import type { ReactNode } from 'react';
import type { LeagueEntry } from '@data/queries/leagueEntries';
import { type League, useLeague } from '@data/queries/leagues';
import { useTopicSubscription } from '@data/realtime/useTopicSubscription';
import { PendingEntryRow } from '@ui/features/leagues';
import {
  Button,
  Crest,
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
  Section,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { LeagueTeamMenu } from '../components/LeagueTeamMenu';

const STATUSES: LeagueEntry['status'][] = ['pending', 'accepted', 'withdrawn'];

function EntrySection({
  league,
  status,
}: {
  league: League;
  status: LeagueEntry['status'];
}): ReactNode {
  const navigation = useAppNavigation();
  const entries = league.entries.filter(entry => entry.status === status);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t(`leagueAdmin.teams.${status}`)} isMinor>
      <ListGroup>
        {entries.map(entry =>
          status === 'pending' ? (
            <PendingEntryRow key={entry.teamId} entry={entry} isAdmin={league.isAdmin} />
          ) : (
            <ListRow
              key={entry.teamId}
              title={entry.team.name}
              subtitle={
                entry.claimCode && t('leagueAdmin.teams.claimCode', { code: entry.claimCode })
              }
              leading={<Crest team={entry.team} size="sm" />}
              controls={league.isAdmin && <LeagueTeamMenu league={league} entry={entry} />}
              onPress={() => navigation.navigate('TeamProfile', { teamId: entry.teamId })}
            />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

export function LeagueTeamsScreen({ navigation, route }: ScreenProps<'LeagueTeams'>): ReactNode {
  const { leagueId } = route.params;
  const leagueQuery = useLeague(leagueId);
  useTopicSubscription('league', leagueId);
  return (
    <Screen
      header={<Header title={t('leagueAdmin.teams.title')} subtitle={leagueQuery.data?.name} />}
      footer={
        leagueQuery.data?.isAdmin && (
          <Button
            label={t('leagueAdmin.addTeams.title')}
            onPress={() => navigation.navigate('AddLeagueTeams', { leagueId })}
          />
        )
      }
    >
      <QueryView query={leagueQuery}>
        {league => (
          <ScrollContent isRefreshable>
            {league.entries.length === 0 && (
              <EmptyState
                icon="shield-plus"
                title={t('leagueAdmin.teams.emptyTitle')}
                message={t('leagueAdmin.teams.emptyMessage')}
              />
            )}
            {STATUSES.map(status => (
              <EntrySection key={status} league={league} status={status} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
