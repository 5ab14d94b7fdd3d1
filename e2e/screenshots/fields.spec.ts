import { advanceClock, createTeam, createUser, getSeededUser } from '../support/api';
import {
  createBookableVenue,
  createHold,
  createPaidBooking,
  payWithTestCard,
} from '../support/bookings';
import { HOUR_SECONDS } from '../support/events';
import { captureSubmission } from '../support/forms';
import { closeScreen, markQueriesStale, openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getButton, getText, test } from '../support/test';

const LONG_NAME = 'Complejo Deportivo Municipal Hermanos Wanderers 50';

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
  await getText(page, /^No free slots/)
    .first()
    .waitFor();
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
    await page.route(`**/v1/venues/${venue.venueId}`, async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
    });
    await closeScreen(page);
    await markQueriesStale(page);
    await openPath(page, venue.path);
    await captureScreen(page, name);
  }
});

test('a booking within 24 hours and after the game', { tag: '@clock' }, async ({ openApp }) => {
  const player = await createUser('Leah Novak');
  const booking = await createPaidBooking(player, await createBookableVenue());
  await advanceClock((Date.parse(booking.startsAt) - Date.now()) / 1000 - 3 * HOUR_SECONDS);
  const page = await openApp(player, `bookings/${booking.id}`);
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
  await getButton(page, /^Book 20:00/).click();
  await page.getByRole('timer').waitFor();
  await page.context().setOffline(true);
  await getButton(page, /^Pay /).click();
  await captureScreen(page, 'fields/checkout-offline');
  await captureScreen(await openApp(player, venue.path), 'fields/venue-long-name');
});
