import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildActivity } from '@test/factories/stats';
import { buildPlayerSummary } from '@test/factories/users';
import { renderScreen } from '@test/renderScreen';

test.each([
  [{ goals: 2, date: '2027-01-07' }, 'Leah scored twice, Match · 90 min · yesterday'],
  [{ saves: 5, date: '2027-01-08' }, 'Leah made 5 saves, Match · 90 min · today'],
  [{ type: 'training', goals: 3 }, 'Leah trained, 90 min · Sun 3 Jan'],
] as const)('describes %j on Home as "%s"', async (fields, expectedName) => {
  const api = createFakeApi();
  api.tables.home.friendActivities.push({
    player: buildPlayerSummary(),
    activity: buildActivity(fields),
    ratingAvg: 8.4,
  });

  await renderScreen('', { api });

  expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
});
