import {
  findNearestSlotIndex,
  FORMATIONS,
  getFormationSlots,
  type SlotPosition,
} from './formations';
import { assignSlot, calculateAverageRating, fillEmptySlots } from './lineup';

function buildPlayer(id: string, position: SlotPosition, ratingAvg: number | null = null) {
  return { id, position, ratingAvg };
}

const goalkeeper = buildPlayer('goalkeeper', 'GK', 6);
const forward = buildPlayer('forward', 'FWD', 9);

test.each(FORMATIONS)('%s has 11 slots', formation => {
  expect(getFormationSlots(formation)).toHaveLength(11);
});

test('assignSlot swaps two players on the board', () => {
  expect(assignSlot([goalkeeper, forward], 0, forward)).toEqual([forward, goalkeeper]);
});

test('assignSlot replaces the occupant with a new player', () => {
  expect(assignSlot([goalkeeper, null], 0, forward)).toEqual([forward, null]);
});

test('fillEmptySlots uses each candidate once, in their position', () => {
  const lineup = fillEmptySlots([], '4-4-2', [forward, goalkeeper]);

  expect([lineup[0], lineup[9], lineup[10]]).toEqual([goalkeeper, forward, null]);
});

test('calculateAverageRating ignores empty slots and unrated players', () => {
  expect(calculateAverageRating([goalkeeper, null, forward, buildPlayer('unrated', 'DEF')])).toBe(
    7.5,
  );
});

test.each([
  [0.5, 0.95, 0],
  [0.9, 0.1, 10],
  [0.5, 1.1, null],
])('findNearestSlotIndex at (%d, %d) is %p', (x, y, expectedIndex) => {
  expect(findNearestSlotIndex(getFormationSlots('4-3-3'), x, y)).toBe(expectedIndex);
});
