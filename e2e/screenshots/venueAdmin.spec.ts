import { createUser, getData, getSeededUser } from '../support/api';
import { createBookableVenue, createHold } from '../support/bookings';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, test } from '../support/test';

test('a seeded venue', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('operator'), 'venue-admin');
  await captureScreen(page, 'venueAdmin/venues');
  await getButton(page, /^Complejo La Farola/).click();
  await page.getByRole('radio').nth(14).click();
  await captureScreen(page, 'venueAdmin/schedule');
  await getButton(page, /, Online,/)
    .first()
    .click();
  await captureScreen(page, 'venueAdmin/booking-sheet');
  await getButton(page, 'Cancel and refund').click();
  await captureScreen(page, 'venueAdmin/cancel-booking');
  await getButton(page, 'Keep it').click();
  await page.getByRole('tab', { name: 'Takings' }).click();
  await captureScreen(page, 'venueAdmin/revenue');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'venueAdmin/settings');
  await getButton(page, /^Cancha 1/).click();
  await captureScreen(page, 'venueAdmin/pitch-form');
  await getButton(page, 'Add a peak price').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'venueAdmin/pitch-form-invalid');
});

test('a new venue', async ({ openApp }) => {
  const page = await openApp(await createUser('Nora Quiroga'), 'venue-admin');
  await captureScreen(page, 'venueAdmin/venues-empty');
  await getButton(page, 'List a venue').first().click();
  await getButton(page, 'List venue').click();
  await captureScreen(page, 'venueAdmin/venue-form-invalid');
  await page.getByLabel('Venue name').fill('Complejo Deportivo Municipal Hermanos Wanderers 50');
  await captureScreen(page, 'venueAdmin/venue-form');
  await getButton(page, /^Friday/).click();
  await captureScreen(page, 'venueAdmin/hours-sheet');
  await getButton(page, 'Done').click();
  await getButton(page, 'List venue').click();
  await getButton(page, 'Add a pitch').waitFor();
  await captureScreen(page, 'venueAdmin/schedule-empty');
  await page.getByRole('tab', { name: 'Takings' }).click();
  await captureScreen(page, 'venueAdmin/revenue-empty');
});

test('a weekly booking and new hours', async ({ openApp }) => {
  const venue = await createBookableVenue();
  await createHold(await createUser('Leah Novak'), venue);
  const page = await openApp(venue.operator, `venue-admin/${venue.venueId}?date=${venue.date}`);
  await getButton(page, 'Add to diary').click();
  await page.getByLabel('Who is it for?').fill('Tom Reid');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await captureScreen(page, 'venueAdmin/manual-booking-form');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'venueAdmin/manual-booking-conflicts');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'venueAdmin/schedule-with-hold');
  await page.getByRole('radio').nth(14).click();
  await getButton(page, /^Tom Reid/).click();
  await captureScreen(page, 'venueAdmin/series-sheet');
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Details and opening hours').click();
  await getButton(page, /^Friday/).click();
  await getButton(page, 'Remove these hours').click();
  await getButton(page, 'Use for every day').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Review').click();
  await captureScreen(page, 'venueAdmin/outside-hours');
});

test('choices in the forms, and removing an operator', async ({ openApp }) => {
  const { operator, venueId } = await createBookableVenue();
  await getData(
    operator.api.POST('/v1/venues/{venue_id}/operators', {
      params: { path: { venue_id: venueId } },
      body: { userId: (await createUser('Leah Novak')).userId },
    }),
  );
  const page = await openApp(operator);
  const path = `venue-admin/${venueId}`;
  await captureSheet(page, 'venueAdmin/remove-operator', `${path}?tab=settings`, /^Remove Leah/);
  await captureSheet(page, 'venueAdmin/currency-sheet', `${path}/pitch`, /^Currency/);
  await captureSheet(page, 'venueAdmin/pitch-sheet', `${path}/new-booking`, /^Pitch:/);
  await page.getByRole('radio', { name: 'Pitch 1' }).click();
  await page.getByRole('radio', { name: 'Close pitch' }).click();
  await captureScreen(page, 'venueAdmin/closure-form');
});
