import { addDays, getCalendarDate } from './dates';

export type Outcome = 'win' | 'draw' | 'loss';

type Score = { homeGoals: number | null; awayGoals: number | null };
type DatedFixture = { round: number; startsAt: string; timezone: string };
type Pairing<Team> = { round: number; homeTeam: Team; awayTeam: Team };

export function formatScore({ homeGoals, awayGoals }: Score): string {
  return `${homeGoals}–${awayGoals}`;
}

/** Returns "Bow United 2–1 Leyton Lions". */
export function formatResult(result: Score & Pairing<{ name: string }>): string {
  return `${result.homeTeam.name} ${formatScore(result)} ${result.awayTeam.name}`;
}

type Result = Score & { homeTeamId: string };

/** Returns a played fixture's score from the side of one of its teams. */
export function getTeamScore(
  result: Result,
  teamId: string,
): [goalsFor: number, goalsAgainst: number] {
  const homeGoals = result.homeGoals ?? 0;
  const awayGoals = result.awayGoals ?? 0;
  return teamId === result.homeTeamId ? [homeGoals, awayGoals] : [awayGoals, homeGoals];
}

export function getScoreOutcome(goalsFor: number, goalsAgainst: number): Outcome {
  if (goalsFor === goalsAgainst) {
    return 'draw';
  }
  return goalsFor > goalsAgainst ? 'win' : 'loss';
}

export function getOutcome(result: Result, teamId: string): Outcome {
  return getScoreOutcome(...getTeamScore(result, teamId));
}

export function hasAnyTeam(
  fixture: { homeTeamId: string; awayTeamId: string },
  teamIds: readonly string[],
): boolean {
  return teamIds.includes(fixture.homeTeamId) || teamIds.includes(fixture.awayTeamId);
}

export function isUnplayed({ status }: { status: string }): boolean {
  return status === 'scheduled' || status === 'postponed';
}

export function hasStarted(fixture: { status: string; startsAt: string }, nowMs: number): boolean {
  return fixture.status !== 'cancelled' && Date.parse(fixture.startsAt) <= nowMs;
}

export function getFixtureDate({ startsAt, timezone }: DatedFixture): string {
  return getCalendarDate(startsAt, timezone);
}

export type FixtureGroup<Fixture> = { round: number; date: string; fixtures: Fixture[] };

/** Groups the fixtures that share a round and a local date, in order of first appearance. */
export function groupByRoundAndDate<Fixture extends DatedFixture>(
  fixtures: readonly Fixture[],
): FixtureGroup<Fixture>[] {
  const groups = new Map<string, FixtureGroup<Fixture>>();
  for (const fixture of fixtures) {
    const date = getFixtureDate(fixture);
    const key = `${fixture.round}:${date}`;
    const group = groups.get(key) ?? { round: fixture.round, date, fixtures: [] };
    group.fixtures.push(fixture);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Returns the date of the next scheduled fixture, else the last date with fixtures, else today. */
export function findNextGameDate(
  groups: readonly FixtureGroup<{ status: string }>[],
  today: string,
): string {
  const nextGroup = groups.find(
    ({ date, fixtures }) =>
      date >= today && fixtures.some(fixture => fixture.status === 'scheduled'),
  );
  return (nextGroup ?? groups.at(-1))?.date ?? today;
}

/** Maps each round in which exactly one of the season's teams does not play to that team. */
export function findByes<Team extends { id: string }>(
  fixtures: readonly Pairing<Team>[],
): Map<number, Team> {
  const teams = new Map<string, Team>();
  const teamIdsByRound = new Map<number, Set<string>>();
  for (const { round, homeTeam, awayTeam } of fixtures) {
    teams.set(homeTeam.id, homeTeam).set(awayTeam.id, awayTeam);
    const teamIds = teamIdsByRound.get(round) ?? new Set();
    teamIdsByRound.set(round, teamIds.add(homeTeam.id).add(awayTeam.id));
  }
  const byes = new Map<number, Team>();
  for (const [round, teamIds] of teamIdsByRound) {
    const absentTeam = [...teams.values()].find(team => !teamIds.has(team.id));
    if (absentTeam && teamIds.size === teams.size - 1) {
      byes.set(round, absentTeam);
    }
  }
  return byes;
}

/** Lists Monday to Sunday of the week that contains date. */
export function listWeekDates(date: string): string[] {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(date, index - daysSinceMonday));
}
