import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { SlotPosition } from '@domain/formations';
import { Pressable } from '@ui/shared/components';
import { t } from '@ui/shared/i18n';
import { durationsMs, fixedColors, radius, sizes } from '@ui/shared/theme';
import { pitchColors } from '@ui/shared/theme/features/scouting';
import type { BoardDrag } from '../hooks/useBoardDrag';
import { DraggablePlayer } from './DraggablePlayer';
import { PlayerMarker, type PlayerMarkerProps } from './PlayerMarker';

type SlotMarker = PlayerMarkerProps & { slotPosition: SlotPosition };
type BoardSlotProps = SlotMarker & {
  drag: BoardDrag;
  index: number;
  isSelected: boolean;
  onPress(): void;
};

function formatSlotLabel(
  { player, slotPosition, membershipStatus }: SlotMarker,
  index: number,
): string {
  const slot = { position: t(`common.positions.${slotPosition}`), number: index + 1 };
  if (!player) {
    return t('scouting.board.emptySlot', slot);
  }
  const parts = [
    t('scouting.board.filledSlot', { ...slot, name: player.displayName }),
    player.position !== slotPosition && t('scouting.board.outOfPosition'),
    membershipStatus && t(`scouting.board.statuses.${membershipStatus}`),
  ];
  return parts.filter(Boolean).join(', ');
}

export function BoardSlot({
  drag,
  index,
  isSelected,
  onPress,
  ...marker
}: BoardSlotProps): ReactNode {
  const { targetSlotIndex } = drag;
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected || targetSlotIndex.get() === index ? 1 : 0, {
      duration: durationsMs.transition,
    }),
  }));
  const button = (
    <Pressable
      role="radio"
      label={formatSlotLabel(marker, index)}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <PlayerMarker {...marker} />
    </Pressable>
  );
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.highlight, highlightStyle]} />
      {marker.player ? (
        <DraggablePlayer drag={drag} player={marker.player}>
          {button}
        </DraggablePlayer>
      ) : (
        button
      )}
    </>
  );
}

const styles = StyleSheet.create({
  highlight: {
    borderRadius: radius.tile,
    borderWidth: sizes.thickBorder,
    borderColor: fixedColors.ratingMedium,
    backgroundColor: pitchColors.target,
  },
});
