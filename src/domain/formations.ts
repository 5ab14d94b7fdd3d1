export const FORMATIONS = ['4-3-3', '4-4-2', '4-2-3-1', '3-5-2', '5-3-2'] as const;
export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;

export type Formation = (typeof FORMATIONS)[number];
export type SlotPosition = (typeof POSITIONS)[number];

/** x and y are fractions of the pitch from its top left. `width` is the fraction that the slot may fill. */
export type FormationSlot = { position: SlotPosition; x: number; y: number; width: number };

const MAX_SLOT_WIDTH = 0.31;

function getLinePosition(lineIndex: number, lineCount: number): SlotPosition {
  if (lineIndex === 0) {
    return 'GK';
  }
  if (lineIndex === 1) {
    return 'DEF';
  }
  return lineIndex === lineCount - 1 ? 'FWD' : 'MID';
}

/** Returns the 11 slots: the goalkeeper, then each line from defence to attack, left to right. */
export function getFormationSlots(formation: Formation): FormationSlot[] {
  const lineSizes = [1, ...formation.split('-').map(Number)];
  return lineSizes.flatMap((lineSize, lineIndex) => {
    const width = Math.min(1 / lineSize, MAX_SLOT_WIDTH);
    return Array.from({ length: lineSize }, (_, index) => ({
      position: getLinePosition(lineIndex, lineSizes.length),
      x: 0.5 + (index - (lineSize - 1) / 2) * width,
      y: 1 - (lineIndex + 0.5) / lineSizes.length,
      width,
    }));
  });
}

/** Returns the index of the slot nearest to a point, or null if the point is off the pitch. */
export function findNearestSlotIndex(slots: FormationSlot[], x: number, y: number): number | null {
  'worklet';
  if (!(x >= 0 && x <= 1 && y >= 0 && y <= 1)) {
    return null;
  }
  const distances = slots.map(slot => Math.hypot(slot.x - x, slot.y - y));
  return distances.indexOf(Math.min(...distances));
}
