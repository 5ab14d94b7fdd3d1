import { formatSlotTime, listHourStarts } from './slotTimes';

test.each([
  ['2027-10-30T23:00:00Z', '00:00'],
  ['2027-10-31T00:00:00Z', '01:00 BST'],
  ['2027-10-31T01:00:00Z', '01:00 GMT'],
  ['2027-10-31T02:00:00Z', '02:00'],
])('formats %s in London as %s when the clocks go back', (instant, expected) => {
  expect(formatSlotTime(instant, 'Europe/London')).toBe(expected);
});

test('lists local hours in a time zone with a half-hour offset', () => {
  const range = { startsAt: '2027-01-14T13:00:00Z', endsAt: '2027-01-14T14:00:00Z' };

  expect(listHourStarts([range], 'Asia/Kolkata')).toEqual([
    Date.parse('2027-01-14T12:30:00Z'),
    Date.parse('2027-01-14T13:30:00Z'),
  ]);
});
