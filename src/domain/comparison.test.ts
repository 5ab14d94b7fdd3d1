import { buildComparisonRows } from './comparison';

const FORWARD = { goals: 2, assists: 0, goalsAndAssists: 2, saves: 0 };
const GOALKEEPER = { goals: 0, assists: 0, goalsAndAssists: 0, saves: 4 };
const OUTFIELD_PRO = { goals: 0.5, assists: 0, goalsAndAssists: 0.5, saves: null };

test('scales a row to its larger value', () => {
  expect(buildComparisonRows(FORWARD, OUTFIELD_PRO)[0]).toEqual({
    metric: 'goals',
    own: { value: 2, share: 1, isHigher: true },
    other: { value: 0.5, share: 0.25, isHigher: false },
  });
});

test('gives two zeros no share', () => {
  expect(buildComparisonRows(FORWARD, OUTFIELD_PRO)[1]?.own.share).toBe(0);
});

test.each([
  { name: 'an amateur', other: FORWARD, expectedMetric: 'saves' },
  { name: 'an outfield professional', other: OUTFIELD_PRO, expectedMetric: 'goals' },
])('compares a goalkeeper with $name by $expectedMetric first', ({ other, expectedMetric }) => {
  expect(buildComparisonRows(GOALKEEPER, other)[0]?.metric).toBe(expectedMetric);
});
