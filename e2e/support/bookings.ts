import type { Page } from '@playwright/test';
import type { Schemas } from '@data/api/types';
import { addDays, buildInstant } from '@domain/dates';
import { createUser, getData, postDevCommand, type TestUser } from './api';
import { getButton } from './test';

// A city without seeded venues, so that these venues stay out of other tests' searches.
export const SALTO = { cityId: 3440714, lat: -31.38, lng: -57.96, timezone: 'America/Montevideo' };

export type BookableVenue = {
  operator: TestUser;
  venueId: string;
  pitchId: string;
  /** Three days from now. */
  date: string;
  /** The deep-link path of the slot grid on that date. */
  path: string;
};

/** Creates a venue with one pitch, whose hourly slots from 17:00 to 23:00 cost £54. */
export async function createBookableVenue(
  name = 'Canalside Arena',
  pitchName = 'Pitch 1',
): Promise<BookableVenue> {
  const operator = await createUser('Nora Quiroga');
  const openHours = [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
    weekday,
    opensAt: '17:00',
    closesAt: '23:00',
  }));
  const venue = await getData(
    operator.api.POST('/v1/venues', { body: { ...SALTO, name, openHours } }),
  );
  const pitch = await getData(
    operator.api.POST('/v1/venues/{venue_id}/pitches', {
      params: { path: { venue_id: venue.id } },
      body: { name: pitchName, size: 5, slotMinutes: 60, pricePerSlot: '54', currency: 'GBP' },
    }),
  );
  const date = addDays(venue.firstBookableDate, 3);
  return {
    operator,
    venueId: venue.id,
    pitchId: pitch.id,
    date,
    path: `venues/${venue.id}?date=${date}`,
  };
}

export function createHold(
  user: TestUser,
  { pitchId, date }: BookableVenue,
  localTime = '19:00',
): Promise<Schemas['BookingResponse']> {
  const startsAt = buildInstant(date, localTime, SALTO.timezone);
  return getData(user.api.POST('/v1/bookings', { body: { pitchId, startsAt } }));
}

export async function createPaidBooking(
  user: TestUser,
  venue: BookableVenue,
): Promise<Schemas['BookingResponse']> {
  const params = { path: { booking_id: (await createHold(user, venue)).id } };
  const { clientSecret } = await getData(
    user.api.POST('/v1/bookings/{booking_id}/payment', { params }),
  );
  await postDevCommand('payments/authorize', { clientSecret, cardNumber: '4242424242424242' });
  return getData(user.api.POST('/v1/bookings/{booking_id}/confirm', { params }));
}

export async function getBookingStatus(user: TestUser, bookingId: string): Promise<string> {
  const params = { path: { booking_id: bookingId } };
  return (await getData(user.api.GET('/v1/bookings/{booking_id}', { params }))).status;
}

/** Pays on the checkout screen with one of the fake sheet's test cards. */
export async function payWithTestCard(
  page: Page,
  card: 'Approves' | 'Declines' | 'Times out' = 'Approves',
): Promise<void> {
  await getButton(page, /^Pay /).click();
  const sheet = page.getByRole('dialog', { name: 'Pay by card' });
  await sheet.getByRole('radio', { name: card }).click();
  await getButton(sheet, /^Pay /).click();
}
