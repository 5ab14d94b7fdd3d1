import type { Ranking } from '@data/queries/rankings';
import { buildPlayerProfile } from '../../factories/players';
import { type FakeRouter, getRowById } from '../FakeRouter';

export function registerPlayersRoutes(router: FakeRouter) {
  const playerProfiles = [
    buildPlayerProfile({ id: 'user-1', displayName: 'Sam Okafor', isMe: true }),
  ];
  const ranking: Ranking = {
    items: [],
    nextCursor: null,
    computedAt: '2027-01-08T11:48:00Z',
    me: {
      ratingCount: 1,
      missingRatingCount: 2,
      ratingAvg: null,
      score: null,
      rank: null,
      movement: null,
      topPercent: null,
    },
    formula: { priorRatingCount: 5, priorScore: 6, minRatingCount: 3 },
  };

  router.setHandler('get', '/v1/players/{player_id}', ({ path }) =>
    getRowById(playerProfiles, path.player_id),
  );
  router.setHandler('get', '/v1/rankings', () => ranking);
  return { playerProfiles, ranking };
}
