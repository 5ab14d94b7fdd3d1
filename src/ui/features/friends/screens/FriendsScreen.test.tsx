import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPlayerSearchResult } from '@test/factories/playerSearch';
import { buildPlayerSummary } from '@test/factories/users';
import { fillField, pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'friends', apiPath: '/v1/me/friends' });

test('sends a request from the search results', async () => {
  const api = createFakeApi();
  api.tables.playerSearchResults.push(buildPlayerSearchResult());
  await renderScreen('friends/search', { api });

  await fillField('Search by name or email', 'leah');
  await pressButton('Add Leah Novak as a friend');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

test('removes a declined request', async () => {
  const api = createFakeApi();
  api.tables.friendRequests.push({ player: buildPlayerSummary(), status: 'requestReceived' });
  await renderScreen('friends', { api });

  await pressButton('Decline Leah Novak');

  await waitFor(() => expect(screen.queryByText('Leah Novak')).toBeNull());
});
