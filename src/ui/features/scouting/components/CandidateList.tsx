import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type PlayerFilters,
  type PlayerSearchResult,
  usePlayerSearch,
} from '@data/queries/playerSearch';
import { type Lineup, listUnassignedPlayers } from '@domain/lineup';
import { getLastName, joinDetails } from '@domain/names';
import {
  Avatar,
  Banner,
  Card,
  formatSearchResultDetails,
  Pressable,
  RatingBadge,
  Row,
  SectionPlaceholder,
  SkeletonBlock,
  Text,
  VirtualList,
} from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { gutter, spacing } from '@ui/shared/theme';
import { scoutingSizes } from '@ui/shared/theme/features/scouting';
import type { BoardDrag } from '../hooks/useBoardDrag';
import { DraggablePlayer } from './DraggablePlayer';

type CandidateListProps = {
  drag: BoardDrag;
  filters: PlayerFilters;
  lineup: Lineup<PlayerSearchResult>;
  onSelect(player: PlayerSearchResult): void;
};

function CandidateCard({
  player,
  onPress,
}: {
  player: PlayerSearchResult;
  onPress(): void;
}): ReactNode {
  return (
    <Pressable
      role="button"
      label={t('scouting.board.addPlayer', { name: player.displayName })}
      accessibilityHint={joinDetails(
        formatSearchResultDetails(player),
        player.ratingAvg !== null && t('common.rating', { value: player.ratingAvg.toFixed(1) }),
      )}
      onPress={onPress}
    >
      <Card padding="xs" gap="xxs" style={styles.card}>
        <Avatar player={player} />
        <Text variant="badge" isCompact style={styles.name}>
          {getLastName(player.displayName)}
        </Text>
        <Row gap="xs">
          <Text variant="small" color="secondaryText" isCompact>
            {player.position && t(`rankings.shortPositions.${player.position}`)}
          </Text>
          {player.ratingAvg !== null && <RatingBadge rating={player.ratingAvg} isSmall />}
        </Row>
      </Card>
    </Pressable>
  );
}

export function CandidateList({ drag, filters, lineup, onSelect }: CandidateListProps): ReactNode {
  const query = usePlayerSearch(filters);
  const candidates = listUnassignedPlayers(lineup, query.data ?? []);

  if (candidates.length === 0) {
    return (
      <View style={[styles.placeholder, styles.padded]}>
        {query.isSuccess ? (
          <Banner icon="binoculars" tone="neutral" message={t('scouting.board.noneToFill')} />
        ) : (
          <SectionPlaceholder
            query={query}
            skeleton={<SkeletonBlock height={scoutingSizes.candidateHeight} />}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.list}>
      <VirtualList
        horizontal
        data={candidates}
        keyExtractor={player => player.id}
        renderItem={({ item: player }) => (
          <DraggablePlayer drag={drag} player={player} isInList>
            <CandidateCard player={player} onPress={() => onSelect(player)} />
          </DraggablePlayer>
        )}
        onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.padded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { height: scoutingSizes.candidateHeight, marginBottom: spacing.sm },
  placeholder: { minHeight: scoutingSizes.candidateHeight, marginBottom: spacing.sm },
  padded: { paddingHorizontal: gutter },
  card: {
    width: scoutingSizes.candidateWidth,
    height: scoutingSizes.candidateHeight,
    marginRight: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { maxWidth: '100%' },
});
