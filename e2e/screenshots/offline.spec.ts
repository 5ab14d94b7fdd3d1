import { logMatchWithOneGoal } from '../support/activities';
import { createTeam, createUser } from '../support/api';
import { createEvent } from '../support/events';
import { buildErrorHandler, forwardRequest } from '../support/interception';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { getButton, getText, test } from '../support/test';

const QUEUED_WRITE_PATTERN = /\/availability$|\/v1\/activities\//;

test('queued writes that are retried or rejected', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const team = await createTeam(user, 'Marsh Athletic');
  const event = await createEvent(user, team.id);
  const page = await openApp(user, 'activities');
  await page.route(QUEUED_WRITE_PATTERN, buildErrorHandler(409, 'duplicate_activity'));
  await logMatchWithOneGoal(page);
  await getText(page, /wasn't saved$/).waitFor();
  await captureScreen(page, 'offline/rejected-activity');
  await getButton(page, 'Dismiss').click();

  await page.route(QUEUED_WRITE_PATTERN, buildErrorHandler(500, 'internal_error'));
  await logMatchWithOneGoal(page);
  await getText(page, 'Not sent yet').waitFor();
  await captureScreen(page, 'offline/retrying-activity');
  await page.route(/\/v1\/activities\//, forwardRequest);
  await openPath(page, `teams/${team.id}`);
  await page.getByRole('radio', { name: 'No 0' }).click();
  await getText(page, 'Retrying…').waitFor();
  await captureScreen(page, 'offline/retrying-schedule');
  await openPath(page, `events/${event.id}`);
  await captureScreen(page, 'offline/retrying-event');
});
