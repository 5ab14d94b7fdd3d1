import type { Page } from '@playwright/test';
import { PASSWORD } from './api';
import { getButton } from './test';

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function signUp(page: Page, email: string): Promise<void> {
  await getButton(page, 'Create an account').click();
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function completeProfile(
  page: Page,
  displayName: string,
  cityLabel = 'Montevideo, Uruguay',
): Promise<void> {
  await fillField(page, 'Name', displayName);
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Forward' }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, /^City/).click();
  await fillField(page, 'Search cities', cityLabel.slice(0, 6).toLowerCase());
  await getButton(page, cityLabel).click();
  await getButton(page, 'Finish').click();
}

/** Presses the button, and picks a screenshot of the page as the photo. */
export async function choosePhoto(page: Page, buttonName: string): Promise<void> {
  const buffer = await page.screenshot();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}
