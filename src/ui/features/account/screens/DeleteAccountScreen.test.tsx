import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'settings/delete-account', apiPath: '/v1/me/sole-roles' });

test('names what will close in the confirmation', async () => {
  const api = createFakeApi();
  api.setHandler('get', '/v1/me/sole-roles', () =>
    buildPage([{ kind: 'venue', id: 'venue-1', name: 'Canalside Arena', successor: null }]),
  );
  await renderScreen('settings/delete-account', { api });

  await pressButton('Delete my account');

  expect(await screen.findByText(/This also closes Canalside Arena/)).toBeOnTheScreen();
});
