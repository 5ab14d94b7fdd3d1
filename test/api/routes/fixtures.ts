import type { FixtureDetail } from '@data/queries/fixtures';
import type { TopScorer } from '@data/queries/standings';
import { buildFixture } from '../../factories/leagues';
import { buildPlayerSummary } from '../../factories/users';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerFixturesRoutes(router: FakeRouter) {
  const fixtures: FixtureDetail[] = [];
  const topScorers: TopScorer[] = [];

  router.setHandler('get', '/v1/fixtures/{fixture_id}', ({ path }) =>
    getRowById(fixtures, path.fixture_id),
  );
  router.setHandler('get', '/v1/leagues/{league_id}/fixtures', () => buildPage(fixtures));
  router.setHandler('get', '/v1/leagues/{league_id}/rounds/{round_number}/fixtures', () =>
    buildPage(fixtures),
  );
  router.setHandler('get', '/v1/leagues/{league_id}/top-scorers', () => buildPage(topScorers));
  router.setHandler('get', '/v1/leagues/{league_id}/teams/{team_id}/players', () =>
    buildPage([buildPlayerSummary()]),
  );
  router.setHandler('post', '/v1/leagues/{league_id}/fixtures', () => buildFixture());
  router.setHandler('post', '/v1/leagues/{league_id}/fixtures/preview', () =>
    buildPage([buildFixture()]),
  );
  router.setHandler('post', '/v1/leagues/{league_id}/fixtures/generate', () => ({
    roundCount: 1,
    fixtureCount: 1,
  }));
  router.setHandler('post', '/v1/leagues/{league_id}/results', () => {});
  router.setHandler('post', '/v1/leagues/{league_id}/rounds/{round_number}/move', () => {});
  router.setHandler('post', '/v1/fixtures/{fixture_id}/walkover', () => {});
  return { fixtures, topScorers };
}
