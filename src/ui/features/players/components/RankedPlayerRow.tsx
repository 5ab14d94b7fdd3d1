import { memo, type ReactNode } from 'react';
import type { RankingRow } from '@data/queries/rankings';
import { joinDetails } from '@domain/names';
import { formatInteger } from '@domain/numbers';
import { OptionalAvatar } from '@ui/features/ratings';
import { Column, RatingBadge, Text } from '@ui/shared/components';
import { useIsNarrowScreen } from '@ui/shared/hooks/useIsNarrowScreen';
import { t } from '@ui/shared/i18n';
import { createThemedStyles, sizes, spacing } from '@ui/shared/theme';
import { playerSizes } from '@ui/shared/theme/features/players';
import { formatRowName } from '../formatters';
import { RankedPlayerLink } from './RankedPlayerLink';
import { RankMovement } from './RankMovement';

function RankedPlayerRowView({ row, isMe }: { row: RankingRow; isMe: boolean }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const position = row.player?.position;
  return (
    <RankedPlayerLink row={row} style={[styles.row, isMe && styles.ownRow]}>
      <Column align="center" style={styles.rank}>
        <Text variant="bodyBold" isTabular isCompact>
          {formatInteger(row.rank)}
        </Text>
        <RankMovement movement={row.movement} />
      </Column>
      <OptionalAvatar player={row.player} size="sm" />
      <Column flex>
        <Text variant="bodyStrong" color={row.player ? 'text' : 'secondaryText'} numberOfLines={2}>
          {formatRowName(row)}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinDetails(
            position && t(`rankings.shortPositions.${position}`),
            row.cityName,
            !(isNarrow && row.player) && t('players.ratingCount', { count: row.ratingCount }),
          )}
        </Text>
      </Column>
      <RatingBadge rating={row.score} />
    </RankedPlayerLink>
  );
}

export const RankedPlayerRow = memo(RankedPlayerRowView);

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  ownRow: { backgroundColor: colors.accentTint },
  rank: { minWidth: playerSizes.rankColumn },
}));
