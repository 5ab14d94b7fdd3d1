import type { LeagueAdminRouteParams } from '@ui/shared/navigation/params/leagueAdmin';
import type { RouteTable } from '@ui/shared/navigation/types';
import { AddFixtureScreen } from './screens/AddFixtureScreen';
import { AddLeagueTeamsScreen } from './screens/AddLeagueTeamsScreen';
import { AdjustPointsScreen } from './screens/AdjustPointsScreen';
import { ClaimTeamScreen } from './screens/ClaimTeamScreen';
import { CreateLeagueScreen } from './screens/CreateLeagueScreen';
import { EditLeagueScreen } from './screens/EditLeagueScreen';
import { EnterResultsScreen } from './screens/EnterResultsScreen';
import { GenerateFixturesScreen } from './screens/GenerateFixturesScreen';
import { LeagueAdminsScreen } from './screens/LeagueAdminsScreen';
import { LeagueTeamsScreen } from './screens/LeagueTeamsScreen';
import { ManageLeagueScreen } from './screens/ManageLeagueScreen';
import { MoveFixtureScreen } from './screens/MoveFixtureScreen';
import { MoveRoundScreen } from './screens/MoveRoundScreen';
import { RenameLeagueTeamScreen } from './screens/RenameLeagueTeamScreen';

export const leagueAdminRoutes: RouteTable<LeagueAdminRouteParams> = {
  CreateLeague: { component: CreateLeagueScreen, path: 'new-league', isModal: true },
  ManageLeague: { component: ManageLeagueScreen, path: 'leagues/:leagueId/manage' },
  EditLeague: { component: EditLeagueScreen, path: 'leagues/:leagueId/edit', isModal: true },
  LeagueAdmins: { component: LeagueAdminsScreen, path: 'leagues/:leagueId/admins' },
  LeagueTeams: { component: LeagueTeamsScreen, path: 'leagues/:leagueId/teams' },
  AddLeagueTeams: {
    component: AddLeagueTeamsScreen,
    path: 'leagues/:leagueId/add-teams',
    isModal: true,
  },
  RenameLeagueTeam: {
    component: RenameLeagueTeamScreen,
    path: 'leagues/:leagueId/teams/:teamId/rename',
    isModal: true,
  },
  ClaimTeam: { component: ClaimTeamScreen, path: 'claim/:code?', isModal: true },
  GenerateFixtures: {
    component: GenerateFixturesScreen,
    path: 'leagues/:leagueId/generate',
    isModal: true,
  },
  AddFixture: { component: AddFixtureScreen, path: 'leagues/:leagueId/new-fixture', isModal: true },
  MoveFixture: {
    component: MoveFixtureScreen,
    path: 'leagues/:leagueId/fixtures/:fixtureId/move',
    isModal: true,
  },
  MoveRound: {
    component: MoveRoundScreen,
    path: 'leagues/:leagueId/rounds/:round/move',
    isModal: true,
  },
  EnterResults: {
    component: EnterResultsScreen,
    path: 'leagues/:leagueId/rounds/:round/results',
    isModal: true,
  },
  AdjustPoints: { component: AdjustPointsScreen, path: 'leagues/:leagueId/points', isModal: true },
};
