import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { fillField } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

test('submits the digits of pasted text', async () => {
  const { api } = await renderScreen('code/sam@example.com', { isSignedIn: false });

  await fillField('Six-digit code', 'Your code is 123 456');

  await waitFor(() =>
    expect(api.listRequestBodies('post', '/v1/auth/code/verify')).toEqual([
      { email: 'sam@example.com', code: '123456' },
    ]),
  );
});

test('explains an incorrect code', async () => {
  const api = createFakeApi();
  api.setError('post', '/v1/auth/code/verify', {
    status: 422,
    code: 'incorrect_code',
    fields: { code: '' },
  });
  await renderScreen('code/sam@example.com', { api, isSignedIn: false });

  await fillField('Six-digit code', '123456');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});
