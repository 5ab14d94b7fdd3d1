import { act, screen, userEvent } from '@testing-library/react-native';
import type { FixtureDetail } from '@data/queries/fixtures';
import { invalidateResources } from '@data/queries/queryClient';
import type { FakeApi } from '@test/api/createFakeApi';
import {
  buildFixture,
  buildPlayedFixture,
  buildStartedFixture,
  LEYTON,
  MARSH,
} from '@test/factories/leagues';
import { pressButton } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const SCREEN_PATH = 'leagues/league-1/rounds/1/results';

function renderRound(...fixtures: FixtureDetail[]): ReturnType<typeof renderScreen> {
  return renderScreen(SCREEN_PATH, { api: createLeagueApi({ isAdmin: true }, fixtures) });
}

async function saveResult(api: FakeApi): Promise<unknown> {
  await pressButton('Save result');
  await screen.findByText('Result saved');
  return api.listRequestBodies('post', '/v1/leagues/{league_id}/results')[0];
}

testQueryStates({ screenPath: SCREEN_PATH, apiPath: '/v1/leagues/{league_id}' });

test('saves only the fixtures that the admin changed', async () => {
  const { api } = await renderRound(
    buildStartedFixture(),
    buildStartedFixture({ id: 'fixture-2', homeTeam: LEYTON }),
  );

  await pressButton('Leyton Lions v Bow United was 0–0');

  expect(await saveResult(api)).toEqual({
    results: [{ fixtureId: 'fixture-2', homeGoals: 0, awayGoals: 0, scorers: [] }],
  });
});

test('saves a member as scorer', async () => {
  const { api } = await renderRound(buildPlayedFixture());

  await pressButton('Add a scorer for Bow United');
  await pressButton(/^Leah Novak/);

  expect(await saveResult(api)).toMatchObject({
    results: [{ scorers: [{ teamId: 'team-2', userId: 'user-2' }] }],
  });
});

test('saves a typed name as scorer', async () => {
  const { api } = await renderRound(buildPlayedFixture());

  await pressButton('Add a scorer for Bow United');
  await userEvent.type(screen.getByLabelText('Search or type a name'), 'Hale');
  await pressButton(/^Use “Hale”/);

  expect(await saveResult(api)).toMatchObject({
    results: [{ scorers: [{ teamId: 'team-2', name: 'Hale' }] }],
  });
});

test("the return key takes a member's typed name as that member", async () => {
  const { api } = await renderRound(buildPlayedFixture());

  await pressButton('Add a scorer for Bow United');
  await screen.findByText('Leah Novak');
  await userEvent.type(screen.getByLabelText('Search or type a name'), 'leah  novák ', {
    submitEditing: true,
  });

  expect(await saveResult(api)).toMatchObject({
    results: [{ scorers: [{ teamId: 'team-2', userId: 'user-2' }] }],
  });
});

test('lowering a score drops the surplus scorer', async () => {
  const { api } = await renderRound(
    buildPlayedFixture({ scorers: [{ teamId: MARSH.id, player: null, name: 'Hale', goals: 2 }] }),
  );

  await pressButton('Decrease Marsh Athletic goals');

  expect(await saveResult(api)).toMatchObject({
    results: [{ homeGoals: 1, scorers: [{ name: 'Hale' }] }],
  });
});

test('asks for a score when nothing has changed', async () => {
  await renderRound(buildStartedFixture());

  await pressButton('Save results');

  expect(await screen.findByText('Enter or change a score first.')).toBeOnTheScreen();
});

test('explains why a future fixture takes no score', async () => {
  await renderRound(buildFixture());

  expect(await screen.findByText(/^Not kicked off/)).toBeOnTheScreen();
});

test('does not save an unchanged walkover as a played result', async () => {
  await renderScreen(`${SCREEN_PATH}?fixtureId=fixture-1`, {
    api: createLeagueApi({ isAdmin: true }, [buildPlayedFixture({ isWalkover: true })]),
  });

  await pressButton('Save result');

  expect(await screen.findByText('Enter or change a score first.')).toBeOnTheScreen();
});

test('omits a fixture that is cancelled while its score is being entered', async () => {
  const fixture = buildStartedFixture();
  const { api } = await renderRound(
    fixture,
    buildStartedFixture({ id: 'fixture-2', homeTeam: LEYTON }),
  );
  await pressButton('Increase Marsh Athletic goals');
  await pressButton('Increase Leyton Lions goals');

  Object.assign(fixture, { status: 'cancelled', acceptsResult: false });
  await act(() => invalidateResources(['fixtures']));

  expect(await saveResult(api)).toMatchObject({ results: [{ fixtureId: 'fixture-2' }] });
});
