import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DreamTeam } from '@data/queries/dreamTeams';
import type { PlayerSearchResult } from '@data/queries/playerSearch';
import type { SlotPosition } from '@domain/formations';
import { getLastName } from '@domain/names';
import { Avatar, Icon, RatingBadge, Row, Text } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { avatarSizes, fixedColors, radius, sizes, spacing } from '@ui/shared/theme';
import { scoutingSizes } from '@ui/shared/theme/features/scouting';

export type PlayerMarkerProps = {
  player: PlayerSearchResult | null;
  slotPosition: SlotPosition | null;
  membershipStatus?: DreamTeam['slots'][number]['membershipStatus'];
};

export function PlayerMarker({
  player,
  slotPosition,
  membershipStatus,
}: PlayerMarkerProps): ReactNode {
  if (!player) {
    return (
      <View style={styles.marker}>
        <View style={styles.emptyCircle}>
          <Icon name="plus" color="heroText" />
        </View>
        <Text variant="small" color="heroText" isCompact>
          {slotPosition && t(`rankings.shortPositions.${slotPosition}`)}
        </Text>
      </View>
    );
  }
  const isOutOfPosition = player.position !== slotPosition;
  return (
    <View style={styles.marker}>
      <View>
        <Avatar
          player={player}
          ringColor={isOutOfPosition ? fixedColors.amber : fixedColors.heroText}
        />
        {player.ratingAvg !== null && (
          <View style={styles.rating}>
            <RatingBadge rating={player.ratingAvg} isSmall />
          </View>
        )}
        {membershipStatus && (
          <View style={styles.status}>
            <Icon
              name={membershipStatus === 'active' ? 'check-bold' : 'clock-outline'}
              size="xs"
              color="win"
            />
          </View>
        )}
      </View>
      <Row gap="xxs" style={styles.name}>
        {isOutOfPosition && <Icon name="alert" size="xs" color="amber" />}
        <Text variant="small" color="heroText" isCompact>
          {getLastName(player.displayName)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    height: scoutingSizes.markerHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  emptyCircle: {
    width: avatarSizes.md,
    height: avatarSizes.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.thickBorder,
    borderStyle: 'dashed',
    borderColor: fixedColors.heroText,
    backgroundColor: fixedColors.heroFill,
  },
  rating: {
    position: 'absolute',
    bottom: scoutingSizes.ratingOffset,
    left: scoutingSizes.ratingOffset,
    width: sizes.ratingBadge,
    alignItems: 'flex-start',
  },
  status: {
    position: 'absolute',
    bottom: 0,
    left: -spacing.xs,
    padding: sizes.border,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.heroText,
  },
  name: { maxWidth: '100%' },
});
