import type { ScoutingRouteParams } from '@ui/shared/navigation/params/scouting';
import type { RouteTable } from '@ui/shared/navigation/types';
import { DreamTeamBoardScreen } from './screens/DreamTeamBoardScreen';
import { DreamTeamsScreen } from './screens/DreamTeamsScreen';
import { ScoutScreen } from './screens/ScoutScreen';

export const scoutingRoutes: RouteTable<ScoutingRouteParams> = {
  Scout: { component: ScoutScreen, path: 'scout' },
  DreamTeams: { component: DreamTeamsScreen, path: 'dream-teams' },
  DreamTeamBoard: {
    component: DreamTeamBoardScreen,
    path: 'dream-team/:dreamTeamId?',
    isModal: true,
  },
};
