import type { AuthRouteParams } from './auth';
import type { ChatRouteParams } from './chat';
import type { EventsRouteParams } from './events';
import type { FieldsRouteParams } from './fields';
import type { LeaguesRouteParams } from './leagues';
import type { NotificationsRouteParams } from './notifications';
import type { PlayersRouteParams } from './players';
import type { ScoutingRouteParams } from './scouting';
import type { StatsRouteParams } from './stats';
import type { TeamsRouteParams } from './teams';

export type FeatureRouteParams = AuthRouteParams &
  ChatRouteParams &
  EventsRouteParams &
  FieldsRouteParams &
  LeaguesRouteParams &
  NotificationsRouteParams &
  PlayersRouteParams &
  ScoutingRouteParams &
  StatsRouteParams &
  TeamsRouteParams;
