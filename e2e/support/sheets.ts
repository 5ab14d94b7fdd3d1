import type { Page } from '@playwright/test';
import { closeScreen, openPath } from './routes';
import { captureScreen } from './screenshots';
import { getButton } from './test';

/** Opens path afresh, presses the buttons in order, and captures the sheet that the last one opens. */
export async function captureSheet(
  page: Page,
  name: string,
  path: string,
  ...buttonNames: (string | RegExp)[]
): Promise<void> {
  await closeScreen(page);
  await openPath(page, path);
  for (const buttonName of buttonNames) {
    await getButton(page, buttonName).first().click();
  }
  // A trial click waits for the last sheet's animation to end.
  await getButton(page.getByRole('dialog'), 'Close').click({ trial: true });
  await captureScreen(page, name);
}
