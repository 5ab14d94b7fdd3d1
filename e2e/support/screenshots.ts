import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getLoadingIndicators } from './test';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
// Each variant differs from the one before it in one setting, and the last is the page's default.
const ALL_VARIANTS = [
  { colorScheme: 'dark', viewport: DEFAULT_VIEWPORT },
  { colorScheme: 'dark', viewport: NARROW_VIEWPORT },
  { colorScheme: 'light', viewport: NARROW_VIEWPORT },
  { colorScheme: 'light', viewport: DEFAULT_VIEWPORT },
] as const;
// SCREENSHOT_VARIANT selects a subset, such as "dark", "320" or "dark.320".
const VARIANTS = ALL_VARIANTS.map(variant => ({
  ...variant,
  suffix: `${variant.colorScheme}.${variant.viewport.width}`,
})).filter(({ suffix }) => suffix.includes(process.env.SCREENSHOT_VARIANT ?? ''));
const AXE_VIEWPORT_WIDTH = Math.max(...VARIANTS.map(({ viewport }) => viewport.width));
// Longer than the app's transitions.
const TRANSITION_DELAY_MS = 300;
// A change takes a frame each to be reported, to be measured by onLayout and to be drawn.
const LAYOUT_FRAME_COUNT = 4;

export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async frameCount => {
    for (let index = 0; index < frameCount; index++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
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
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  if (!isLoading) {
    await expect(getLoadingIndicators(page), name).toHaveCount(0);
  }
  for (const { colorScheme, viewport, suffix } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    if (viewport.width === AXE_VIEWPORT_WIDTH) {
      expect.soft(await listAccessibilityViolations(page), `${name}.${suffix}`).toEqual([]);
    }
  }
}
