import {
  addMonths,
  buildInstant,
  formatCalendarDate,
  getCalendarDate,
  getTimezoneCity,
} from './dates';

test.each([
  ['2027-10-26', '2027-10-26T18:00:00.000Z'],
  ['2027-11-02', '2027-11-02T19:00:00.000Z'],
])('buildInstant uses the UTC offset of %s', (date, expectedInstant) => {
  expect(buildInstant(date, '19:00', 'Europe/London')).toBe(expectedInstant);
});

test('getCalendarDate uses the given time zone', () => {
  expect(getCalendarDate('2027-06-13T01:00:00Z', 'America/Montevideo')).toBe('2027-06-12');
});

test('formatCalendarDate keeps the date', () => {
  expect(formatCalendarDate('2027-06-13', 'long')).toBe('Sunday 13 June');
});

test('addMonths stops at the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('getTimezoneCity returns the last segment with spaces', () => {
  expect(getTimezoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
