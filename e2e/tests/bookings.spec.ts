import { advanceClock, createTeam, createUser, getData, listMail } from '../support/api';
import {
  createBookableVenue,
  createHold,
  getBookingStatus,
  payWithTestCard,
} from '../support/bookings';
import { expect, getButton, getText, test } from '../support/test';

test('acceptance 7: a booking clash is blocked', async ({ openApp }) => {
  const venue = await createBookableVenue();
  const users = [await createUser('Leah Novak'), await createUser('Tom Reid')];
  const pages = await Promise.all(users.map(user => openApp(user, venue.path)));
  // Neither request leaves before both users have tapped, or the live grid would disable the slot.
  let releaseRequests = (): void => {};
  const requestBarrier = new Promise<void>(resolve => (releaseRequests = resolve));
  const responses = pages.map(page => page.waitForResponse('**/v1/bookings'));
  for (const page of pages) {
    await page.route('**/v1/bookings', route => requestBarrier.then(() => route.continue()));
    await getButton(page, '19:00, £54').click();
  }

  releaseRequests();

  const statuses = (await Promise.all(responses)).map(response => response.status());
  expect([...statuses].sort()).toEqual([201, 409]);
  await expect(getText(pages[statuses.indexOf(201)]!, /Held for you for/)).toBeVisible();
  await expect(getText(pages[statuses.indexOf(409)]!, 'Slot no longer available')).toBeVisible();
});

test('acceptance 8: a payment completes a booking', async ({ openApp }) => {
  const venue = await createBookableVenue();
  const player = await createUser('Leah Novak');
  const otherPage = await openApp(await createUser('Tom Reid'), venue.path);
  const page = await openApp(player, venue.path);
  await getButton(page, '19:00, £54').click();
  await getButton(page, 'Continue').click();

  await payWithTestCard(page);

  await expect(getText(page, 'The pitch is yours')).toBeVisible();
  await expect(getButton(otherPage, '19:00, Booked')).toBeDisabled();
  expect((await getData(player.api.GET('/v1/me/bookings'))).items).toMatchObject([
    { status: 'paid' },
  ]);
  await expect
    .poll(async () => (await listMail(player.email)).map(mail => mail.subject))
    .toContain('Your receipt for Canalside Arena');
});

test('acceptance 9: an expired hold is released', async ({ openApp }) => {
  const player = await createUser('Leah Novak');
  const hold = await createHold(player, await createBookableVenue());
  const page = await openApp(player, `checkout/${hold.id}`);
  await expect(page.getByRole('timer')).toBeVisible();

  await advanceClock(11 * 60);

  await expect(getText(page, 'Your hold has expired')).toBeVisible();
  expect(await getBookingStatus(player, hold.id)).toBe('expired');
  await getButton(page, 'Choose another slot').click();
  await expect(getButton(page, '19:00, £54')).toBeEnabled();
});

test('the payment sheet is three taps from Home', async ({ openApp }) => {
  const page = await openApp(await createUser('Leah Novak'));

  await page.getByRole('tab', { name: 'Fields' }).click();
  await getButton(page, /^Book .* at Complejo La Farola/)
    .last()
    .click();
  await getButton(page, /^Pay /).click();

  await expect(page.getByLabel('Card number')).toBeVisible();
});

test('a hold is resumed after a restart, and released by backing out', async ({ openApp }) => {
  const player = await createUser('Leah Novak');
  const hold = await createHold(player, await createBookableVenue());
  const page = await openApp(player, 'fields');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Back').click();

  await expect.poll(() => getBookingStatus(player, hold.id)).toBe('cancelled');
});

test('a payment succeeds after a decline and a timeout', async ({ openApp }) => {
  const player = await createUser('Leah Novak');
  const hold = await createHold(player, await createBookableVenue());
  const page = await openApp(player, `checkout/${hold.id}`);

  await payWithTestCard(page, 'Declines');
  await expect(getText(page, /Your card was declined/)).toBeVisible();
  await payWithTestCard(page, 'Times out');
  await getButton(page, 'Check payment').click();

  await expect(getText(page, 'The pitch is yours')).toBeVisible();
});

test("a team's booking joins its schedule and leaves it on cancellation", async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const team = await createTeam(manager, 'Dalston City');
  const hold = await createHold(manager, await createBookableVenue());
  const schedulePage = await openApp(manager, `teams/${team.id}`);
  const page = await openApp(manager, `checkout/${hold.id}`);

  await getButton(page, /^Just for me/).click();
  await page.getByRole('radio', { name: 'Dalston City' }).click();
  await payWithTestCard(page);
  await expect(getText(schedulePage, /Canalside Arena/)).toBeVisible();
  await getButton(page, 'Cancel booking').click();
  await getButton(page, 'Cancel and refund').click();

  await expect(getText(page, '£54.00 has been refunded to your card.')).toBeVisible();
  expect((await getData(manager.api.GET('/v1/me/reminders'))).items).toEqual([]);
});

test('an operator lists a venue that a player then books', async ({ openApp }) => {
  const profile = { cityId: 3441243 };
  const venueName = `Arena ${Date.now()}`;
  const operatorPage = await openApp(await createUser('Nora Quiroga', profile), 'venue-admin');
  await getButton(operatorPage, 'List a venue').first().click();
  await operatorPage.getByLabel('Venue name').fill(venueName);
  await getButton(operatorPage, 'List venue').click();
  await getButton(operatorPage, 'Add a pitch').click();
  await operatorPage.getByLabel('Price per slot').fill('1500,50');
  await getButton(operatorPage, 'Save').click();
  await operatorPage
    .getByRole('radio', { name: /day \d+ / })
    .nth(9)
    .click();

  const playerPage = await openApp(await createUser('Leah Novak', profile), 'fields');
  await getButton(playerPage, new RegExp(`^${venueName}`)).click();
  await playerPage
    .getByRole('radio', { name: /day \d+ / })
    .nth(2)
    .click();
  await getButton(playerPage, '19:00, $1,500.50').click();
  await getButton(playerPage, 'Continue').click();
  await payWithTestCard(playerPage);

  await expect(getButton(operatorPage, 'Leah Novak, Online, 19:00, Pitch 1')).toBeVisible();
});

test('an operator closes a venue', async ({ openApp }) => {
  const { operator, venueId } = await createBookableVenue();
  const page = await openApp(operator, `venue-admin/${venueId}?tab=settings`);

  await getButton(page, 'Close venue').click();
  await getButton(page.getByRole('dialog'), 'Close venue').click();

  await expect(getText(page, 'Run a venue?')).toBeVisible();
});
