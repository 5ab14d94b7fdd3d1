import type { Locator } from '@playwright/test';
import {
  createActivity,
  listActivities,
  logMatchWithOneGoal,
  selectProPlayer,
  shareStatsCard,
} from '../support/activities';
import { createUser } from '../support/api';
import { disconnectFromApi, reconnectToApi } from '../support/offline';
import { expect, getButton, getText, test } from '../support/test';

const OWN_BAR_RGB = [52, 211, 153];
const OTHER_BAR_RGB = [125, 184, 251];

/** Returns the width in pixels of the longest horizontal run of one colour. */
function measureLongestRun(image: Locator, rgb: number[]): Promise<number> {
  return image.evaluate(async (element: HTMLImageElement, expectedRgb) => {
    await element.decode();
    const context = new OffscreenCanvas(element.naturalWidth, element.naturalHeight).getContext(
      '2d',
    )!;
    context.drawImage(element, 0, 0);
    const { data } = context.getImageData(0, 0, element.naturalWidth, element.naturalHeight);
    let runLength = 0;
    let maxRunLength = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      runLength = expectedRgb.every((value, channel) => data[offset + channel] === value)
        ? runLength + 1
        : 0;
      maxRunLength = Math.max(maxRunLength, runLength);
    }
    return maxRunLength;
  }, rgb);
}

test('acceptance 11: offline log syncs', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  await createActivity(user, { goals: 2 });
  const page = await openApp(user, 'me');
  await getButton(page, 'Stats & compare').click();
  await expect(page.getByRole('radio', { name: /: 2 goals$/ })).toBeVisible();
  await disconnectFromApi(page);

  await logMatchWithOneGoal(page);
  await expect(getText(page, '1 change is waiting')).toBeVisible();
  expect(await listActivities(user)).toHaveLength(1);
  await reconnectToApi(page);

  await expect(page.getByRole('radio', { name: /: 3 goals$/ })).toBeVisible();
  await expect(getText(page, '1 change is waiting')).toBeHidden();
  expect((await listActivities(user)).map(activity => activity.goals)).toEqual([1, 2]);
});

test('acceptance 12: stats card can be shared', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  await createActivity(user, { goals: 3, minutes: 135 });
  const page = await openApp(user, 'stats');
  await page.getByRole('radio', { name: 'A pro' }).click();
  await selectProPlayer(page, 'mbappe', /^Kylian Mbappé/);
  await expect(page.getByLabel('Goals per 90: Sam Okafor 2.00, Kylian Mbappé 0.56')).toBeVisible();
  await createActivity(user, { assists: 3, minutes: 135 });
  await expect(page.getByLabel('Goals per 90: Sam Okafor 1.00, Kylian Mbappé 0.56')).toBeVisible();

  const png = await shareStatsCard(page);

  // A PNG's header has its width at byte 16 and its height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
  const image = page.getByRole('dialog', { name: 'Share sheet' }).getByRole('img');
  const ownBarWidth = await measureLongestRun(image, OWN_BAR_RGB);
  expect(ownBarWidth).toBeGreaterThan(400);
  expect((await measureLongestRun(image, OTHER_BAR_RGB)) / ownBarWidth).toBeCloseTo(0.56, 1);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`13 June is saved and shown as 13 June in ${timezoneId}`, async ({ openApp }) => {
    const user = await createUser('Sam Okafor');
    const page = await openApp(user, 'activities', { timezoneId });
    await getButton(page, 'Log activity').first().click();
    await getButton(page, /^Date/).click();

    const day = page.getByRole('radio', { name: / 13 June$/ });
    do {
      await getButton(page, 'Previous month').click();
    } while (!(await day.isVisible()));
    await day.click();
    await getButton(page, 'Save').click();

    await expect.poll(async () => (await listActivities(user))[0]?.date ?? '').toMatch(/-06-13$/);
    await page.reload();
    await expect(getButton(page, /^Match .*\b13 Jun\b/)).toBeVisible();
  });
}
