import type { Locator, Page } from '@playwright/test';
import { createUser } from '../support/api';
import { fillField } from '../support/onboarding';
import { expect, getButton, getText, test } from '../support/test';

function getSlot(page: Page, number: number): Locator {
  return page.getByRole('radio', { name: `slot ${number},` });
}

async function dragWithPointer(page: Page, source: Locator, target: Locator): Promise<void> {
  await source.hover();
  const [start, end] = [(await source.boundingBox())!, (await target.boundingBox())!];
  await page.mouse.down();
  await page.mouse.move(start.x + start.width / 2, start.y, { steps: 4 });
  await page.mouse.move(end.x + end.width / 2, end.y + end.height / 2, { steps: 6 });
  await page.mouse.up();
}

test('a dream team is dragged together, saved and invited', async ({ openApp }) => {
  const owner = await createUser('Sam Okafor');
  const suffix = owner.userId.slice(0, 8);
  const forward = await createUser(`Leah ${suffix}`, { position: 'FWD' });
  await createUser(`Tom ${suffix}`, { position: 'GK' });
  const page = await openApp(owner, 'dream-teams');
  await getButton(page, 'New dream team').click();
  await getButton(page, 'Name').click();
  await fillField(page, 'Search by name', suffix);
  await getButton(page, 'Done').click();
  await expect(getButton(page, /^Add /)).toHaveCount(2);

  await dragWithPointer(page, getButton(page, `Add Leah ${suffix}`), getSlot(page, 1));
  await expect(getSlot(page, 1)).toHaveAccessibleName(/Leah.*out of position/);
  await dragWithPointer(page, getButton(page, `Add Tom ${suffix}`), getSlot(page, 10));
  await expect(getSlot(page, 10)).toHaveAccessibleName(/Tom/);
  await dragWithPointer(page, getSlot(page, 1), getSlot(page, 10));
  await expect(getSlot(page, 1)).toHaveAccessibleName(`Goalkeeper slot 1, Tom ${suffix}`);
  await getButton(page, 'Save').click();
  await getText(page, 'Dream team saved').waitFor();
  await page.reload();
  await expect(getSlot(page, 10)).toHaveAccessibleName(`Forward slot 10, Leah ${suffix}`);

  await getButton(page, 'Invite').click();
  await getButton(page, /^Create a new team/).click();
  await expect(getText(page, /^Invited$/)).toHaveCount(2);
  await getButton(page, 'Done').click();
  const forwardPage = await openApp(forward, 'teams');
  await getButton(forwardPage, 'Join My dream team').click();
  await getButton(forwardPage, /^My dream team, Montevideo/).click();
  await forwardPage.getByRole('tab', { name: 'Members' }).click();

  await expect(getText(forwardPage, `Leah ${suffix}`)).toHaveCount(1);
  await expect(getSlot(page, 10)).toHaveAccessibleName(/joined$/);
});

test('dragging a player off the pitch empties the slot', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'dream-team');
  await getButton(page, 'Fill with best').click();
  await getText(page, '11 of 11').waitFor();

  await dragWithPointer(page, getSlot(page, 1), getButton(page, 'Save'));

  await expect(getSlot(page, 1)).toHaveAccessibleName('Goalkeeper slot 1, empty');
});
