import type { FreeSlot, Pitch, Slot, Venue, VenueSearchResult } from '@data/queries/venues';
import { LONDON } from './users';

/** Thursday 14 January, 19:00 to 20:00. */
export const SLOT_RANGE = { startsAt: '2027-01-14T19:00:00Z', endsAt: '2027-01-14T20:00:00Z' };

export function buildPitch(overrides: Partial<Pitch> = {}): Pitch {
  return {
    id: 'pitch-1',
    name: 'Pitch 1',
    size: 5,
    slotMinutes: 60,
    pricePerSlot: '54.00',
    currency: 'GBP',
    peakPrices: [],
    ...overrides,
  };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return {
    id: 'venue-1',
    name: 'Canalside Arena',
    address: '12 Towpath Road',
    city: LONDON,
    lat: LONDON.lat,
    lng: LONDON.lng,
    timezone: LONDON.timezone,
    photoUrl: null,
    surface: 'artificial',
    facilities: ['showers'],
    openHours: [{ weekday: 5, opensAt: '18:00', closesAt: '02:00' }],
    pitches: [buildPitch()],
    defaultCurrency: 'GBP',
    firstBookableDate: '2027-01-08',
    lastBookableDate: '2028-02-12',
    isOnlineBookingAvailable: true,
    isOperator: false,
    ...overrides,
  };
}

export function buildSlot(overrides: Partial<Slot> = {}): Slot {
  return {
    ...SLOT_RANGE,
    price: '54.00',
    currency: 'GBP',
    status: 'free',
    timeOfDay: 'evening',
    ...overrides,
  };
}

export function buildFreeSlot(overrides: Partial<FreeSlot> = {}): FreeSlot {
  return { ...SLOT_RANGE, price: '54.00', currency: 'GBP', pitch: buildPitch(), ...overrides };
}

export function buildVenueSearchResult(
  overrides: Partial<VenueSearchResult> = {},
): VenueSearchResult {
  return {
    ...buildVenue(),
    distanceMeters: 1200,
    pitchSizes: [5, 7],
    minPrice: '54.00',
    currency: 'GBP',
    freeSlots: [buildFreeSlot()],
    freeSlotsDate: '2027-01-14',
    ...overrides,
  };
}
