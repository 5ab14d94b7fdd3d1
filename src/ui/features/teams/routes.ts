import type { TeamsRouteParams } from '@ui/shared/navigation/params/teams';
import type { RouteTable } from '@ui/shared/navigation/types';
import { CreateTeamScreen } from './screens/CreateTeamScreen';
import { EditTeamScreen } from './screens/EditTeamScreen';
import { JoinTeamScreen } from './screens/JoinTeamScreen';
import { TeamDetailScreen } from './screens/TeamDetailScreen';

export const teamsRoutes: RouteTable<TeamsRouteParams> = {
  TeamDetail: { component: TeamDetailScreen, path: 'teams/:teamId' },
  CreateTeam: { component: CreateTeamScreen, path: 'new-team', isModal: true },
  EditTeam: { component: EditTeamScreen, path: 'teams/:teamId/edit', isModal: true },
  JoinTeam: { component: JoinTeamScreen, path: 'join/:code?', isModal: true },
};
