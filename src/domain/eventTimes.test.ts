import { countCalendarDays, getMinutesUntilLocalTime, shiftEndTime } from './eventTimes';

test.each([
  ['2027-01-12T19:00:00Z', '20:30', 90],
  ['2027-01-12T23:00:00Z', '00:30', 90],
  ['2027-01-12T19:00:00Z', '19:00', 1440],
  ['2027-03-27T23:00:00Z', '03:00', 180],
])('counts the minutes from %s to %s in London as %i', (startsAt, localTime, expected) => {
  expect(getMinutesUntilLocalTime(startsAt, localTime, 'Europe/London')).toBe(expected);
});

test.each([
  ['17:15', '18:45'],
  ['23:00', '00:30'],
])('moves 19:00–20:30 to %s–%s', (newStartTime, expected) => {
  expect(shiftEndTime('19:00', '20:30', newStartTime)).toBe(expected);
});

test.each([
  ['Europe/London', 1],
  ['America/Montevideo', 0],
])('counts calendar days in %s', (timezone, expected) => {
  expect(countCalendarDays('2027-01-08T23:00:00Z', '2027-01-09T01:00:00Z', timezone)).toBe(
    expected,
  );
});
