import type { InvitesRouteParams } from '@ui/shared/navigation/params/invites';
import type { RouteTable } from '@ui/shared/navigation/types';
import { InvitePlayersScreen } from './screens/InvitePlayersScreen';

export const invitesRoutes: RouteTable<InvitesRouteParams> = {
  InvitePlayers: { component: InvitePlayersScreen, path: 'teams/:teamId/invite' },
};
