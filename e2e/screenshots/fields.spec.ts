import type { Page } from '@playwright/test';
import { advanceClock, createTeam, createUser, getData, getSeededUser } from '../support/api';
import {
  createBookableVenue,
  createHold,
  createPaidBooking,
  payWithTestCard,
  SALTO,
} from '../support/bookings';
import { HOUR_SECONDS } from '../support/events';
import { captureSubmission } from '../support/forms';
import { closeScreen, markQueriesStale, openPath, refetchQueries } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getButton, getText, test } from '../support/test';

const LONG_NAME = 'Complejo Deportivo Municipal Hermanos Wanderers 50';
const PITCH_SVG = `<svg viewBox="0 0 160 90">
  <path d="M0 0h160v30H0z" fill="skyblue"/>
  <path d="M0 30h160v60H0z" fill="forestgreen"/>
  <path d="M30 36h100l24 40H6zM80 36v40M62 54a18 7 0 1 0 0-.1" fill="none" stroke="white"/>
</svg>`;

async function overrideResponse(page: Page, url: string | RegExp, fields: object): Promise<void> {
  await page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test('search and venue', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'fields');
  await captureScreen(page, 'fields/search');
  await getButton(page, 'Enlarge map').click();
  await captureScreen(page, 'fields/search-large-map');
  await getButton(page, 'Shrink map').click();
  await getButton(page, /^Day:/).click();
  await getButton(page, 'Next month').click();
  await page
    .getByRole('radio', { name: /^Tuesday/ })
    .first()
    .click();
  await getButton(page, /^Time of day/).click();
  await page.getByRole('radio', { name: 'Morning' }).click();
  await getText(page, /^No free morning slots/)
    .first()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields/search-filtered');
  await getButton(page, /^Day:/).click();
  await captureScreen(page, 'fields/day-sheet');
  await getButton(page, 'Any day').click();
  await getButton(page, /^Complejo La Farola/).click();
  await page
    .getByRole('radio', { name: /day \d+ / })
    .nth(4)
    .click();
  await getButton(page, /^\d\d:00, \$/)
    .nth(2)
    .click();
  await captureScreen(page, 'fields/venue');
  await getButton(page, 'Back').click();
  await getButton(page, /^Search area/).click();
  await page.getByLabel('Search cities').fill('london');
  await getButton(page, 'London, United Kingdom').click();
  await getButton(page, /^Canalside/).waitFor();
  await captureScreen(page, 'fields/search-without-map');
  await getButton(page, 'My bookings').click();
  await captureScreen(page, 'fields/bookings');
});

test('empty states', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor', { cityId: 2886242 }), 'fields', {
    permissions: [],
  });
  await getButton(page, 'Use my location').click();
  await captureScreen(page, 'fields/search-empty');
  await getButton(page, /^Pitch size/).click();
  await captureScreen(page, 'fields/size-sheet');
  await page.getByRole('radio', { name: '11-a-side' }).click();
  await captureScreen(page, 'fields/search-empty-size');
  await getButton(page, 'My bookings').click();
  await captureScreen(page, 'fields/bookings-empty');
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'fields/bookings-past-empty');
});

