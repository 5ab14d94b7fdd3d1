import { buildFixtureLineups } from '../../factories/ratings';
import { buildPlayerSummary } from '../../factories/users';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerRatingsRoutes(router: FakeRouter) {
  const fixtureLineups = buildFixtureLineups({ lineups: [], ratingStatus: 'noSharedFixture' });
  const lineupCandidates = [buildPlayerSummary({ id: 'user-4', displayName: 'Idris Bello' })];

  router.setHandler('get', '/v1/fixtures/{fixture_id}/lineups', () => fixtureLineups);
  router.setHandler('get', '/v1/fixtures/{fixture_id}/lineups/{team_id}/candidates', () =>
    buildPage(lineupCandidates),
  );
  router.setHandler('put', '/v1/fixtures/{fixture_id}/ratings', () => {});
  router.setHandler('put', '/v1/fixtures/{fixture_id}/appearances/{user_id}', () => {});
  router.setHandler('delete', '/v1/fixtures/{fixture_id}/appearances/{user_id}', ({ path }) => {
    for (const lineup of fixtureLineups.lineups) {
      lineup.entries = lineup.entries.filter(entry => entry.player?.id !== path.user_id);
    }
  });
  return { fixtureLineups, lineupCandidates };
}
