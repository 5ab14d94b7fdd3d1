import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPlayerSummary } from '@test/factories/users';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'settings/blocked', apiPath: '/v1/me/blocks' });

test('shows the empty state after unblocking the last player', async () => {
  const api = createFakeApi();
  api.tables.blockedPlayers.push(buildPlayerSummary());
  await renderScreen('settings/blocked', { api });

  await pressButton('Unblock Leah Novak');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
