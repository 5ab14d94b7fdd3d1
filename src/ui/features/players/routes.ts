import type { PlayersRouteParams } from '@ui/shared/navigation/params/players';
import type { RouteTable } from '@ui/shared/navigation/types';
import { PlayerProfileScreen } from './screens/PlayerProfileScreen';
import { RankingsScreen } from './screens/RankingsScreen';

export const playersRoutes: RouteTable<PlayersRouteParams> = {
  PlayerProfile: { component: PlayerProfileScreen, path: 'players/:playerId' },
  Rankings: { component: RankingsScreen, path: 'rankings' },
};
