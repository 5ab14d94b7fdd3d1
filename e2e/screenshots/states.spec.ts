import type { Page } from '@playwright/test';
import { createUser } from '../support/api';
import {
  abortRequest,
  buildErrorHandler,
  forwardRequest,
  interceptApi,
} from '../support/interception';
import { createRouteFixtures, type RouteFixtures } from '../support/routeFixtures';
import {
  closeScreen,
  openPath,
  refetchQueries,
  resetQueries,
  ROUTE_CASES,
  type RouteCase,
} from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { expect, getButton, getLoadingIndicators, getText, test } from '../support/test';

// Routes share a page, because loading the app takes longer than capturing a screen.
const BATCH_SIZE = 6;
const LOAD_FAILURES = [
  { state: 'error', handler: buildErrorHandler(500, 'internal_error'), action: 'Try again' },
  { state: 'offline', handler: abortRequest, action: 'Try again' },
];
// These apply to the routes that name a record.
const ACCESS_FAILURES = [
  { state: 'not-found', handler: buildErrorHandler(404, 'not_found'), action: 'Go back' },
  { state: 'forbidden', handler: buildErrorHandler(403, 'forbidden'), action: 'Go back' },
];
const softExpect = expect.configure({ soft: true, timeout: 4_000 });

test.describe.configure({ mode: 'parallel' });

async function captureRouteStates(
  page: Page,
  { user, resolvePath }: RouteFixtures,
  { name, path, isStatic }: RouteCase,
): Promise<void> {
  await closeScreen(page);
  await openPath(page, resolvePath(path));
  await captureScreen(page, `states/ready/${name}`);

  const interceptor = await interceptApi(page);
  await interceptor.setHandler(abortRequest);
  await refetchQueries(page);
  await captureScreen(page, `states/offline-cached/${name}`);
  await softExpect(getButton(page, 'Try again'), `${name} offline-cached`).toHaveCount(0);
  if (isStatic) {
    await interceptor.setHandler(forwardRequest);
    await refetchQueries(page);
    return;
  }

  await interceptor.setHandler(interceptor.suspendRequest);
  await closeScreen(page);
  await resetQueries(page, user.userId);
  await openPath(page, resolvePath(path));
  await softExpect(getLoadingIndicators(page).first(), `${name} loading`).toBeVisible();
  await captureScreen(page, `states/loading/${name}`, { isLoading: true });

  const failures = path.includes(':') ? [...LOAD_FAILURES, ...ACCESS_FAILURES] : LOAD_FAILURES;
  for (const { state, handler, action } of failures) {
    await interceptor.setHandler(handler);
    await resetQueries(page, user.userId);
    await captureScreen(page, `states/${state}/${name}`);
    await softExpect(getButton(page, action), `${name} ${state}`).toBeVisible();
  }
  await interceptor.setHandler(forwardRequest);
  await refetchQueries(page);
}

for (let index = 0; index < ROUTE_CASES.length; index += BATCH_SIZE) {
  const batch = ROUTE_CASES.slice(index, index + BATCH_SIZE);
  test(`states of ${batch.map(({ name }) => name).join(', ')}`, async ({ openApp }) => {
    const fixtures = await createRouteFixtures();
    const page = await openApp(fixtures.user);
    for (const routeCase of batch) {
      await test.step(routeCase.name, () => captureRouteStates(page, fixtures, routeCase));
    }
  });
}

test.describe(() => {
  test.use({ allowsErrors: true });

  test('the error boundary, and a restart after a malformed response', async ({ openApp }) => {
    const page = await openApp(await createUser('Sam Okafor'));
    await getText(page, 'Find your team').waitFor();
    await page.route('**/v1/me/home', route => route.fulfill({ json: {} }), { times: 1 });
    await refetchQueries(page);
    await getButton(page, 'Restart').waitFor();
    await captureScreen(page, 'states/crash');
    await getButton(page, 'Restart').click();
    await expect(getText(page, 'Find your team')).toBeVisible();
  });
});
