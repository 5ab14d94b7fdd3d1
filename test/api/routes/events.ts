import type { AgendaItem, EventDetail } from '@data/queries/events';
import { applyAnswer } from '@domain/availability';
import { buildEvent } from '../../factories/events';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerEventsRoutes(router: FakeRouter) {
  const events: EventDetail[] = [];
  const pastEvents: EventDetail[] = [];
  const agendaItems: AgendaItem[] = [];
  let calendarResetCount = 0;

  function updateEvent(id: string, changes: Partial<EventDetail>): EventDetail {
    return Object.assign(getRowById(events, id), changes);
  }

  router.setHandler('get', '/v1/me/agenda', () => buildPage(agendaItems));
  router.setHandler('get', '/v1/teams/{team_id}/events', ({ query }) =>
    buildPage(query.get('period') === 'past' ? pastEvents : events),
  );
  router.setHandler(
    'post',
    '/v1/teams/{team_id}/events',
    ({ body: { title, type, startsAt, endsAt } }) => {
      const event = buildEvent({ title, type, startsAt, endsAt });
      events.push(event);
      return event;
    },
  );
  router.setHandler('get', '/v1/events/{event_id}', ({ path }) =>
    getRowById(events, path.event_id),
  );
  router.setHandler('patch', '/v1/events/{event_id}', ({ path, body }) =>
    updateEvent(path.event_id, body.title ? { title: body.title } : {}),
  );
  router.setHandler('post', '/v1/events/{event_id}/cancel', ({ path }) =>
    updateEvent(path.event_id, { status: 'cancelled' }),
  );
  router.setHandler('put', '/v1/events/{event_id}/availability', ({ path, body }) =>
    updateEvent(path.event_id, applyAnswer(getRowById(events, path.event_id), body.answer)),
  );
  router.setHandler('post', '/v1/events/{event_id}/availability-requests', ({ path }) => ({
    recipientCount: getRowById(events, path.event_id).noReplyCount,
  }));
  router.setHandler('get', '/v1/me/calendar-subscription', ({ query }) => ({
    url: `https://cornerflag.example/calendars/${calendarResetCount}/${query.get('leagueId') ?? 'schedule'}.ics`,
  }));
  router.setHandler('delete', '/v1/me/calendar-subscription', () => {
    calendarResetCount += 1;
  });
  return { events, pastEvents, agendaItems };
}
