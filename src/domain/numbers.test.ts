import { formatSignedInteger } from './numbers';

test.each([
  [3, '+3'],
  [0, '0'],
  [-1200, '−1,200'],
])('formats %i as %s', (value, expected) => {
  expect(formatSignedInteger(value)).toBe(expected);
});
