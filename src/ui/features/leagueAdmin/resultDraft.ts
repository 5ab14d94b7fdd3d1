import type { FixtureResult, FixtureWithScorers } from '@data/queries/results';

/** userId is null for a typed name. */
export type GoalScorer = { userId: string | null; name: string };
/** scorers has one entry per goal, and may be shorter than goals. */
export type SideDraft = { goals: number; scorers: GoalScorer[] };
export type ResultDraft = { home: SideDraft; away: SideDraft };

/** Returns the fixture's saved result, or 0–0 if it has none. */
export function buildResultDraft(fixture: FixtureWithScorers): ResultDraft {
  const buildSide = (teamId: string, goals: number | null): SideDraft => ({
    goals: goals ?? 0,
    scorers: fixture.scorers
      .filter(scorer => scorer.teamId === teamId)
      .flatMap(scorer =>
        Array.from({ length: scorer.goals }, () => ({
          userId: scorer.player?.id ?? null,
          name: scorer.name,
        })),
      ),
  });
  return {
    home: buildSide(fixture.homeTeamId, fixture.homeGoals),
    away: buildSide(fixture.awayTeamId, fixture.awayGoals),
  };
}

export function buildResultRequest(
  fixture: FixtureWithScorers,
  { home, away }: ResultDraft,
): FixtureResult {
  const buildScorers = (teamId: string, side: SideDraft): NonNullable<FixtureResult['scorers']> =>
    side.scorers.map(({ userId, name }) => (userId ? { teamId, userId } : { teamId, name }));
  return {
    fixtureId: fixture.id,
    homeGoals: home.goals,
    awayGoals: away.goals,
    scorers: [...buildScorers(fixture.homeTeamId, home), ...buildScorers(fixture.awayTeamId, away)],
  };
}
