import type { FixtureLineups, Lineup, LineupEntry } from '@data/queries/lineups';
import { BOW, buildPlayedFixture, MARSH } from './leagues';
import { buildPlayerSummary } from './users';

export function buildLineupEntry(
  id: string,
  displayName: string,
  overrides: Partial<LineupEntry> = {},
): LineupEntry {
  return {
    player: buildPlayerSummary({ id, displayName }),
    isDeleted: false,
    isMe: false,
    goals: 0,
    assists: 0,
    saves: 0,
    ratingAvg: null,
    isPlayerOfMatch: false,
    myScore: null,
    canRate: true,
    ...overrides,
  };
}

/** Leah Novak plays for the home side and Tom Reid for the away side. */
export function buildFixtureLineups(
  overrides: Partial<FixtureLineups> = {},
  homeLineup: Partial<Lineup> = {},
): FixtureLineups {
  const permissions = { canJoin: false, canEdit: false };
  return {
    fixture: buildPlayedFixture(),
    lineups: [
      {
        team: MARSH,
        entries: [buildLineupEntry('user-2', 'Leah Novak')],
        ...permissions,
        ...homeLineup,
      },
      { team: BOW, entries: [buildLineupEntry('user-3', 'Tom Reid')], ...permissions },
    ],
    ratingStatus: 'open',
    ratingClosesAt: '2027-01-17T18:00:00Z',
    isCallerRemoved: false,
    ...overrides,
  };
}
