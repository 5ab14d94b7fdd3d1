import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { LeaguesRouteParams } from '@ui/shared/navigation/params/leagues';
import type { RouteTable } from '@ui/shared/navigation/types';

export const leaguesRoutes: RouteTable<LeaguesRouteParams> = {
  LeagueDetail: { component: PendingScreen, path: 'leagues/:leagueId' },
  FixtureDetail: { component: PendingScreen, path: 'fixtures/:fixtureId' },
  TeamProfile: { component: PendingScreen, path: 'team-profiles/:teamId' },
};
