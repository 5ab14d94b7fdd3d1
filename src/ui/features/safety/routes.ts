import type { SafetyRouteParams } from '@ui/shared/navigation/params/safety';
import type { RouteTable } from '@ui/shared/navigation/types';
import { BlockedPlayersScreen } from './screens/BlockedPlayersScreen';
import { CommunityRulesScreen } from './screens/CommunityRulesScreen';
import { ReportScreen } from './screens/ReportScreen';

export const safetyRoutes: RouteTable<SafetyRouteParams> = {
  Report: { component: ReportScreen, path: 'report/:targetType/:targetId', isModal: true },
  BlockedPlayers: { component: BlockedPlayersScreen, path: 'settings/blocked' },
  CommunityRules: { component: CommunityRulesScreen, path: 'rules', access: 'any' },
};
