import { calculateAxis, createLinearScale, getBandCenter } from './chartScales';

test('createLinearScale maps onto an inverted range', () => {
  expect(createLinearScale([6, 10], [100, 0])(7)).toBe(75);
});

test('createLinearScale maps a domain of zero length to the middle of the range', () => {
  expect(createLinearScale([3, 3], [0, 100])(3)).toBe(50);
});

test('getBandCenter returns the middle of a band', () => {
  expect(getBandCenter(1, 4, 200)).toBe(75);
});

test.each([
  [6.4, 8.9, [6, 7, 8, 9]],
  [0, 0, [0, 1]],
  [0, 14, [0, 5, 10, 15]],
  [0, 270, [0, 100, 200, 300]],
])('calculateAxis covers %d to %d with round ticks', (min, max, expectedTicks) => {
  expect(calculateAxis(min, max, 3).ticks).toEqual(expectedTicks);
});
