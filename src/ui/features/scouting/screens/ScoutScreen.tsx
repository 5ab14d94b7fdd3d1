import type { ReactNode } from 'react';
import { usePlayerSearch } from '@data/queries/playerSearch';
import {
  Badge,
  Button,
  ChipRow,
  EmptyState,
  formatSearchResultDetails,
  Header,
  PagedList,
  PlayerRow,
  RatingBadge,
  Screen,
  SearchField,
  Toolbar,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { ScoutFilterChips } from '../components/ScoutFilterChips';
import { useScoutFilters } from '../hooks/useScoutFilters';

export function ScoutScreen({ navigation }: ScreenProps<'Scout'>): ReactNode {
  const filters = useScoutFilters();
  const playersQuery = usePlayerSearch(filters.request);
  return (
    <Screen
      header={<Header title={t('scouting.title')} subtitle={t('scouting.subtitle')} />}
      footer={
        <Button
          label={t('scouting.dreamTeams')}
          icon="star-circle-outline"
          onPress={() => navigation.navigate('DreamTeams')}
        />
      }
    >
      <Toolbar>
        <SearchField
          label={t('scouting.searchByName')}
          value={filters.nameText}
          onChangeText={filters.setNameText}
        />
        <ChipRow>
          <ScoutFilterChips filters={filters} />
        </ChipRow>
      </Toolbar>
      <PagedList
        query={playersQuery}
        getKey={player => player.id}
        renderItem={player => (
          <PlayerRow
            player={player}
            subtitle={formatSearchResultDetails(player)}
            trailing={
              player.ratingAvg === null ? (
                <Badge label={t('scouting.unrated')} tone="neutral" />
              ) : (
                <RatingBadge rating={player.ratingAvg} />
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon="binoculars"
            title={t('scouting.noPlayersTitle')}
            message={t('scouting.noPlayersMessage')}
            secondaryAction={{ label: t('scouting.clearFilters'), onPress: filters.clearFilters }}
          />
        }
      />
    </Screen>
  );
}
