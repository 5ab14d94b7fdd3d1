import type { Activity, ActivityFixture } from '@data/queries/activities';
import type { MatchStats, ProPlayer, Stats } from '@data/queries/stats';

export const ACTIVITY_FIXTURE: ActivityFixture = {
  id: 'fixture-1',
  date: '2027-01-03',
  homeTeamName: 'Marsh Athletic',
  awayTeamName: 'Leyton Lions',
  homeGoals: 3,
  awayGoals: 1,
};

const ZERO_TOTALS = { minutes: 0, goals: 0, assists: 0, saves: 0 };
const TOTALS = { minutes: 135, goals: 3, assists: 1, saves: 0 };

export const EMPTY_MATCH_STATS: MatchStats = {
  ...ZERO_TOTALS,
  matches: 0,
  per90: { goals: null, assists: null, goalsAndAssists: null, saves: null },
};

export const MATCH_STATS: MatchStats = {
  ...TOTALS,
  matches: 2,
  per90: { goals: 2, assists: 0.67, goalsAndAssists: 2.67, saves: 0 },
};

export const PRO_PLAYER: ProPlayer = {
  id: 'pro-1',
  name: 'Kylian Mbappé',
  teamName: 'PSG',
  competition: 'Ligue 1',
  season: '2017/18',
  position: 'FWD',
  matches: 27,
  minutes: 2094,
  goals: 13,
  assists: 9,
  saves: null,
  per90: { goals: 0.56, assists: 0.39, goalsAndAssists: 0.95, saves: null },
};

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    ...ZERO_TOTALS,
    id: 'activity-1',
    date: '2027-01-03',
    type: 'match',
    minutes: 90,
    fixtureId: null,
    fixture: null,
    note: null,
    ...overrides,
  };
}

export function buildStats(): Stats {
  return {
    hasActivities: true,
    bucketUnit: 'month',
    buckets: [
      { startDate: '2026-12-01', totals: TOTALS },
      { startDate: '2027-01-01', totals: ZERO_TOTALS },
    ],
    current: { totals: TOTALS, trainingCount: 0, matchStats: MATCH_STATS },
    previous: { totals: ZERO_TOTALS, trainingCount: 0, matchStats: EMPTY_MATCH_STATS },
    personalBests: [{ metric: 'goals', value: 2, date: '2026-12-06' }],
  };
}
