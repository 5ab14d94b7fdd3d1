import { countCalendarDays, getMinutesUntilLocalTime } from './eventTimes';

test.each([
  ['19:00', '20:30', 90],
  ['23:00', '00:30', 90],
  ['19:00', '19:00', 1440],
])('counts the minutes from %s to %s as %i', (startTime, endTime, expected) => {
  expect(getMinutesUntilLocalTime(startTime, endTime)).toBe(expected);
});

test.each([
  ['Europe/London', 1],
  ['America/Montevideo', 0],
])('counts calendar days in %s', (timezone, expected) => {
  expect(countCalendarDays('2027-01-08T23:00:00Z', '2027-01-09T01:00:00Z', timezone)).toBe(
    expected,
  );
});
