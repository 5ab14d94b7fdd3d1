import type { EventsRouteParams } from '@ui/shared/navigation/params/events';
import type { RouteTable } from '@ui/shared/navigation/types';
import { AgendaScreen } from './screens/AgendaScreen';
import { CreateEventScreen } from './screens/CreateEventScreen';
import { EditEventScreen } from './screens/EditEventScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';

export const eventsRoutes: RouteTable<EventsRouteParams> = {
  Agenda: { component: AgendaScreen, path: 'agenda' },
  EventDetail: { component: EventDetailScreen, path: 'events/:eventId' },
  CreateEvent: { component: CreateEventScreen, path: 'teams/:teamId/new-event', isModal: true },
  EditEvent: { component: EditEventScreen, path: 'events/:eventId/edit', isModal: true },
};
