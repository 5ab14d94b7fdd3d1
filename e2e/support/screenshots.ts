import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
// Longer than the app's transitions.
const RENDER_DELAY_MS = 300;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa'])
    // This rule is about keyboard focus in a browser.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** Saves screenshots/<name>.<theme>.<width>.png for both themes and widths, and checks them with axe. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  if (!isLoading) {
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${viewport.width}.png` });
      if (viewport === VIEWPORTS.at(-1)) {
        expect.soft(await listAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
      }
    }
  }
}
