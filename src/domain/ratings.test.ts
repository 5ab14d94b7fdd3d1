import { calculateRemainingTime } from './ratings';

test.each([
  ['2027-01-18T11:00:00Z', { unit: 'days', count: 9 }],
  ['2027-01-09T11:30:00Z', { unit: 'hours', count: 23 }],
  ['2027-01-08T10:00:00Z', { unit: 'hours', count: 0 }],
])('calculateRemainingTime rounds down the time until %s', (closesAt, expected) => {
  expect(calculateRemainingTime(closesAt, Date.parse('2027-01-08T12:00:00Z'))).toEqual(expected);
});
