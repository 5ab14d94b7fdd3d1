import { act, screen, userEvent } from '@testing-library/react-native';
import { invalidateResources } from '@data/queries/queryClient';
import { createFakeApi } from '@test/api/createFakeApi';
import { buildPage } from '@test/api/FakeRouter';
import { createDeferred } from '@test/deferred';
import { buildPlayerSearchResult } from '@test/factories/playerSearch';
import { pressButton, selectOption } from '@test/interactions';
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

  await selectOption('Goalkeeper slot 1, empty');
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

test('reports the empty slot count after a partial fill', async () => {
  await renderEmptyBoard();

  await pressButton('Fill with best');

  expect(await screen.findByText('Nobody found for 10 slots')).toBeOnTheScreen();
});

test('keeps a change that is made while the best players load', async () => {
  const { api } = await renderEmptyBoard();
  await screen.findByRole('button', { name: 'Add Leah Novak' });
  const response = createDeferred<void>();
  api.setHandler('get', '/v1/players', () =>
    response.promise.then(() => buildPage(api.tables.playerSearchResults)),
  );
  await pressButton('Fill with best');

  await pressButton(/^Formation/);
  await selectOption('4-4-2');
  response.resolve();

  await screen.findByText('1 of 11 · average 8.4');
  expect(screen.getByRole('button', { name: 'Formation: 4-4-2' })).toBeOnTheScreen();
});

test('the return key submits a new name', async () => {
  await renderEmptyBoard();
  await pressButton('More options');
  await pressButton('Rename');

  await userEvent.type(await screen.findByDisplayValue('My dream team'), ' B', {
    submitEditing: true,
  });

  expect(screen.getByRole('heading', { name: 'My dream team B' })).toBeOnTheScreen();
});

test('empties the slot of a player who becomes unavailable after a save', async () => {
  const { api } = await renderEmptyBoard();
  await pressButton('Add Leah Novak');
  await pressButton('Save');
  await screen.findByText('Dream team saved');

  api.tables.dreamTeams[0]!.slots = [];
  await act(() => invalidateResources(['dreamTeams']));

  expect(await screen.findByRole('radio', { name: 'Forward slot 9, empty' })).toBeOnTheScreen();
});

test('keeps the players when the formation changes', async () => {
  await renderEmptyBoard();
  await pressButton('Add Leah Novak');

  await pressButton(/^Formation/);
  await selectOption('4-4-2');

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
