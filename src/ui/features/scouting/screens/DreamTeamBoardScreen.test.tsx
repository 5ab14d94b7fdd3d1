import { screen, userEvent } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPlayerSearchResult } from '@test/factories/playerSearch';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

function renderEmptyBoard() {
  const api = createFakeApi();
  api.tables.playerSearchResults.push(buildPlayerSearchResult());
  return renderScreen('dream-team', { api });
}

testQueryStates({ screenPath: 'dream-teams', apiPath: '/v1/dream-teams' });
testQueryStates({
  screenPath: 'dream-team/dream-team-1',
  apiPath: '/v1/dream-teams/{dream_team_id}',
});

test('puts a tapped player in the tapped slot', async () => {
  await renderEmptyBoard();

  await userEvent.press(screen.getByRole('radio', { name: 'Goalkeeper slot 1, empty' }));
  await pressButton('Add Leah Novak');

  expect(
    screen.getByRole('radio', { name: 'Goalkeeper slot 1, Leah Novak, out of position' }),
  ).toBeOnTheScreen();
});

test('shows the average rating after filling with the best players', async () => {
  await renderEmptyBoard();

  await pressButton('Fill with best');

  expect(await screen.findByText('1 of 11 · average 8.4')).toBeOnTheScreen();
});

test('keeps the players when the formation changes', async () => {
  await renderEmptyBoard();
  await pressButton('Add Leah Novak');

  await pressButton(/^Formation/);
  await userEvent.press(screen.getByRole('radio', { name: '4-4-2' }));

  expect(
    await screen.findByRole('radio', { name: /^Midfielder slot 9, Leah Novak/ }),
  ).toBeOnTheScreen();
});

test('saves the filled slots', async () => {
  const { api } = await renderEmptyBoard();
  await pressButton('Add Leah Novak');

  await pressButton('Save');

  await screen.findByText('Dream team saved');
  expect(api.listRequestBodies('post', '/v1/dream-teams')).toEqual([
    { name: 'My dream team', formation: '4-3-3', slots: [{ slot: 8, userId: 'user-2' }] },
  ]);
});

test('asks before leaving with unsaved changes', async () => {
  await renderEmptyBoard();
  await pressButton('Add Leah Novak');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
