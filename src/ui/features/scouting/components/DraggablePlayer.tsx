import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PlayerSearchResult } from '@data/queries/playerSearch';
import { findNearestSlotIndex } from '@domain/formations';
import { durationsMs, opacities } from '@ui/shared/theme';
import { scoutingSizes } from '@ui/shared/theme/features/scouting';
import type { BoardDrag } from '../hooks/useBoardDrag';
import { PlayerMarker } from './PlayerMarker';

const DROP_SPRING = { duration: durationsMs.transition, dampingRatio: 0.7 };
const DRAG_THRESHOLD_POINTS = 8;
const SCROLL_THRESHOLD_POINTS = 16;

type DraggablePlayerProps = {
  drag: BoardDrag;
  player: PlayerSearchResult;
  isInList?: boolean;
  children: ReactNode;
};

export function DraggablePlayer({
  drag,
  player,
  isInList,
  children,
}: DraggablePlayerProps): ReactNode {
  const {
    slots,
    pitchFrame,
    markerPoint,
    targetSlotIndex,
    measurePitch,
    setDraggedPlayer,
    dropPlayer,
  } = drag;

  const trackPointer = ({
    absoluteX,
    absoluteY,
  }: {
    absoluteX: number;
    absoluteY: number;
  }): void => {
    'worklet';
    const frame = pitchFrame.get();
    const point = { x: absoluteX - frame.x, y: absoluteY - frame.y };
    markerPoint.set(point);
    targetSlotIndex.set(findNearestSlotIndex(slots, point.x / frame.width, point.y / frame.height));
  };

  const gesture = usePanGesture({
    // In the list, only a vertical move drags. A sideways move is left to the scroll view.
    activeOffsetY: [-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS],
    activeOffsetX: isInList ? undefined : [-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS],
    failOffsetX: isInList ? [-SCROLL_THRESHOLD_POINTS, SCROLL_THRESHOLD_POINTS] : undefined,
    onBegin() {
      'worklet';
      scheduleOnRN(measurePitch);
    },
    onActivate(event) {
      'worklet';
      trackPointer(event);
      scheduleOnRN(setDraggedPlayer, player);
    },
    onUpdate: trackPointer,
    onDeactivate({ canceled }) {
      'worklet';
      const slotIndex = targetSlotIndex.get();
      const slot = slotIndex === null ? undefined : slots[slotIndex];
      targetSlotIndex.set(null);
      if (canceled) {
        scheduleOnRN(setDraggedPlayer, null);
      } else if (slot) {
        const { width, height } = pitchFrame.get();
        markerPoint.set(
          withSpring({ x: slot.x * width, y: slot.y * height }, DROP_SPRING, () =>
            scheduleOnRN(dropPlayer, player, slotIndex),
          ),
        );
      } else {
        scheduleOnRN(dropPlayer, player, null);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={drag.draggedPlayer?.id === player.id && styles.source}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** The marker under the finger. Its parent must share the pitch's origin. */
export function DraggedMarker({
  drag: { markerPoint, draggedPlayer },
}: {
  drag: BoardDrag;
}): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: markerPoint.get().x }, { translateY: markerPoint.get().y }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.marker, animatedStyle]}>
      {draggedPlayer && (
        <PlayerMarker player={draggedPlayer} slotPosition={draggedPlayer.position} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  source: { opacity: opacities.disabled },
  marker: {
    position: 'absolute',
    left: -scoutingSizes.markerWidth / 2,
    top: -scoutingSizes.markerHeight / 2,
    width: scoutingSizes.markerWidth,
    pointerEvents: 'none',
  },
});
