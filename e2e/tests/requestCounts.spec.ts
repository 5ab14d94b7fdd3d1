import type { Page } from '@playwright/test';
import { forwardRequest, interceptApi } from '../support/interception';
import { createRouteFixtures } from '../support/routeFixtures';
import {
  closeScreen,
  markQueriesStale,
  openPath,
  refetchQueries,
  resetQueries,
  ROUTE_CASES,
} from '../support/routes';
import { expect, getButton, getLoadingIndicators, getText, test } from '../support/test';

const MAX_REQUEST_COUNT = 2;
// Shorter than the app's read timeout, after which a skeleton gives way to the offline state.
const CONTENT_TIMEOUT_MS = 7_000;
// These fill a badge, a bar or a banner, so no other screen's content may wait for them.
const SECONDARY_PATH_PATTERN =
  /\/(me\/home|me\/hold|me\/reminders|conversations|bookings-outside-hours|me)$/;
const PRIMARY_PATHS: Record<string, string> = { Home: '/v1/me/home', Chats: '/v1/conversations' };
// These screens load further sections, each with its own skeleton, below this first content.
const FIRST_CONTENT_TEXTS: Record<string, string> = { FixtureDetail: 'Kicked off' };

async function expectContent(page: Page, routeName: string, action: string): Promise<void> {
  const message = `${routeName} ${action}`;
  const firstContentText = FIRST_CONTENT_TEXTS[routeName];
  if (firstContentText) {
    await expect.soft(getText(page, firstContentText), message).toBeVisible();
    return;
  }
  await expect
    .soft(getLoadingIndicators(page).or(getButton(page, 'Try again')), message)
    .toHaveCount(0, { timeout: CONTENT_TIMEOUT_MS });
}

test('every screen opens with at most 2 responses, and reopens with none', async ({ openApp }) => {
  test.slow();
  const { user, resolvePath } = await createRouteFixtures();
  const page = await openApp(user);
  const { setHandler, suspendRequest } = await interceptApi(page);

  for (const { name, path } of ROUTE_CASES.filter(({ isStatic }) => !isStatic)) {
    await closeScreen(page);
    let requestCount = 0;
    await setHandler(route => {
      const { pathname } = new URL(route.request().url());
      const isPrimary = pathname === PRIMARY_PATHS[name] || !SECONDARY_PATH_PATTERN.test(pathname);
      return isPrimary && ++requestCount <= MAX_REQUEST_COUNT
        ? forwardRequest(route)
        : suspendRequest(route);
    });
    await resetQueries(page, user.userId);
    await openPath(page, resolvePath(path));
    await expectContent(page, name, 'opens');

    await setHandler(suspendRequest);
    await closeScreen(page);
    await markQueriesStale(page);
    await openPath(page, resolvePath(path));
    // DeleteAccount caches nothing, because it must list the current consequences.
    if (name !== 'DeleteAccount') {
      await expectContent(page, name, 'reopens');
    }
    await setHandler(forwardRequest);
    await refetchQueries(page);
  }
});
