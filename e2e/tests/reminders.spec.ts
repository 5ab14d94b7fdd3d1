import type { Locator, Page } from '@playwright/test';
import { advanceClock, createTeam, createUser, getData } from '../support/api';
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

  await expect(page.getByRole('heading', { name: 'Who’s coming' })).toBeVisible();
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
