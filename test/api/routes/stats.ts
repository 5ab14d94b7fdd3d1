import { buildStats, MATCH_STATS, PRO_PLAYER } from '../../factories/stats';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerStatsRoutes(router: FakeRouter) {
  const stats = buildStats();
  const proPlayers = [PRO_PLAYER];

  router.setHandler('get', '/v1/me/stats', () => stats);
  router.setHandler('get', '/v1/players/{player_id}/match-stats', () => MATCH_STATS);
  router.setHandler('get', '/v1/pro-players', () => buildPage(proPlayers));
  return { stats, proPlayers };
}
