import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import {
  buildFixture,
  buildLeagueEntry,
  buildMyLeague,
  buildStanding,
  MARSH,
} from '@test/factories/leagues';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'leagues', apiPath: '/v1/me/leagues' });

test('shows the empty state when the city has no league', async () => {
  await renderScreen('leagues');

  expect(await screen.findByText('No leagues here yet')).toBeOnTheScreen();
});

test("shows the user's position and next game", async () => {
  const api = createFakeApi();
  api.tables.myLeagues.push(
    buildMyLeague({ standings: [buildStanding({ position: 2 })], nextFixture: buildFixture() }),
  );

  await renderScreen('leagues', { api });

  expect(await screen.findByText('2nd')).toBeOnTheScreen();
  expect(screen.getByText('Next: Sun 10 Jan · 10:30')).toBeOnTheScreen();
});

test("a manager accepts a league's invite", async () => {
  const api = createFakeApi();
  api.tables.myLeagues.push(
    buildMyLeague({
      pendingEntries: [buildLeagueEntry(MARSH, { status: 'pending', myRole: 'manager' })],
    }),
  );
  await renderScreen('leagues', { api });

  await pressButton('Accept Marsh Athletic');

  await waitFor(() =>
    expect(
      api.listRequestBodies('post', '/v1/leagues/{league_id}/teams/{team_id}/accept'),
    ).toHaveLength(1),
  );
});

test('explains a search without matches', async () => {
  await renderScreen('leagues');

  await userEvent.type(screen.getByLabelText('Search leagues'), 'x');

  expect(await screen.findByText('No league by that name')).toBeOnTheScreen();
});

test('announces no position before the team has played', async () => {
  const api = createFakeApi();
  api.tables.myLeagues.push(
    buildMyLeague({
      name: 'Sunday League',
      season: '2027',
      standings: [buildStanding({ played: 0 })],
    }),
  );

  await renderScreen('leagues', { api });

  expect(await screen.findByLabelText('Sunday League, 2027')).toBeOnTheScreen();
});
