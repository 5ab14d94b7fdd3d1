import { recordServerTime } from '@data/api/serverTime';
import { WEEKDAYS } from '@domain/slotTimes';
import { buildVenue } from '@test/factories/venues';
import { getFirstOpenDate } from './bookableDates';

test.each([
  ['23:00', '2027-01-09'],
  ['24:00', '2027-01-08'],
  ['02:00', '2027-01-08'],
])('at 22:30, a venue that closes at %s next has an hour open on %s', (closesAt, expectedDate) => {
  recordServerTime('2027-01-08T22:30:00Z');
  const openHours = WEEKDAYS.map(weekday => ({ weekday, opensAt: '18:00', closesAt }));

  expect(getFirstOpenDate(buildVenue({ openHours }), 60)).toBe(expectedDate);
});
