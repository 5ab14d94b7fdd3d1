import type { PlayerSummary } from '@data/api/types';
import type { FreeSlot, Slot, Venue, VenueSearchResult } from '@data/queries/venues';
import type { VenueBooking } from '@data/queries/venueSchedule';
import { buildPitch, buildVenue } from '../../factories/venues';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerVenuesRoutes(router: FakeRouter) {
  const venues: Venue[] = [];
  const venueSearchResults: VenueSearchResult[] = [];
  const venueOperators: PlayerSummary[] = [];
  const venueBookings: VenueBooking[] = [];
  const slots: Slot[] = [];
  const freeSlots: FreeSlot[] = [];

  router.setHandler('get', '/v1/venues', () => buildPage(venueSearchResults));
  router.setHandler('get', '/v1/me/venues', () => buildPage(venues));
  router.setHandler('get', '/v1/venues/{venue_id}', ({ path }) =>
    getRowById(venues, path.venue_id),
  );
  router.setHandler('post', '/v1/venues', ({ body }) => {
    const venue = buildVenue({ ...body, pitches: [], isOperator: true });
    venues.push(venue);
    return venue;
  });
  router.setHandler('put', '/v1/venues/{venue_id}', ({ path, body }) =>
    Object.assign(getRowById(venues, path.venue_id), body),
  );
  router.setHandler('post', '/v1/venues/{venue_id}/pitches', ({ path, body }) => {
    const pitch = buildPitch({ name: body.name });
    getRowById(venues, path.venue_id).pitches.push(pitch);
    return pitch;
  });
  router.setHandler('get', '/v1/pitches/{pitch_id}/slots', () => buildPage(slots));
  router.setHandler('get', '/v1/pitches/{pitch_id}/alternatives', () => buildPage(freeSlots));
  router.setHandler('get', '/v1/venues/{venue_id}/operators', () => buildPage(venueOperators));
  router.setHandler('delete', '/v1/venues/{venue_id}/operators/{user_id}', ({ path }) => {
    venueOperators.splice(venueOperators.indexOf(getRowById(venueOperators, path.user_id)), 1);
  });
  router.setHandler('get', '/v1/venues/{venue_id}/schedule', () => ({
    bookings: venueBookings,
    freeSlots,
  }));
  router.setHandler('get', '/v1/venues/{venue_id}/revenue', () => ({ totals: [], days: [] }));
  router.setHandler('get', '/v1/venues/{venue_id}/bookings-outside-hours', () => buildPage([]));
  router.setHandler('post', '/v1/venues/{venue_id}/bookings/{booking_id}/cancel', () => {});
  router.setHandler('post', '/v1/pitches/{pitch_id}/manual-bookings', () => ({
    bookingIds: ['booking-1'],
    conflictDates: [],
  }));
  return { venues, venueSearchResults, venueOperators, venueBookings, slots, freeSlots };
}
