import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getLoadingIndicators } from './test';

type Variant = {
  suffix: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
};

// Each variant differs from the one before it in one setting, and the last is the page's default.
const DEFAULT_VARIANTS = 'dark.390,dark.320,light.320,light.390';
const SMALL_PHONE_MAX_WIDTH = 360;

function parseVariant(suffix: string): Variant {
  const [, colorScheme, widthText, heightText] = /^(\w+)\.(\d+)(?:x(\d+))?$/.exec(suffix) ?? [];
  if (colorScheme !== 'light' && colorScheme !== 'dark') {
    throw new Error(
      `SCREENSHOT_VARIANTS entries must be <light|dark>.<width>[x<height>], got "${suffix}"`,
    );
  }
  const width = Number(widthText);
  const height = Number(heightText ?? (width <= SMALL_PHONE_MAX_WIDTH ? 640 : 844));
  return { suffix, colorScheme, viewport: { width, height } };
}

const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? DEFAULT_VARIANTS).split(',').map(parseVariant);
const AXE_VIEWPORT_WIDTH = VARIANTS.at(-1)!.viewport.width;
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

/** Saves screenshots/<name>.<theme>.<width>.png for each variant, and runs axe in each theme. */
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
    await page.waitForFunction(() => [...document.images].every(image => image.complete));
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
    if (viewport.width === AXE_VIEWPORT_WIDTH) {
      expect.soft(await listAccessibilityViolations(page), `${name}.${suffix}`).toEqual([]);
    }
  }
}
