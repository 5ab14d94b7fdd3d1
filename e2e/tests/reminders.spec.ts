import type { Locator, Page } from '@playwright/test';
import { advanceClock, createTeam, createUser, getData } from '../support/api';
import { createBookableVenue, createHold, payWithTestCard } from '../support/bookings';
import { allowNotifications, createEvent, HOUR_SECONDS } from '../support/events';
import { expect, getButton, getText, type OpenApp, test } from '../support/test';

function getSystemNotification(page: Page): Locator {
  return page.getByRole('region', { name: 'System notification' });
}

async function openHomeWithGame(openApp: OpenApp) {
  const user = await createUser('Priya Shah');
  await createEvent(user, (await createTeam(user, 'Dalston City')).id);
  const page = await openApp(user);
  await allowNotifications(page);
  return { user, page };
}

test('a reminder appears and opens the game', async ({ openApp }) => {
  const { page } = await openHomeWithGame(openApp);

  await advanceClock(6 * HOUR_SECONDS);
  await getButton(getSystemNotification(page), /^Friendly · Dalston City.*Parque Batlle/).click();

  await expect(page.getByRole('heading', { name: "Who's coming" })).toBeVisible();
});

test('each reminder arrives once', async ({ openApp }) => {
  const { page } = await openHomeWithGame(openApp);
  await getButton(page, /^Notifications/).click();

  for (const hourCount of [6, 1, 21, 1]) {
    await advanceClock(hourCount * HOUR_SECONDS);
  }

  await expect(getSystemNotification(page)).toHaveCount(2);
  await expect(getButton(page.locator('#root'), /^Friendly · Dalston City/)).toHaveCount(2);
});

test('answering No from a reminder removes the later reminder', async ({ openApp }) => {
  const { user, page } = await openHomeWithGame(openApp);
  await advanceClock(6 * HOUR_SECONDS);

  await getButton(getSystemNotification(page), 'No').click();

  await expect(page.getByRole('radio', { name: 'No' })).toBeChecked();
  await expect(getText(page, /^2 h$/)).toBeHidden();
  await expect
    .poll(async () => (await getData(user.api.GET('/v1/me/reminders'))).items)
    .toEqual([]);
});

test('a paid booking shows on Home, and its reminder appears', async ({ openApp }) => {
  const user = await createUser('Leah Novak');
  const hold = await createHold(user, await createBookableVenue());
  const homePage = await openApp(user);

  await payWithTestCard(await openApp(user, `checkout/${hold.id}`));
  await allowNotifications(homePage);
  await advanceClock((Date.parse(hold.startsAt) - Date.now()) / 1000 - 23 * HOUR_SECONDS);

  await expect(getButton(homePage, /^Canalside Arena · Pitch 1, .*19:00–20:00/)).toBeVisible();
  await expect(getSystemNotification(homePage)).toContainText('19:00 at Canalside Arena · Pitch 1');
});