test('venues that cannot be booked', async ({ openApp }) => {
  const venue = await createBookableVenue();
  const page = await openApp(await createUser('Sam Okafor'));
  const slotsPattern = /\/slots\?/;
  await page.route(slotsPattern, route => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openPath(page, venue.path);
  await captureScreen(page, 'fields/venue-without-slots');
  await page.unroute(slotsPattern);

  const overridesByName = {
    'fields/venue-without-online-booking': { isOnlineBookingAvailable: false },
    'fields/venue-without-pitches': { pitches: [] },
  };
  for (const [name, overrides] of Object.entries(overridesByName)) {
    await overrideResponse(page, `**/v1/venues/${venue.venueId}`, overrides);
    await closeScreen(page);
    await markQueriesStale(page);
    await openPath(page, venue.path);
    await captureScreen(page, name);
  }
});

test('a venue with a photo', async ({ openApp }) => {
  const { operator, venueId } = await createBookableVenue('Parque Harriague');
  const page = await openApp(operator, `venue-admin/${venueId}?tab=settings`);
  const photoPage = await page.context().newPage();
  await photoPage.setContent(PITCH_SVG);
  const buffer = await photoPage.locator('svg').screenshot();
  await photoPage.close();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a venue photo').click();
  await (await fileChooser).setFiles({ name: 'pitch.png', mimeType: 'image/png', buffer });
  await getButton(page, 'Change photo').waitFor();
  await captureScreen(page, 'venueAdmin/settings-photo');
  // Other tests add venues at the same position, so the list is narrowed to this one.
  const query = { cityId: SALTO.cityId, limit: 100 };
  const { items } = await getData(operator.api.GET('/v1/venues', { params: { query } }));
  await overrideResponse(page, /\/v1\/venues\?/, {
    items: items.filter(({ id }) => id === venueId),
    nextCursor: null,
  });
  await openPath(page, 'fields');
  await captureScreen(page, 'fields/search-photo');
  await getButton(page, /^Parque Harriague/).click();
  await captureScreen(page, 'fields/venue-photo');
});

test('a booking within 24 hours and after the game', { tag: '@clock' }, async ({ openApp }) => {
  const player = await createUser('Leah Novak');
  const venue = await createBookableVenue();
  const booking = await createPaidBooking(player, venue);
  await advanceClock((Date.parse(booking.startsAt) - Date.now()) / 1000 - 3 * HOUR_SECONDS);
  const hold = await createHold(player, venue, '21:00');
  const page = await openApp(player, `checkout/${hold.id}`);
  await getText(page, /^No refund$/).waitFor();
  await captureScreen(page, 'fields/checkout-non-refundable');
  const params = { path: { booking_id: hold.id } };
  await getData(player.api.DELETE('/v1/bookings/{booking_id}/hold', { params }));
  await getText(page, 'This slot is no longer held').waitFor();
  await captureScreen(page, 'fields/checkout-released');
  await openPath(page, `bookings/${booking.id}`);
  await captureScreen(page, 'fields/receipt-non-refundable');
  await advanceClock(5 * HOUR_SECONDS);
  await getButton(page, 'My bookings').click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await captureScreen(page, 'fields/bookings-past');
  await getButton(page, /^Canalside Arena/).click();
  await captureScreen(page, 'fields/receipt-played');
});

test('checkout and receipt', { tag: '@clock' }, async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  await createTeam(manager, 'Marsh Athletic');
  const hold = await createHold(manager, await createBookableVenue(LONG_NAME));
  const page = await openApp(manager, `checkout/${hold.id}`);
  await getButton(page, /^Just for me/).click();
  await page.getByRole('radio', { name: 'Marsh Athletic' }).click();
  await captureScreen(page, 'fields/checkout');
  await getButton(page, /^Pay /).click();
  await captureScreen(page, 'fields/payment-sheet');
  await getButton(page, 'Close').click();
  await payWithTestCard(page, 'Declines');
  await captureScreen(page, 'fields/checkout-declined');
  await captureSubmission(page, 'BookingCheckout', /^Pay /);
  await payWithTestCard(page, 'Times out');
  await captureScreen(page, 'fields/checkout-timeout');
  await advanceClock(60);
  await getText(page, 'The pitch is yours').waitFor();
  await getButton(page, 'Turn on').click();
  await getButton(page, 'Allow').click();
  await captureScreen(page, 'fields/receipt');
  await getButton(page, 'Cancel booking').click();
  await captureScreen(page, 'fields/cancel-sheet');
  await getButton(page, 'Cancel and refund').click();
  await getText(page, 'Booking cancelled').waitFor();
  await captureScreen(page, 'fields/receipt-refunded');
  await overrideResponse(page, `**/v1/bookings/${hold.id}`, { isRefundPending: true });
  await refetchQueries(page);
  await getText(page, /is on its way/).waitFor();
  await captureScreen(page, 'fields/receipt-refund-pending');
});

test('expired, lost and offline holds', { tag: '@clock' }, async ({ openApp }) => {
  const venue = await createBookableVenue(LONG_NAME, LONG_NAME);
  const player = await createUser('Leah Novak');
  const page = await openApp(player, `checkout/${(await createHold(player, venue)).id}`);
  await advanceClock(11 * 60);
  await createHold(venue.operator, venue);
  await captureScreen(page, 'fields/checkout-expired');
  await getButton(page, 'Hold it again').click();
  await captureScreen(page, 'fields/conflict-sheet');
  await overrideResponse(page, /alternative/, { items: [] });
  await refetchQueries(page);
  await getText(page, /^Nothing else is free/).waitFor();
  await captureScreen(page, 'fields/conflict-sheet-empty');
  await page.unroute(/alternative/);
  await refetchQueries(page);
  await getButton(page, /^Book 20:00/).click();
  await page.getByRole('timer').waitFor();
  await page.context().setOffline(true);
  await getButton(page, /^Pay /).click();
  await captureScreen(page, 'fields/checkout-offline');
  await captureScreen(await openApp(player, venue.path), 'fields/venue-long-name');
});
