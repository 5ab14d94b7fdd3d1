import type { FriendsRouteParams } from '@ui/shared/navigation/params/friends';
import type { RouteTable } from '@ui/shared/navigation/types';
import { FindPlayersScreen } from './screens/FindPlayersScreen';
import { FriendsScreen } from './screens/FriendsScreen';

export const friendsRoutes: RouteTable<FriendsRouteParams> = {
  Friends: { component: FriendsScreen, path: 'friends' },
  FindPlayers: { component: FindPlayersScreen, path: 'friends/search' },
};
