export type EventsRouteParams = {
  EventDetail: { eventId: string };
  CreateEvent: { teamId: string };
};
