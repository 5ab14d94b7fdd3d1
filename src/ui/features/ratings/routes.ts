import type { RatingsRouteParams } from '@ui/shared/navigation/params/ratings';
import type { RouteTable } from '@ui/shared/navigation/types';
import { RatePlayersScreen } from './screens/RatePlayersScreen';

export const ratingsRoutes: RouteTable<RatingsRouteParams> = {
  RatePlayers: { component: RatePlayersScreen, path: 'fixtures/:fixtureId/rate', isModal: true },
};
