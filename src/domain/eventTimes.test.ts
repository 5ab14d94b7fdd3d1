import { getMinutesUntilLocalTime } from './eventTimes';

test.each([
  ['19:00', '20:30', 90],
  ['23:00', '00:30', 90],
  ['19:00', '19:00', 1440],
])('counts the minutes from %s to %s as %i', (startTime, endTime, expected) => {
  expect(getMinutesUntilLocalTime(startTime, endTime)).toBe(expected);
});
