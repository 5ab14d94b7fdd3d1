import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { FakeApi } from '@test/api/createFakeApi';
import { buildFixture } from '@test/factories/leagues';
import { pressButton, selectOption } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function createAdminApi(): FakeApi {
  return createLeagueApi({ isAdmin: true }, [buildFixture()]);
}

async function submitOverlappingMove(): Promise<FakeApi> {
  const api = createAdminApi();
  api.setError('post', '/v1/fixtures/{fixture_id}/move', { status: 409, code: 'fixture_overlap' });
  await renderScreen('leagues/league-1/fixtures/fixture-1/move', { api });
  await pressButton('Save');
  await screen.findByText('A team would have two games at once.');
  return api;
}

for (const path of ['generate', 'new-fixture', 'fixtures/fixture-1/move', 'rounds/2/move']) {
  testQueryStates({ screenPath: `leagues/league-1/${path}`, apiPath: '/v1/leagues/{league_id}' });
}

test('publishes the previewed options', async () => {
  const { api } = await renderScreen('leagues/league-1/generate', {
    api: createLeagueApi({ isAdmin: true }),
  });

  await selectOption('Home and away');
  await pressButton('Preview fixtures');
  await pressButton('Publish fixtures');

  await screen.findByText('Fixtures published');
  expect(api.listRequestBodies('post', '/v1/leagues/{league_id}/fixtures/generate')).toEqual([
    {
      firstKickoffAt: '2027-01-15T19:00:00.000Z',
      legCount: 2,
      daysBetweenRounds: 7,
      kickoffTimes: ['19:00'],
      durationMinutes: 90,
      skipDates: [],
    },
  ]);
});

test('asks before replacing fixtures', async () => {
  const { api } = await renderScreen('leagues/league-1/generate', { api: createAdminApi() });

  await pressButton('Preview fixtures');
  await pressButton('Publish fixtures');

  expect(await screen.findByText('Replace the current fixtures?')).toBeOnTheScreen();
  expect(api.listRequestBodies('post', '/v1/leagues/{league_id}/fixtures/generate')).toEqual([]);
});

test("Android's back button returns from the preview to the options", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen('leagues/league-1/generate', { api: createAdminApi() });
  await selectOption('Home and away');
  await pressButton('Preview fixtures');
  await screen.findByRole('button', { name: 'Publish fixtures' });

  await act(() => addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(await screen.findByRole('radio', { name: 'Home and away' })).toBeChecked();
});

test('a new fixture needs both teams', async () => {
  await renderScreen('leagues/league-1/new-fixture', { api: createAdminApi() });

  await pressButton('Save');

  expect(await screen.findAllByText('Choose a team.')).toHaveLength(2);
});

test('allows an overlap after the warning', async () => {
  const api = await submitOverlappingMove();

  await pressButton('Save anyway');

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/fixtures/{fixture_id}/move')).toMatchObject([
      { allowOverlap: false },
      { allowOverlap: true },
    ]),
  );
});

test('changing the date resets the overlap warning', async () => {
  await submitOverlappingMove();

  await pressButton(/^Date/);
  await selectOption('Monday 11 January');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(screen.queryByText('A team would have two games at once.')).not.toBeOnTheScreen();
});

test('moves a round to the chosen date', async () => {
  const { api } = await renderScreen('leagues/league-1/rounds/2/move', { api: createAdminApi() });

  await pressButton(/^New date/);
  await selectOption('Sunday 24 January');
  await pressButton('Save');

  await screen.findByText('Round 2 moved');
  expect(
    api.listRequestBodies('post', '/v1/leagues/{league_id}/rounds/{round_number}/move'),
  ).toEqual([{ date: '2027-01-24', allowOverlap: false }]);
});

test("starts moving a round from its date in the venue's time zone", async () => {
  const fixture = buildFixture({
    startsAt: '2027-01-11T01:00:00Z',
    timezone: 'America/Montevideo',
  });

  await renderScreen('leagues/league-1/rounds/2/move', {
    api: createLeagueApi({ isAdmin: true }, [fixture]),
  });

  expect(await screen.findByRole('button', { name: /^New date/ })).toHaveAccessibleName(
    'New date: Sunday 10 January',
  );
});
