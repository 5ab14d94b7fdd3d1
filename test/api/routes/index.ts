import type { FakeRouter } from '../FakeRouter';
import { registerAccountRoutes } from './account';
import { registerFriendsRoutes } from './friends';
import { registerInvitesRoutes } from './invites';
import { registerPlayerSearchRoutes } from './playerSearch';
import { registerTeamsRoutes } from './teams';

/** Registers every feature's routes and returns their in-memory tables. */
export function registerRoutes(router: FakeRouter) {
  return {
    ...registerAccountRoutes(router),
    ...registerFriendsRoutes(router),
    ...registerInvitesRoutes(router),
    ...registerPlayerSearchRoutes(router),
    ...registerTeamsRoutes(router),
  };
}
