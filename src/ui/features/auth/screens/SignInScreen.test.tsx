import { screen, waitFor } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

async function submitCredentials(email: string): Promise<void> {
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

test('stores the token after sign-in', async () => {
  const { services } = await renderScreen('sign-in', { isSignedIn: false });

  await submitCredentials('sam@example.com');

  await waitFor(async () =>
    expect(await services.tokenStorage.loadCredentials()).toEqual({
      userId: 'user-1',
      token: 'token',
    }),
  );
});

test('shows an error beside a malformed email', async () => {
  await renderScreen('sign-in', { isSignedIn: false });

  await submitCredentials('sam');

  expect(await screen.findByText('Enter an email like sam@example.com.')).toBeOnTheScreen();
});

test('keeps the typed email after a refused sign-in', async () => {
  const api = createFakeApi();
  api.setError('post', '/v1/auth/sign-in', { status: 401, code: 'invalid_credentials' });
  await renderScreen('sign-in', { api, isSignedIn: false });

  await submitCredentials('sam@example.com');

  await screen.findByText("That email and password don't match.");
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

test('appears when any request returns 401', async () => {
  const api = createFakeApi();
  api.setError('get', '/v1/me/teams', { status: 401, code: 'unauthorized' });

  await renderScreen('teams', { api });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
