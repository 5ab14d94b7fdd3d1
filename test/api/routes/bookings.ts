import type { Booking } from '@data/queries/bookings';
import { buildHold } from '../../factories/bookings';
import { buildPage, type FakeRouter, getRowById } from '../FakeRouter';

export function registerBookingsRoutes(router: FakeRouter) {
  const bookings: Booking[] = [];

  function setStatus(bookingId: string, status: Booking['status']): Booking {
    return Object.assign(getRowById(bookings, bookingId), { status, heldUntil: null });
  }

  router.setHandler('get', '/v1/me/bookings', () => buildPage(bookings));
  router.setHandler('get', '/v1/me/hold', () => ({
    booking: bookings.find(({ status }) => status === 'held') ?? null,
  }));
  router.setHandler('get', '/v1/bookings/{booking_id}', ({ path }) =>
    getRowById(bookings, path.booking_id),
  );
  router.setHandler('get', '/v1/bookings/{booking_id}/reminders', () => buildPage([]));
  router.setHandler('post', '/v1/bookings', ({ body }) => {
    const hold = buildHold({ id: `booking-${bookings.length + 1}`, startsAt: body.startsAt });
    bookings.push(hold);
    return hold;
  });
  router.setHandler('delete', '/v1/bookings/{booking_id}/hold', () => {});
  router.setHandler('post', '/v1/bookings/{booking_id}/payment', ({ path }) => ({
    publicKey: 'public-key',
    clientSecret: 'client-secret',
    requiresAuthorization: !getRowById(bookings, path.booking_id).isCapturePending,
  }));
  router.setHandler('post', '/v1/bookings/{booking_id}/confirm', ({ path }) =>
    setStatus(path.booking_id, 'paid'),
  );
  router.setHandler('post', '/v1/bookings/{booking_id}/cancel', ({ path }) =>
    setStatus(path.booking_id, 'refunded'),
  );
  return { bookings };
}
