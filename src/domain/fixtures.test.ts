import { BOW, buildFixture, buildPlayedFixture, LEYTON, MARSH } from '@test/factories/leagues';
import {
  findByes,
  findNextGameDate,
  getOutcome,
  groupByRoundAndDate,
  listWeekDates,
} from './fixtures';

test.each([
  [MARSH.id, 'win'],
  [BOW.id, 'loss'],
])('a 2–1 home result gives %s a %s', (teamId, expected) => {
  expect(getOutcome(buildPlayedFixture(), teamId)).toBe(expected);
});

test('groups fixtures by the date in their own time zone', () => {
  const fixture = buildFixture({
    startsAt: '2027-01-11T01:00:00Z',
    timezone: 'America/Montevideo',
  });

  expect(groupByRoundAndDate([fixture])[0]?.date).toBe('2027-01-10');
});

test('the next game date skips a date with only postponed fixtures', () => {
  const groups = groupByRoundAndDate([
    buildFixture({ status: 'postponed' }),
    buildFixture({ startsAt: '2027-01-17T10:30:00Z' }),
  ]);

  expect(findNextGameDate(groups, '2027-01-08')).toBe('2027-01-17');
});

test('the next game date of a finished season is its last date', () => {
  expect(findNextGameDate(groupByRoundAndDate([buildPlayedFixture()]), '2027-06-01')).toBe(
    '2027-01-03',
  );
});

test('a round with several absent teams has no bye', () => {
  const fixtures = [
    buildFixture({ round: 1 }),
    buildFixture({ homeTeam: LEYTON, awayTeam: { ...BOW, id: 'team-4' } }),
  ];

  expect(findByes(fixtures).size).toBe(0);
});

test('the week of a Sunday starts on the Monday before it', () => {
  expect(listWeekDates('2027-01-03')[0]).toBe('2026-12-28');
});
