import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { ScoutingRouteParams } from '@ui/shared/navigation/params/scouting';
import type { RouteTable } from '@ui/shared/navigation/types';

export const scoutingRoutes: RouteTable<ScoutingRouteParams> = {
  Scout: { component: PendingScreen, path: 'scout' },
  DreamTeams: { component: PendingScreen, path: 'dream-teams' },
};
