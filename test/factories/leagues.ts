import type { TeamSummary } from '@data/api/types';
import type { FixtureDetail } from '@data/queries/fixtures';
import type { LeagueEntry } from '@data/queries/leagueEntries';
import type { League, MyLeague } from '@data/queries/leagues';
import type { Standing, TeamProfile } from '@data/queries/standings';
import { LONDON } from './users';

export const MARSH: TeamSummary = { id: 'team-1', name: 'Marsh Athletic', crestUrl: null };
export const BOW: TeamSummary = { id: 'team-2', name: 'Bow United', crestUrl: null };
export const LEYTON: TeamSummary = { id: 'team-3', name: 'Leyton Lions', crestUrl: null };

const LEAGUE_SUMMARY = { id: 'league-1', name: 'East London League', season: '2026/27' };

export function buildLeagueEntry(
  team: TeamSummary,
  overrides: Partial<LeagueEntry> = {},
): LeagueEntry {
  return {
    leagueId: LEAGUE_SUMMARY.id,
    teamId: team.id,
    team,
    status: 'accepted',
    isRequestedByTeam: false,
    myRole: null,
    claimCode: null,
    ...overrides,
  };
}

export function buildLeague(overrides: Partial<League> = {}): League {
  return {
    ...LEAGUE_SUMMARY,
    city: LONDON,
    pointsWin: 3,
    pointsDraw: 1,
    isClosed: false,
    isAdmin: false,
    entries: [
      buildLeagueEntry(MARSH, { myRole: 'player' }),
      buildLeagueEntry(BOW),
      buildLeagueEntry(LEYTON),
    ],
    ...overrides,
  };
}

export function buildMyLeague(overrides: Partial<MyLeague> = {}): MyLeague {
  return {
    ...LEAGUE_SUMMARY,
    cityName: LONDON.name,
    teamCount: 3,
    isAdmin: false,
    requestCount: 0,
    pendingEntries: [],
    standings: [],
    nextFixture: null,
    ...overrides,
  };
}

export function buildFixture({
  homeTeam = MARSH,
  awayTeam = BOW,
  ...overrides
}: Partial<FixtureDetail> = {}): FixtureDetail {
  return {
    id: 'fixture-1',
    leagueId: LEAGUE_SUMMARY.id,
    league: LEAGUE_SUMMARY,
    round: 2,
    homeTeam,
    homeTeamId: homeTeam.id,
    awayTeam,
    awayTeamId: awayTeam.id,
    startsAt: '2027-01-10T10:30:00Z',
    endsAt: '2027-01-10T12:00:00Z',
    timezone: LONDON.timezone,
    venue: null,
    status: 'scheduled',
    homeGoals: null,
    awayGoals: null,
    isWalkover: false,
    scorers: [],
    acceptsResult: false,
    isAdmin: false,
    myEventId: null,
    homeForm: [],
    awayForm: [],
    previousMeetings: [],
    ...overrides,
  };
}

/** A fixture of round 1 that has kicked off and has no result. */
export function buildStartedFixture(overrides: Partial<FixtureDetail> = {}): FixtureDetail {
  return buildFixture({
    round: 1,
    startsAt: '2027-01-03T10:30:00Z',
    endsAt: '2027-01-03T12:00:00Z',
    acceptsResult: true,
    ...overrides,
  });
}

export function buildPlayedFixture(overrides: Partial<FixtureDetail> = {}): FixtureDetail {
  return buildStartedFixture({ status: 'played', homeGoals: 2, awayGoals: 1, ...overrides });
}

export function buildStanding(overrides: Partial<Standing> = {}): Standing {
  return {
    position: 1,
    positionChange: 0,
    teamId: MARSH.id,
    teamName: MARSH.name,
    crestUrl: null,
    isWithdrawn: false,
    played: 1,
    wins: 1,
    draws: 0,
    losses: 0,
    goalsFor: 2,
    goalsAgainst: 1,
    goalDifference: 1,
    pointsAdjustment: 0,
    points: 3,
    form: ['win'],
    ...overrides,
  };
}

export function buildTeamProfile(overrides: Partial<TeamProfile> = {}): TeamProfile {
  return {
    ...MARSH,
    cityName: LONDON.name,
    memberCount: 16,
    isMember: false,
    hasRequested: false,
    isRecruiting: false,
    isClosed: false,
    leagues: [],
    upcomingFixtures: [],
    results: [],
    ...overrides,
  };
}
