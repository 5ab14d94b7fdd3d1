import { screen } from '@testing-library/react-native';
import {
  BOW,
  buildFixture,
  buildPlayedFixture,
  buildStanding,
  buildStartedFixture,
  LEYTON,
  MARSH,
} from '@test/factories/leagues';
import { buildTeam } from '@test/factories/teams';
import { pressButton, selectOption } from '@test/interactions';
import { createLeagueApi } from '@test/leagueApi';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const SEASON = [
  buildPlayedFixture(),
  buildFixture({ id: 'fixture-2', homeTeam: LEYTON }),
  buildFixture({ id: 'fixture-3', round: 3, awayTeam: LEYTON, startsAt: '2027-01-17T10:30:00Z' }),
];

testQueryStates({ screenPath: 'leagues/league-1', apiPath: '/v1/leagues/{league_id}' });

test.each([
  ['calendar', 'No fixtures yet'],
  ['table', 'No teams yet'],
  ['results', 'No results yet'],
])('shows the empty %s tab', async (tab, expectedTitle) => {
  await renderScreen(`leagues/league-1?tab=${tab}`, { api: createLeagueApi() });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('opens the calendar at the next game', async () => {
  await renderScreen('leagues/league-1', { api: createLeagueApi({}, SEASON) });

  expect(await screen.findByRole('radio', { name: 'Sunday 10 January, game day' })).toBeChecked();
});

test('names the team with a bye', async () => {
  await renderScreen('leagues/league-1', { api: createLeagueApi({}, SEASON) });

  expect(await screen.findByText('Marsh Athletic has a bye')).toBeOnTheScreen();
});

test("My team hides other teams' fixtures", async () => {
  await renderScreen('leagues/league-1', { api: createLeagueApi({}, SEASON) });

  await selectOption('My team');

  expect(screen.getByRole('button', { name: /^Marsh Athletic v Leyton Lions/ })).toBeOnTheScreen();
  expect(screen.queryByText(BOW.name)).not.toBeOnTheScreen();
});

test('selects an earlier game day in the month view', async () => {
  await renderScreen('leagues/league-1', { api: createLeagueApi({}, SEASON) });

  await pressButton('January 2027, show month');
  await selectOption('Sunday 3 January');

  expect(await screen.findByText('2–1')).toBeOnTheScreen();
});

test('keeps a postponed fixture in the calendar after its date', async () => {
  const fixtures = [buildStartedFixture({ status: 'postponed' }), ...SEASON.slice(1)];

  await renderScreen('leagues/league-1', { api: createLeagueApi({}, fixtures) });

  expect(
    await screen.findByRole('button', { name: 'Marsh Athletic v Bow United, Postponed' }),
  ).toBeOnTheScreen();
});

test('explains a deduction below the table', async () => {
  const api = createLeagueApi();
  api.tables.standings.push(buildStanding({ pointsAdjustment: -3, points: 0 }));
  api.tables.pointsAdjustments.push({
    id: 'adjustment-1',
    teamId: MARSH.id,
    points: -3,
    reason: 'Ineligible player',
  });

  await renderScreen('leagues/league-1?tab=table', { api });

  expect(
    await screen.findByText('* Marsh Athletic, −3 points: Ineligible player'),
  ).toBeOnTheScreen();
});

test('does not show the overall table while the home table loads', async () => {
  const api = createLeagueApi();
  api.tables.standings.push(buildStanding());
  await renderScreen('leagues/league-1?tab=table', { api });
  await screen.findByText(MARSH.name);
  api.setPending('get', '/v1/leagues/{league_id}/standings');

  await pressButton('Games: Overall');
  await selectOption('Home');

  expect(screen.queryByText(MARSH.name)).not.toBeOnTheScreen();
});

test('does not offer to postpone a postponed round', async () => {
  const api = createLeagueApi({ isAdmin: true }, [buildFixture({ status: 'postponed' })]);
  await renderScreen('leagues/league-1', { api });

  await pressButton('Round 2 options');

  await screen.findByRole('button', { name: 'Move round' });
  expect(screen.queryByRole('button', { name: 'Postpone round' })).not.toBeOnTheScreen();
});

test('lists the newest round of results first', async () => {
  const fixtures = [
    buildPlayedFixture(),
    buildPlayedFixture({ id: 'fixture-2', round: 2, startsAt: '2027-01-06T19:00:00Z' }),
  ];

  await renderScreen('leagues/league-1?tab=results', { api: createLeagueApi({}, fixtures) });

  expect((await screen.findAllByRole('heading', { name: /^Round/ }))[0]).toHaveTextContent(
    'Round 2 · Wednesday 6 January',
  );
});

test('lists top scorers', async () => {
  const api = createLeagueApi();
  api.tables.topScorers.push({
    rank: 1,
    name: 'Hale',
    player: null,
    teamId: BOW.id,
    teamName: BOW.name,
    goals: 4,
  });
  await renderScreen('leagues/league-1?tab=results', { api });

  await selectOption('Top scorers');

  expect(
    await screen.findByRole('button', { name: '1. Hale, Bow United, 4 goals' }),
  ).toBeOnTheScreen();
});

test('a manager asks to enter a team', async () => {
  const api = createLeagueApi({ entries: [] });
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  await renderScreen('leagues/league-1', { api });

  await pressButton('East London League options');
  await pressButton(/^Enter Marsh Athletic/);

  expect(await screen.findByText("You've asked to enter Marsh Athletic")).toBeOnTheScreen();
});
