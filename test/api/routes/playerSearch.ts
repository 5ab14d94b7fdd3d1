import type { PlayerSearchResult } from '@data/queries/playerSearch';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerPlayerSearchRoutes(router: FakeRouter) {
  const playerSearchResults: PlayerSearchResult[] = [];

  router.setHandler('get', '/v1/players', () => buildPage(playerSearchResults));
  return { playerSearchResults };
}
