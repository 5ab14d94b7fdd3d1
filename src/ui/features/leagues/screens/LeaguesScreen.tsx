import type { ReactNode } from 'react';
import { type LeagueSearchResult, useLeagueSearch, useMyLeagues } from '@data/queries/leagues';
import { useMe } from '@data/queries/me';
import {
  type Action,
  Chip,
  EmptyState,
  type EmptyStateProps,
  ListGroup,
  ListRow,
  MenuButton,
  PagedList,
  QueryView,
  Screen,
  ScrollContent,
  SearchField,
  Section,
  ShowMoreButton,
  SkeletonDetail,
  TabHeader,
  Toolbar,
} from '@ui/shared/components';
import { useSearchText } from '@ui/shared/hooks/useSearchText';
import { t } from '@ui/shared/i18n';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { MyLeagueCard } from '../components/MyLeagueCard';
import { formatLeagueSummary } from '../formatters';

function LeagueRow({ league }: { league: LeagueSearchResult }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="trophy-outline"
      title={league.name}
      subtitle={formatLeagueSummary(league)}
      onPress={() => navigation.navigate('LeagueDetail', { leagueId: league.id })}
    />
  );
}

function LeagueSearchResults({ query }: { query: string }): ReactNode {
  const leaguesQuery = useLeagueSearch(query, useMe().data?.city?.id);
  return (
    <PagedList
      query={leaguesQuery}
      getKey={league => league.id}
      renderItem={league => <LeagueRow league={league} />}
      empty={
        <EmptyState
          icon="magnify"
          title={t('leagues.list.noMatchTitle')}
          message={t('leagues.list.noMatchMessage')}
        />
      }
    />
  );
}

function LeagueOverview(
  emptyActions: Pick<EmptyStateProps, 'action' | 'secondaryAction'>,
): ReactNode {
  const city = useMe().data?.city;
  const myLeaguesQuery = useMyLeagues();
  const cityLeaguesQuery = useLeagueSearch('', city?.id);
  const myLeagues = myLeaguesQuery.data ?? [];
  const cityLeagues = cityLeaguesQuery.data ?? [];
  // For a user without leagues, the city's list is the screen's whole content.
  const primaryQuery = myLeaguesQuery.data?.length === 0 ? cityLeaguesQuery : myLeaguesQuery;

  return (
    <QueryView<LeagueSearchResult[]> query={primaryQuery} skeleton={<SkeletonDetail />}>
      {primaryLeagues => (
        <ScrollContent isRefreshable>
          {primaryLeagues.length === 0 && (
            <EmptyState
              icon="trophy"
              title={t('leagues.list.emptyTitle')}
              message={t('leagues.list.emptyMessage')}
              {...emptyActions}
            />
          )}
          {myLeagues.length > 0 && (
            <Section title={t('leagues.list.mine')}>
              {myLeagues.map(league => (
                <MyLeagueCard key={league.id} league={league} />
              ))}
              <ShowMoreButton query={myLeaguesQuery} />
            </Section>
          )}
          {cityLeagues.length > 0 && (
            <Section
              title={t(myLeagues.length > 0 ? 'leagues.list.moreInCity' : 'leagues.list.inCity', {
                city: city?.name ?? '',
              })}
            >
              <ListGroup>
                {cityLeagues.map(league => (
                  <LeagueRow key={league.id} league={league} />
                ))}
              </ListGroup>
              <ShowMoreButton query={cityLeaguesQuery} />
            </Section>
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function LeaguesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const search = useSearchText();
  const createAction: Action = {
    label: t('leagues.create'),
    icon: 'trophy-outline',
    onPress: () => navigation.navigate('CreateLeague'),
  };
  const claimAction: Action = {
    label: t('leagues.claimTeam'),
    icon: 'shield-key-outline',
    onPress: () => navigation.navigate('ClaimTeam'),
  };

  return (
    <Screen
      header={
        <TabHeader
          title={t('leagues.title')}
          actions={
            <>
              <Chip
                label={t('leagues.rankings')}
                icon="podium"
                onPress={() => navigation.navigate('Rankings')}
              />
              <MenuButton
                icon="plus"
                label={t('leagues.add')}
                title={t('leagues.add')}
                actions={[createAction, claimAction]}
              />
            </>
          }
        />
      }
    >
      <Toolbar>
        <SearchField
          label={t('leagues.list.search')}
          value={search.text}
          onChangeText={search.setText}
        />
      </Toolbar>
      {search.query === '' ? (
        <LeagueOverview action={createAction} secondaryAction={claimAction} />
      ) : (
        <LeagueSearchResults query={search.query} />
      )}
    </Screen>
  );
}
