import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RankingRow } from '@data/queries/rankings';
import { OptionalAvatar } from '@ui/features/ratings';
import { Column, HeroCard, RatingBadge, Row, Text } from '@ui/shared/components';
import { avatarSizes, radius, spacing } from '@ui/shared/theme';
import { medalColors, playerSizes } from '@ui/shared/theme/features/players';
import { formatRowName } from '../formatters';
import { RankedPlayerLink } from './RankedPlayerLink';
import { RankMovement } from './RankMovement';

// Second, first and third, from left to right.
const ROW_INDEXES = [1, 0, 2];

function PodiumPlayer({ row, index }: { row: RankingRow; index: number }): ReactNode {
  const medalColor = medalColors[index];
  return (
    <RankedPlayerLink row={row} style={styles.player}>
      <Column align="center" justify="flex-end" style={styles.avatar}>
        <OptionalAvatar
          player={row.player}
          size={index === 0 ? 'xl' : 'lg'}
          ringColor={medalColor}
        />
        <View style={[styles.medal, { backgroundColor: medalColor }]}>
          <Text variant="badge" color="onRating" isCompact>
            {row.rank}
          </Text>
        </View>
      </Column>
      <Text
        variant="captionStrong"
        color="heroText"
        align="center"
        isCompact
        numberOfLines={2}
        style={styles.name}
      >
        {formatRowName(row)}
      </Text>
      <Row gap="xxs">
        <RatingBadge rating={row.score} />
        <RankMovement movement={row.movement} color="heroSecondaryText" />
      </Row>
    </RankedPlayerLink>
  );
}

/** Shows the first three of `rows`. */
export function Podium({ rows }: { rows: RankingRow[] }): ReactNode {
  return (
    <HeroCard style={styles.card}>
      <Row align="stretch" gap="xs">
        {ROW_INDEXES.map(index => {
          const row = rows[index];
          return row ? (
            <PodiumPlayer key={index} row={row} index={index} />
          ) : (
            <Column key={index} flex />
          );
        })}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  player: { flex: 1, alignItems: 'center', gap: spacing.xs },
  avatar: { height: avatarSizes.xl + playerSizes.medal / 2 },
  medal: {
    width: playerSizes.medal,
    height: playerSizes.medal,
    marginTop: -playerSizes.medal / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  name: { flexGrow: 1 },
});
