import type { LeaguesRouteParams } from '@ui/shared/navigation/params/leagues';
import type { RouteTable } from '@ui/shared/navigation/types';
import { FixtureDetailScreen } from './screens/FixtureDetailScreen';
import { LeagueDetailScreen } from './screens/LeagueDetailScreen';
import { TeamProfileScreen } from './screens/TeamProfileScreen';

export const leaguesRoutes: RouteTable<LeaguesRouteParams> = {
  LeagueDetail: { component: LeagueDetailScreen, path: 'leagues/:leagueId' },
  FixtureDetail: { component: FixtureDetailScreen, path: 'fixtures/:fixtureId' },
  TeamProfile: { component: TeamProfileScreen, path: 'team-profiles/:teamId' },
};
