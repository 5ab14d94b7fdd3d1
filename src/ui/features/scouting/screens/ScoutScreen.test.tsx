import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { buildPlayerSearchResult } from '@test/factories/playerSearch';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'scout', apiPath: '/v1/players' });

test('shows the empty state when a filter matches nobody', async () => {
  const api = createFakeApi();
  api.setHandler('get', '/v1/players', ({ query }) =>
    buildPage(query.get('minRating') === '8.5' ? [] : [buildPlayerSearchResult()]),
  );
  await renderScreen('scout', { api });
  await screen.findByText('Leah Novak');

  await pressButton(/^Minimum rating/);
  await userEvent.press(screen.getByRole('radio', { name: '8.5+' }));

  expect(await screen.findByText('No players match')).toBeOnTheScreen();
});
