import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { ACTIVITY_FIXTURE, buildActivity } from '@test/factories/stats';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'activities', apiPath: '/v1/me/activities' });

async function openActivity() {
  const api = createFakeApi();
  api.tables.activities.set(
    'activity-1',
    buildActivity({ fixtureId: 'fixture-1', fixture: ACTIVITY_FIXTURE }),
  );
  await renderScreen('activities', { api });
  await pressButton(/^Marsh Athletic 3–1 Leyton Lions/);
  return api;
}

test('shows the empty state', async () => {
  await renderScreen('activities');

  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('shows an offline edit at once, marked as waiting', async () => {
  const api = await openActivity();
  api.isOffline = true;

  await pressButton('Increase Goals');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /1 goal · Waiting$/ })).toBeOnTheScreen();
});

test('marks an edit as being retried after a 5xx', async () => {
  const api = await openActivity();
  api.setError('put', '/v1/activities/{activity_id}', { status: 500, code: 'internal_error' });

  await pressButton('Increase Goals');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Not sent yet · Retrying$/ })).toBeOnTheScreen();
});

test('deletes an activity after a confirmation', async () => {
  const api = await openActivity();

  await pressButton('Delete activity');
  await screen.findByText('Delete this activity?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete activity' }).at(-1)!);

  await waitFor(() => expect(api.tables.activities.size).toBe(0));
});

test('explains a link to a missing activity', async () => {
  await renderScreen('activities/activity-9');

  expect(await screen.findByText("This isn't here any more")).toBeOnTheScreen();
});
