import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, METRO_PORT, PREVIEW_URL } from './e2e/support/addresses';

const ports = { PORT: String(API_PORT), RCT_METRO_PORT: String(METRO_PORT) };
const screenshotOptions = { testDir: 'e2e/screenshots', timeout: 400_000 };

export default defineConfig({
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  projects: [
    // All tests share one server, so those that move its clock run alone.
    { name: 'e2e', testDir: 'e2e/tests', workers: 1 },
    {
      ...screenshotOptions,
      name: 'screenshots',
      grepInvert: /@clock/,
      teardown: 'clock-screenshots',
    },
    { ...screenshotOptions, name: 'clock-screenshots', grep: /@clock/, workers: 1 },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/Montevideo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: [
    {
      command: 'npm run dev:server -- --throwaway',
      url: `${API_URL}/health`,
      env: ports,
      timeout: 240_000,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'npm run dev:metro',
      // Waiting for the bundle keeps its first build out of the first test's timeout.
      url: `${PREVIEW_URL}/dev/preview.bundle?platform=web`,
      env: ports,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
