import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { EventsRouteParams } from '@ui/shared/navigation/params/events';
import type { RouteTable } from '@ui/shared/navigation/types';

export const eventsRoutes: RouteTable<EventsRouteParams> = {
  EventDetail: { component: PendingScreen, path: 'events/:eventId' },
  CreateEvent: { component: PendingScreen, path: 'teams/:teamId/new-event' },
};
