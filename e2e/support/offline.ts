import type { Page } from '@playwright/test';
import { API_URL } from './addresses';
import { expect } from './test';

// Only the API becomes unreachable, because the page itself is served by Metro.
const API_PATTERN = `${API_URL}/**`;

export async function disconnectFromApi(page: Page): Promise<void> {
  await page.route(API_PATTERN, route => route.abort());
}

export async function reconnectToApi(page: Page): Promise<void> {
  await page.unroute(API_PATTERN);
}

/** Waits until the stored query cache, which is written at most once a second, contains text. */
export async function waitForStoredCache(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cornerflag.queries') ?? ''))
    .toContain(text);
}

export async function waitForEmptyWriteQueue(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('cornerflag.writeQueue')))
    .toBe('[]');
}
