import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { PlayersRouteParams } from '@ui/shared/navigation/params/players';
import type { RouteTable } from '@ui/shared/navigation/types';

export const playersRoutes: RouteTable<PlayersRouteParams> = {
  PlayerProfile: { component: PendingScreen, path: 'players/:playerId' },
  Rankings: { component: PendingScreen, path: 'rankings' },
};
