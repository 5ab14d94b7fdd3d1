import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { StatsRouteParams } from '@ui/shared/navigation/params/stats';
import type { RouteTable } from '@ui/shared/navigation/types';

export const statsRoutes: RouteTable<StatsRouteParams> = {
  Stats: { component: PendingScreen, path: 'stats' },
  LogActivity: { component: PendingScreen, path: 'log-activity' },
};
