import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

test('shows the totals', async () => {
  await renderScreen('me');

  expect(await screen.findByText('1,930')).toBeOnTheScreen();
});

test('shows the cached identity and the menu while offline', async () => {
  const api = createFakeApi();
  api.isOffline = true;

  await renderScreen('me', { api });

  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByText('Midfielder · Right foot · London')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log activity' })).toBeOnTheScreen();
});

test('opens the rankings from the menu', async () => {
  await renderScreen('me');

  await pressButton('Rankings');

  expect(await screen.findByRole('heading', { name: 'Rankings' })).toBeOnTheScreen();
});

test('opens the activity history', async () => {
  await renderScreen('me');

  await pressButton('My activities');

  expect(await screen.findByRole('heading', { name: 'My activities' })).toBeOnTheScreen();
});
