import type { Booking } from '@data/queries/bookings';
import type { VenueBooking } from '@data/queries/venueSchedule';
import { buildPlayerSummary } from './users';
import { buildPitch, buildVenue, SLOT_RANGE } from './venues';

export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    ...SLOT_RANGE,
    id: 'booking-1',
    reference: 'K7M2-9QXD',
    kind: 'online',
    status: 'paid',
    venue: buildVenue(),
    pitch: buildPitch(),
    team: null,
    amount: '54.00',
    amountPerPlayer: '5.40',
    currency: 'GBP',
    heldUntil: null,
    isCapturePending: false,
    isRefundPending: false,
    cardBrand: 'Visa',
    cardLast4: '4242',
    cancelDeadline: '2027-01-13T19:00:00Z',
    canCancel: true,
    ...overrides,
  };
}

/** A hold taken at SERVER_TIME. */
export function buildHold(overrides: Partial<Booking> = {}): Booking {
  return buildBooking({ status: 'held', heldUntil: '2027-01-08T12:10:00Z', ...overrides });
}

export function buildVenueBooking(overrides: Partial<VenueBooking> = {}): VenueBooking {
  return {
    ...buildBooking(),
    player: buildPlayerSummary(),
    teamName: null,
    note: '',
    isWeekly: false,
    ...overrides,
  };
}
