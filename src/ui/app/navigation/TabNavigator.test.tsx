import { screen, userEvent } from '@testing-library/react-native';
import { queryClient } from '@data/queries/queryClient';
import { buildTeam } from '@test/factories/teams';
import { renderScreen } from '@test/renderScreen';

test('a tab that reopens refetches its stale content', async () => {
  const { api } = await renderScreen('teams');
  await screen.findByRole('button', { name: 'Create a team' });
  await userEvent.press(screen.getByRole('tab', { name: 'Me' }));
  api.tables.teams.push(buildTeam({ name: 'Dalston City' }));
  await queryClient.invalidateQueries({ refetchType: 'none' });

  await userEvent.press(screen.getByRole('tab', { name: 'Teams' }));

  expect(await screen.findByText('Dalston City')).toBeOnTheScreen();
});
