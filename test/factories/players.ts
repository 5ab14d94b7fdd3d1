import type { PlayerGame, PlayerProfile } from '@data/queries/players';
import type { RankingRow } from '@data/queries/rankings';
import { BOW } from './leagues';
import { buildPlayerSummary, LONDON } from './users';

export function buildPlayerProfile(overrides: Partial<PlayerProfile> = {}): PlayerProfile {
  return {
    ...buildPlayerSummary(),
    isMe: false,
    isRestricted: false,
    ratingEligibility: { status: 'noSharedFixture', fixtureId: null },
    invitableTeams: [],
    foot: 'L',
    cityId: LONDON.id,
    cityName: LONDON.name,
    ratingCount: 0,
    missingRatingCount: 3,
    ratingAvg: null,
    score: null,
    rankGlobal: null,
    rankCity: null,
    rankMovement: null,
    totals: { games: 24, goals: 19, assists: 8, saves: 0, minutes: 1930 },
    teams: [],
    recentGames: [],
    ...overrides,
  };
}

export function buildPlayerGame(overrides: Partial<PlayerGame> = {}): PlayerGame {
  return {
    fixtureId: 'fixture-1',
    startsAt: '2027-01-03T10:30:00Z',
    timezone: LONDON.timezone,
    opponent: BOW,
    goalsFor: 3,
    goalsAgainst: 1,
    goals: 2,
    assists: 0,
    saves: 0,
    ratingAvg: 8.9,
    isPlayerOfMatch: false,
    ...overrides,
  };
}

export function buildRankingRow(rank: number, overrides: Partial<RankingRow> = {}): RankingRow {
  return {
    rank,
    movement: 2,
    score: 8.1,
    ratingCount: 64,
    player: buildPlayerSummary({ id: `ranked-${rank}`, displayName: `Player ${rank}` }),
    cityName: LONDON.name,
    ...overrides,
  };
}
