import { screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

async function renderBanner(api = createFakeApi()): Promise<FakeApi> {
  api.tables.me.isEmailConfirmed = false;
  api.setHandler('post', '/v1/auth/code', () => undefined);
  await renderScreen('me', { api });
  return api;
}

test('requests a code before the form says that one was sent', async () => {
  const api = await renderBanner();

  await pressButton('Send code');

  await screen.findByText(/^We sent a code/);
  expect(api.listRequestBodies('post', '/v1/auth/code')).toEqual([{ email: api.tables.me.email }]);
});

test('shows the error instead of the form when the code request fails', async () => {
  const api = await renderBanner();
  await screen.findByText('1,930');
  api.setError('post', '/v1/auth/code', { status: 429, code: 'rate_limited' });

  await pressButton('Send code');

  expect(await screen.findByText(/^Too many/)).toBeOnTheScreen();
  expect(screen.queryByText(/^We sent a code/)).not.toBeOnTheScreen();
});

test('keeps the code from sign-up while it is valid', async () => {
  const api = createFakeApi();
  api.tables.me.signUpCodeExpiresAt = '2027-01-08T12:09:00Z';
  await renderBanner(api);

  await pressButton('Enter code');

  await screen.findByText(/^We sent a code/);
  expect(api.listRequestBodies('post', '/v1/auth/code')).toEqual([]);
});
