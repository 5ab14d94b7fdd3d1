import { type ComponentRef, type RefObject, useRef, useState } from 'react';
import type { View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { PlayerSearchResult } from '@data/queries/playerSearch';
import type { FormationSlot } from '@domain/formations';

/** slotIndex is null for a drop off the pitch. */
type DropHandler = (player: PlayerSearchResult, slotIndex: number | null) => void;

export type BoardDrag = {
  slots: FormationSlot[];
  pitchRef: RefObject<ComponentRef<typeof View> | null>;
  /** The pitch's rectangle in window coordinates. */
  pitchFrame: SharedValue<{ x: number; y: number; width: number; height: number }>;
  /** The dragged marker's centre, in points from the pitch's top left. */
  markerPoint: SharedValue<{ x: number; y: number }>;
  targetSlotIndex: SharedValue<number | null>;
  draggedPlayer: PlayerSearchResult | null;
  setDraggedPlayer(player: PlayerSearchResult | null): void;
  measurePitch(): void;
  dropPlayer: DropHandler;
};

/** The state that the board's draggable players, its slots and the dragged marker share. */
export function useBoardDrag(slots: FormationSlot[], onDrop: DropHandler): BoardDrag {
  const pitchRef = useRef<ComponentRef<typeof View>>(null);
  const pitchFrame = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });
  const [draggedPlayer, setDraggedPlayer] = useState<PlayerSearchResult | null>(null);
  return {
    slots,
    pitchRef,
    pitchFrame,
    markerPoint: useSharedValue({ x: 0, y: 0 }),
    targetSlotIndex: useSharedValue<number | null>(null),
    draggedPlayer,
    setDraggedPlayer,
    measurePitch: () =>
      pitchRef.current?.measureInWindow((x, y, width, height) =>
        pitchFrame.set({ x, y, width, height }),
      ),
    dropPlayer(player, slotIndex) {
      // Another drag may have begun while this marker was still moving to its slot.
      setDraggedPlayer(current => (current?.id === player.id ? null : current));
      onDrop(player, slotIndex);
    },
  };
}
