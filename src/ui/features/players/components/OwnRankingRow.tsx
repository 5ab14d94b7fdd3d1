import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PlayerSummary } from '@data/api/types';
import type { Ranking } from '@data/queries/rankings';
import { joinDetails } from '@domain/names';
import { formatInteger } from '@domain/numbers';
import { Avatar, ListRow, RatingBadge, Row, Text } from '@ui/shared/components';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { formatOwnRanking, formatRank } from '../formatters';

type OwnRankingRowProps = { player: PlayerSummary; ownRanking: Ranking['me']; onPress(): void };

/** The user's own row, pinned below the board. Its background extends under the home bar. */
export function OwnRankingRow({ player, ownRanking, onPress }: OwnRankingRowProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { rank, score } = ownRanking;
  const subtitle = formatOwnRanking(ownRanking);
  // With large text, the full row would cover much of the board.
  const isCollapsed = useHasLargeText() && rank !== null;
  return (
    <View
      style={[styles.container, { marginBottom: -insets.bottom, paddingBottom: insets.bottom }]}
    >
      <ListRow
        title={t('common.you')}
        subtitle={isCollapsed ? null : subtitle}
        accessibilityLabel={joinDetails(t('common.you'), formatRank(rank), subtitle)}
        leading={
          <Row>
            {rank !== null && (
              <Text variant="bodyBold" isTabular isCompact>
                {formatInteger(rank)}
              </Text>
            )}
            <Avatar player={player} size="sm" />
          </Row>
        }
        trailing={score === null ? undefined : <RatingBadge rating={score} />}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.accentTint,
  },
}));
