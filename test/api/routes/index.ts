import type { FakeRouter } from '../FakeRouter';
import { registerAccountRoutes } from './account';
import { registerPlayerSearchRoutes } from './playerSearch';
import { registerTeamsRoutes } from './teams';

/** Registers every feature's routes and returns their in-memory tables. */
export function registerRoutes(router: FakeRouter) {
  return {
    ...registerAccountRoutes(router),
    ...registerPlayerSearchRoutes(router),
    ...registerTeamsRoutes(router),
  };
}
