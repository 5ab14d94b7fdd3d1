export const FORMATIONS = ['4-3-3', '4-4-2', '4-2-3-1', '3-5-2', '5-3-2'] as const;
export const POSITIONS = ['GK', 'DEF', 'MID', 'FWD'] as const;

export type Formation = (typeof FORMATIONS)[number];
export type SlotPosition = (typeof POSITIONS)[number];

/** x and y are fractions of the pitch from its top left. `width` is the fraction that the slot may fill. */
export type FormationSlot = { position: SlotPosition; x: number; y: number; width: number };

const MAX_LINE_WIDTH = 0.93;
const MAX_SLOT_WIDTH = 0.31;
/** The change in y per unit of distance from the centre: wide forwards are deeper, other wide players higher. */
const WING_SLOPES = { GK: 0, DEF: -0.08, MID: -0.12, FWD: 0.12 };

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
    const position = getLinePosition(lineIndex, lineSizes.length);
    const width = Math.min(MAX_LINE_WIDTH / lineSize, MAX_SLOT_WIDTH);
    const lineY = 1 - (lineIndex + 0.5) / lineSizes.length;
    // Five lines leave no room between them for an offset.
    const slope = lineSizes.length < 5 ? WING_SLOPES[position] : 0;
    const halfSpan = ((lineSize - 1) / 2) * width;
    return Array.from({ length: lineSize }, (_, index) => {
      const offsetX = index * width - halfSpan;
      const y = lineY + slope * (Math.abs(offsetX) - halfSpan / 2);
      return { position, x: 0.5 + offsetX, y, width };
    });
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
