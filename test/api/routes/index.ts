import type { FakeRouter } from '../FakeRouter';
import { registerAccountRoutes } from './account';
import { registerActivitiesRoutes } from './activities';
import { registerBookingsRoutes } from './bookings';
import { registerChatRoutes } from './chat';
import { registerDreamTeamsRoutes } from './dreamTeams';
import { registerEventsRoutes } from './events';
import { registerFixturesRoutes } from './fixtures';
import { registerFriendsRoutes } from './friends';
import { registerHomeRoutes } from './home';
import { registerInvitesRoutes } from './invites';
import { registerLeaguesRoutes } from './leagues';
import { registerNotificationsRoutes } from './notifications';
import { registerPlayerSearchRoutes } from './playerSearch';
import { registerPlayersRoutes } from './players';
import { registerRatingsRoutes } from './ratings';
import { registerStatsRoutes } from './stats';
import { registerTeamsRoutes } from './teams';
import { registerVenuesRoutes } from './venues';

/** Registers every feature's routes and returns their in-memory tables. */
export function registerRoutes(router: FakeRouter) {
  return {
    ...registerAccountRoutes(router),
    ...registerActivitiesRoutes(router),
    ...registerBookingsRoutes(router),
    ...registerChatRoutes(router),
    ...registerDreamTeamsRoutes(router),
    ...registerEventsRoutes(router),
    ...registerFixturesRoutes(router),
    ...registerFriendsRoutes(router),
    ...registerHomeRoutes(router),
    ...registerInvitesRoutes(router),
    ...registerLeaguesRoutes(router),
    ...registerNotificationsRoutes(router),
    ...registerPlayerSearchRoutes(router),
    ...registerPlayersRoutes(router),
    ...registerRatingsRoutes(router),
    ...registerStatsRoutes(router),
    ...registerTeamsRoutes(router),
    ...registerVenuesRoutes(router),
  };
}
