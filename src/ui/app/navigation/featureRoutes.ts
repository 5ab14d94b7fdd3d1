import { accountRoutes } from '@ui/features/account';
import { activitiesRoutes } from '@ui/features/activities';
import { authRoutes } from '@ui/features/auth';
import { chatRoutes } from '@ui/features/chat';
import { eventsRoutes } from '@ui/features/events';
import { fieldsRoutes } from '@ui/features/fields';
import { friendsRoutes } from '@ui/features/friends';
import { invitesRoutes } from '@ui/features/invites';
import { leagueAdminRoutes } from '@ui/features/leagueAdmin';
import { leaguesRoutes } from '@ui/features/leagues';
import { notificationsRoutes } from '@ui/features/notifications';
import { playersRoutes } from '@ui/features/players';
import { ratingsRoutes } from '@ui/features/ratings';
import { safetyRoutes } from '@ui/features/safety';
import { scoutingRoutes } from '@ui/features/scouting';
import { statsRoutes } from '@ui/features/stats';
import { teamsRoutes } from '@ui/features/teams';
import { venueAdminRoutes } from '@ui/features/venueAdmin';
import type { FeatureRouteParams } from '@ui/shared/navigation/params';
import type { RouteTable } from '@ui/shared/navigation/types';

export const featureRoutes: RouteTable<FeatureRouteParams> = {
  ...accountRoutes,
  ...activitiesRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...eventsRoutes,
  ...fieldsRoutes,
  ...friendsRoutes,
  ...invitesRoutes,
  ...leagueAdminRoutes,
  ...leaguesRoutes,
  ...notificationsRoutes,
  ...playersRoutes,
  ...ratingsRoutes,
  ...safetyRoutes,
  ...scoutingRoutes,
  ...statsRoutes,
  ...teamsRoutes,
  ...venueAdminRoutes,
};
