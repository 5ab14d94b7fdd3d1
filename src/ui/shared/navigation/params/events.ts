export type EventsRouteParams = {
  Agenda: undefined;
  EventDetail: { eventId: string };
  CreateEvent: { teamId: string };
  EditEvent: { eventId: string };
};
