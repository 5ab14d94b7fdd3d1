import { screen } from '@testing-library/react-native';
import type { Ranking } from '@data/queries/rankings';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildRankingRow } from '@test/factories/players';
import { pressButton, selectOption } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

const OWN_RANKING = {
  ratingCount: 20,
  missingRatingCount: 0,
  ratingAvg: 8,
  score: 7.6,
  rank: 128,
  movement: 14,
  topPercent: 9,
};

function renderRankings(ranking: Partial<Ranking>) {
  const api = createFakeApi();
  Object.assign(api.tables.ranking, ranking);
  return renderScreen('rankings', { api });
}

testQueryStates({ screenPath: 'rankings', apiPath: '/v1/rankings' });

test('shows the empty state', async () => {
  await renderRankings({});

  expect(await screen.findByText('Nobody is ranked here yet')).toBeOnTheScreen();
});

test('Find a league returns to the tabs instead of opening a second set', async () => {
  await renderRankings({});

  await pressButton('Find a league');

  await screen.findByRole('heading', { name: 'Leagues' });
  expect(screen.getAllByRole('tab', { name: 'Home', includeHiddenElements: true })).toHaveLength(1);
});

test('a private player has no link', async () => {
  await renderRankings({ items: [buildRankingRow(1, { player: null, cityName: null })] });

  await screen.findByText('Private player');
  expect(screen.queryByRole('button', { name: /^Rank 1/ })).not.toBeOnTheScreen();
});

test('the pinned row says how many ratings are missing', async () => {
  await renderRankings({});

  expect(await screen.findByText('2 more ratings to be ranked')).toBeOnTheScreen();
});

test("the pinned row opens the formula with the user's numbers", async () => {
  await renderRankings({ me: OWN_RANKING });

  await pressButton('You · #128 · Top 9% · up 14 this week');

  expect(await screen.findByText('190 ÷ 25')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  const api = createFakeApi();
  const firstPage = { items: [1, 2, 3, 4].map(rank => buildRankingRow(rank)), nextCursor: '1-4' };
  api.setHandler('get', '/v1/rankings', ({ query }) => ({
    ...api.tables.ranking,
    ...(query.get('cursor') === '1-4' ? { items: [buildRankingRow(5)] } : firstPage),
  }));

  await renderScreen('rankings', { api });

  expect(await screen.findByText('Player 5')).toBeOnTheScreen();
});

test('requests the selected city, position and period', async () => {
  const { api } = await renderRankings({});
  api.setHandler('get', '/v1/rankings', ({ query }) => ({
    ...api.tables.ranking,
    items:
      String(query) === 'period=last30Days&cityId=2643743&position=FWD' ? [buildRankingRow(1)] : [],
  }));

  await selectOption('London');
  await pressButton('Position: All positions');
  await selectOption('Forwards');
  await pressButton('Period: All time');
  await selectOption('30 days');

  expect(await screen.findByText('Player 1')).toBeOnTheScreen();
});

test('the pinned row omits a percentile outside the top half', async () => {
  await renderRankings({ me: { ...OWN_RANKING, rank: 1, topPercent: 100 } });

  expect(
    await screen.findByRole('button', { name: 'You · #1 · 20 ratings · up 14 this week' }),
  ).toBeOnTheScreen();
});
