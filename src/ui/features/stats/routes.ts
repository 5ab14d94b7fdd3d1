import type { StatsRouteParams } from '@ui/shared/navigation/params/stats';
import type { RouteTable } from '@ui/shared/navigation/types';
import { StatsScreen } from './screens/StatsScreen';

export const statsRoutes: RouteTable<StatsRouteParams> = {
  Stats: { component: StatsScreen, path: 'stats' },
};
