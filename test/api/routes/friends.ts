import type { PlayerSummary } from '@data/api/types';
import type { Friend } from '@data/queries/friends';
import { buildPage, type FakeRouter } from '../FakeRouter';

export function registerFriendsRoutes(router: FakeRouter) {
  const friends: Friend[] = [];
  const friendRequests: Friend[] = [];
  const blockedPlayers: PlayerSummary[] = [];

  router.setHandler('get', '/v1/me/friends', ({ query }) =>
    buildPage(query.get('status') === 'pending' ? friendRequests : friends),
  );
  router.setHandler('get', '/v1/me/friends/{player_id}', ({ path }) => ({
    status:
      [...friends, ...friendRequests].find(({ player }) => player.id === path.player_id)?.status ??
      'none',
  }));
  router.setHandler('put', '/v1/me/friends/{player_id}', () => ({ status: 'requestSent' }));
  router.setHandler('delete', '/v1/me/friends/{player_id}', () => {
    friendRequests.shift();
  });
  router.setHandler('get', '/v1/me/blocks', () => buildPage(blockedPlayers));
  router.setHandler('put', '/v1/me/blocks/{player_id}', () => {});
  router.setHandler('delete', '/v1/me/blocks/{player_id}', () => {
    blockedPlayers.shift();
  });
  router.setHandler('post', '/v1/reports', () => ({ id: 'report-1' }));
  return { friends, friendRequests, blockedPlayers };
}
