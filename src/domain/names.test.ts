import { getInitials } from './names';

test.each([
  ['Leones del Prado', 'LP'],
  [' álamo ', 'ÁL'],
  ['𝒜 Team', '𝒜T'],
])('getInitials of %j is %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
