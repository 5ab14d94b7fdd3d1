import type { Page } from '@playwright/test';
import { listActivities, logMatchWithOneGoal } from '../support/activities';
import { API_URL } from '../support/addresses';
import { advanceClock, createTeam, createUser, getData, PASSWORD } from '../support/api';
import { createBookableVenue, createHold, payWithTestCard } from '../support/bookings';
import { createEvent, HOUR_SECONDS } from '../support/events';
import { createLeague } from '../support/leagues';
import {
  disconnectFromApi,
  reconnectToApi,
  waitForEmptyWriteQueue,
  waitForStoredCache,
} from '../support/offline';
import { fillField } from '../support/onboarding';
import { expect, getButton, getText, type OpenApp, test } from '../support/test';

const DAY_MS = 24 * HOUR_SECONDS * 1000;

async function answerThreeTimesOffline(openApp: OpenApp) {
  const user = await createUser('Sam Okafor');
  const team = await createTeam(user, 'Dalston City');
  const params = { path: { event_id: (await createEvent(user, team.id)).id } };
  const page = await openApp(user, `teams/${team.id}`);
  await page.getByRole('radio', { name: 'Yes 0' }).waitFor();
  await disconnectFromApi(page);
  for (const name of ['Yes 0', 'No 0', 'Maybe 0']) {
    await page.getByRole('radio', { name }).click();
  }
  await expect(page.getByRole('radio', { name: 'Maybe 1' })).toBeChecked();
  await expect(getText(page, "Your answer will send when you're back online")).toBeVisible();
  const getStoredAnswer = async () =>
    (await getData(user.api.GET('/v1/events/{event_id}', { params }))).myAnswer;
  return { user, page, getStoredAnswer };
}

/** Resolves when the app has sent an activity. The request gets no response. */
function interceptActivityRequest(
  page: Page,
  { reachesServer }: { reachesServer: boolean },
): Promise<void> {
  return new Promise(resolve => {
    void page.route(
      `${API_URL}/v1/activities/*`,
      async route => {
        // From here on nothing else reaches the server, so only the restart can complete the write.
        await disconnectFromApi(page);
        if (reachesServer) {
          await route.fetch();
        }
        resolve();
      },
      { times: 1 },
    );
  });
}

test('an activity logged offline survives a restart and is saved once', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const page = await openApp(user, 'me');
  await waitForStoredCache(page, user.email);
  await disconnectFromApi(page);
  await logMatchWithOneGoal(page);
  await expect(getText(page, 'Saved on this phone')).toBeVisible();

  await page.goto('/activities');
  await expect(getButton(page, /1 goal · Waiting$/)).toBeVisible();
  await reconnectToApi(page);

  await expect(getButton(page, /1 goal$/)).toBeVisible();
  expect(await listActivities(user)).toHaveLength(1);
});

for (const reachesServer of [false, true]) {
  test(`a restart ${reachesServer ? 'after' : 'before'} the server commits saves one activity`, async ({
    openApp,
  }) => {
    const user = await createUser('Sam Okafor');
    const page = await openApp(user, 'activities');
    const interception = interceptActivityRequest(page, { reachesServer });
    await logMatchWithOneGoal(page);
    await interception;
    expect(await listActivities(user)).toHaveLength(reachesServer ? 1 : 0);

    await page.reload();
    await reconnectToApi(page);

    await waitForEmptyWriteQueue(page);
    expect(await listActivities(user)).toHaveLength(1);
  });
}

test('Yes, No, then Maybe while offline ends as Maybe', async ({ openApp }) => {
  const { page, getStoredAnswer } = await answerThreeTimesOffline(openApp);

  await reconnectToApi(page);

  await waitForEmptyWriteQueue(page);
  expect(await getStoredAnswer()).toBe('maybe');
});

test('an answer sent after kick-off is rejected, and the user is told', async ({ openApp }) => {
  const { page, getStoredAnswer } = await answerThreeTimesOffline(openApp);
  await advanceClock(31 * HOUR_SECONDS);

  await reconnectToApi(page);

  await expect(page.getByRole('alert')).toContainText("Your “Maybe” for Friendly wasn't saved");
  await expect(page.getByRole('alert')).toContainText('Answers are locked');
  expect(await getStoredAnswer()).toBeNull();
});

test('an answer queued before a 401 is sent after the next sign-in', async ({ openApp }) => {
  const { user, page } = await answerThreeTimesOffline(openApp);
  await getData(user.api.POST('/v1/auth/sign-out'));
  await reconnectToApi(page);

  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', PASSWORD);
  await getButton(page, 'Sign in').click();

  await waitForEmptyWriteQueue(page);
  await page.goto('/');
  await expect(page.getByRole('radio', { name: 'Maybe' })).toBeChecked();
});

test('signing out warns about unsent changes', async ({ openApp }) => {
  const { page } = await answerThreeTimesOffline(openApp);
  await waitForStoredCache(page, 'isProfileComplete');
  await page.goto('/settings');

  await getButton(page, 'Sign out').click();

  await expect(getText(page, "1 change hasn't been sent yet")).toBeVisible();
});

test('visited screens open offline 31 days later, with their age', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const team = await createTeam(user, 'Dalston City');
  await createEvent(user, team.id);
  const league = await createLeague(user, 'Canal League', ['Leyton Lions', 'Bow United']);
  const hold = await createHold(user, await createBookableVenue());
  const page = await openApp(user, `checkout/${hold.id}`);
  await payWithTestCard(page);
  await expect(getText(page, 'The pitch is yours')).toBeVisible();
  const screens = [
    { path: '/', expectedText: 'Friendly', queryKey: '["home"]' },
    { path: `/teams/${team.id}`, expectedText: 'Friendly', queryKey: '["events","team"' },
    {
      path: `/leagues/${league.id}?tab=table`,
      expectedText: 'Leyton Lions',
      queryKey: '"standings"',
    },
    { path: '/bookings', expectedText: 'Canalside Arena', queryKey: '["bookings","mine"' },
    { path: '/me', expectedText: 'Sam Okafor', queryKey: '["players"' },
  ];
  for (const { path, expectedText, queryKey } of screens) {
    await page.goto(path);
    await expect(getText(page, expectedText).first()).toBeVisible();
    await waitForStoredCache(page, queryKey);
  }

  await disconnectFromApi(page);
  await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);

  for (const { path, expectedText } of screens) {
    await page.goto(path);
    await expect(getText(page, expectedText).first(), path).toBeVisible();
    await expect(getText(page, 'Updated 31 days ago'), path).toBeVisible();
  }
});

test('a server that does not respond counts as offline and keeps the session', async ({
  openApp,
}) => {
  const page = await openApp(await createUser('Sam Okafor'));
  await waitForStoredCache(page, '["home"]');
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
});

test('a booking attempted offline is not queued', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), (await createBookableVenue()).path);
  await getButton(page, '19:00, £54').waitFor();
  await disconnectFromApi(page);

  await getButton(page, '19:00, £54').click();

  await expect(getText(page, "You're offline. Try again when you have a signal.")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('cornerflag.writeQueue'))).toBeNull();
});

test('a payment attempted offline is not queued', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const hold = await createHold(user, await createBookableVenue());
  const page = await openApp(user, `checkout/${hold.id}`);
  await getButton(page, /^Pay /).waitFor();
  await disconnectFromApi(page);

  await getButton(page, /^Pay /).click();

  await expect(getText(page, /^You're offline\./)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('cornerflag.writeQueue'))).toBeNull();
});
