import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { ACTIVITY_FIXTURE } from '@test/factories/stats';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

async function renderForm(linkedActivityId: string | null = null): Promise<FakeApi> {
  const api = createFakeApi();
  api.tables.recentFixtures.push({ fixture: ACTIVITY_FIXTURE, activityId: linkedActivityId });
  await renderScreen('log-activity', { api });
  return api;
}

async function selectFixture(): Promise<void> {
  await pressButton(/^Fixture/);
  await selectOption('Marsh Athletic 3–1 Leyton Lions');
}

async function saveActivity(api: FakeApi): Promise<unknown> {
  await pressButton('Save');
  await waitFor(() => expect(api.tables.activities.size).toBe(1));
  return api.listRequestBodies('put', '/v1/activities/{activity_id}')[0];
}

test("saves a match on today's date", async () => {
  const api = await renderForm();

  await pressButton('Increase Goals');
  await fillField('Note (optional)', ' Header ');

  expect(await saveActivity(api)).toEqual({
    date: '2027-01-08',
    type: 'match',
    minutes: 90,
    goals: 1,
    assists: 0,
    saves: 0,
    fixtureId: null,
    note: 'Header',
  });
});

test('saves minutes that are not a multiple of five', async () => {
  const api = await renderForm();

  await selectOption('45 minutes');
  await pressButton('Increase Minutes');

  expect(await saveActivity(api)).toMatchObject({ minutes: 46 });
});

test('takes the date of a linked fixture', async () => {
  const api = await renderForm();

  await selectFixture();

  expect(await saveActivity(api)).toMatchObject({ date: '2027-01-03', fixtureId: 'fixture-1' });
});

test('saves training without the fixture', async () => {
  const api = await renderForm();
  await selectFixture();

  await selectOption('Training');

  expect(await saveActivity(api)).toMatchObject({ type: 'training', fixtureId: null });
});

test('does not offer a fixture that is already linked', async () => {
  await renderForm('activity-1');

  expect(await screen.findByText(/^League games from the last 30 days/)).toBeOnTheScreen();
});

test('disables future dates', async () => {
  await renderForm();

  await pressButton(/^Date/);

  expect(await screen.findByRole('radio', { name: 'Saturday 9 January' })).toBeDisabled();
});
