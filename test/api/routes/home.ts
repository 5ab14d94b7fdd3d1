import type { Home } from '@data/queries/home';
import type { FakeRouter } from '../FakeRouter';

export function registerHomeRoutes(router: FakeRouter) {
  const home: Home = {
    hasTeam: false,
    unreadNotificationCount: 0,
    schedule: { featured: null, upcoming: [] },
    invites: [],
    unratedFixtures: [],
    friendActivities: [],
  };
  router.setHandler('get', '/v1/me/home', () => home);
  return { home };
}
