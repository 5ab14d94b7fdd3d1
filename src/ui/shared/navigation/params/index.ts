import type { AccountRouteParams } from './account';
import type { ActivitiesRouteParams } from './activities';
import type { AuthRouteParams } from './auth';
import type { ChatRouteParams } from './chat';
import type { EventsRouteParams } from './events';
import type { FieldsRouteParams } from './fields';
import type { FriendsRouteParams } from './friends';
import type { InvitesRouteParams } from './invites';
import type { LeagueAdminRouteParams } from './leagueAdmin';
import type { LeaguesRouteParams } from './leagues';
import type { NotificationsRouteParams } from './notifications';
import type { PlayersRouteParams } from './players';
import type { RatingsRouteParams } from './ratings';
import type { SafetyRouteParams } from './safety';
import type { ScoutingRouteParams } from './scouting';
import type { StatsRouteParams } from './stats';
import type { TeamsRouteParams } from './teams';
import type { VenueAdminRouteParams } from './venueAdmin';

export type FeatureRouteParams = AccountRouteParams &
  ActivitiesRouteParams &
  AuthRouteParams &
  ChatRouteParams &
  EventsRouteParams &
  FieldsRouteParams &
  FriendsRouteParams &
  InvitesRouteParams &
  LeagueAdminRouteParams &
  LeaguesRouteParams &
  NotificationsRouteParams &
  PlayersRouteParams &
  RatingsRouteParams &
  SafetyRouteParams &
  ScoutingRouteParams &
  StatsRouteParams &
  TeamsRouteParams &
  VenueAdminRouteParams;
