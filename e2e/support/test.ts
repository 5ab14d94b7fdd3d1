import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Locator,
  type Page,
  test as baseTest,
} from '@playwright/test';
import { PREVIEW_URL } from './addresses';
import { resetClock, type TestUser } from './api';

/** Opens the app at a deep-link path on a device of its own. With a null user it starts signed out. */
export type OpenApp = (
  user: TestUser | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

// The browser logs these for any 4xx response or lost connection, which tests cause on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

function buildStorageState(user: TestUser | null): BrowserContextOptions['storageState'] {
  const value = JSON.stringify(user && { userId: user.userId, token: user.token });
  return {
    cookies: [],
    origins: [{ origin: PREVIEW_URL, localStorage: [{ name: 'cornerflag.credentials', value }] }],
  };
}

async function loadApp(page: Page, path: string): Promise<void> {
  await page.goto(`/${path}`);
  await page.getByRole('button').first().waitFor({ timeout: 45_000 });
}

export const test = baseTest.extend<{ openApp: OpenApp; allowsErrors: boolean }>({
  allowsErrors: [false, { option: true }],
  async openApp({ browser, allowsErrors }, provideFixture) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provideFixture(async (user, path = '', options = {}) => {
      const context = await browser.newContext({
        storageState: buildStorageState(user),
        ...options,
      });
      contexts.push(context);
      context.on('weberror', webError => errors.push(webError.error().message));
      context.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      const page = await context.newPage();
      const pageError = new Promise((_resolve, reject) => page.once('pageerror', reject));
      await Promise.race([loadApp(page, path), pageError]);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    await resetClock();
    // Mistakes that crash a phone, such as a bare string in a View, only log in a browser.
    if (!allowsErrors) {
      expect(errors).toEqual([]);
    }
  },
});

export function getButton(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that are mounted but hidden behind the current one. */
export function getText(page: Page | Locator, text: string | RegExp): Locator {
  return page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getLoadingIndicators(page: Page): Locator {
  return page.getByRole('progressbar', { name: 'Loading' });
}

export { expect };
