import { act, screen, userEvent } from '@testing-library/react-native';
import { queryClient } from '@data/queries/queryClient';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPlayerProfile } from '@test/factories/players';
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

test('shows ratings that were received while another tab had focus', async () => {
  const { api } = await renderScreen('me');
  await screen.findByText('1,930');
  await userEvent.press(screen.getByRole('tab', { name: 'Teams' }));
  api.tables.playerProfiles[0] = buildPlayerProfile({ id: 'user-1', isMe: true, ratingAvg: 9.3 });
  await act(() => queryClient.invalidateQueries({ refetchType: 'none' }));

  await userEvent.press(screen.getByRole('tab', { name: 'Me' }));

  expect(await screen.findByText('9.3')).toBeOnTheScreen();
});

test('labels a total of one in the singular', async () => {
  const api = createFakeApi();
  api.tables.playerProfiles[0] = buildPlayerProfile({
    id: 'user-1',
    totals: { games: 1, goals: 0, assists: 0, saves: 0, minutes: 90 },
  });

  await renderScreen('me', { api });

  expect(await screen.findByText('Game')).toBeOnTheScreen();
});
