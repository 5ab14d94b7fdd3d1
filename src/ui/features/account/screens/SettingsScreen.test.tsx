import { screen, userEvent, within } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

test('signs out while offline', async () => {
  const api = createFakeApi();
  api.isOffline = true;
  await renderScreen('settings', { api });

  await pressButton('Sign out');
  await userEvent.press(
    within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }),
  );

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('shows the chosen theme', async () => {
  await renderScreen('settings');

  await pressButton(/^Theme/);
  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('button', { name: 'Theme, Dark' })).toBeOnTheScreen();
});

test('asks to confirm an unconfirmed email', async () => {
  const api = createFakeApi();
  api.tables.me.isEmailConfirmed = false;

  await renderScreen('settings', { api });

  expect(await screen.findByText(/Confirm your email/)).toBeOnTheScreen();
});
