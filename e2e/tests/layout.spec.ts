// Behaviour that depends on measured layout, which Jest does not have.
import { createUser } from '../support/api';
import { expect, getButton, getText, test } from '../support/test';

// What a keyboard leaves of a small phone.
const REDUCED_VIEWPORT = { width: 320, height: 340 };

test('a form scrolls to its focused field when it loses height', async ({ openApp }) => {
  const page = await openApp(null, 'sign-up');
  const passwordField = page.getByRole('textbox', { name: 'Password' });
  await passwordField.click();

  await page.setViewportSize(REDUCED_VIEWPORT);

  await expect(passwordField).toBeInViewport({ ratio: 1 });
});

test('a refused submission scrolls to the first error', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const page = await openApp(user, `report/player/${user.userId}`, { viewport: REDUCED_VIEWPORT });
  await page.getByRole('textbox').scrollIntoViewIfNeeded();

  await getButton(page, 'Send report').click();

  await expect(getText(page, "What's wrong?")).toBeInViewport();
});

test('a drag down closes a sheet', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'settings');
  await getButton(page, /^Theme/).click();

  await page.getByRole('heading', { name: 'Theme' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
