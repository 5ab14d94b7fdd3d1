import { screen } from '@testing-library/react-native';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { buildPlayerSearchResult } from '@test/factories/playerSearch';
import { buildTeam } from '@test/factories/teams';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

const PLAYER = buildPlayerSearchResult();

async function searchForPlayer(api: FakeApi): Promise<void> {
  api.tables.teams.push(buildTeam({ myRole: 'manager' }));
  api.tables.playerSearchResults.push(PLAYER);
  await renderScreen('teams/team-1/invite', { api });
  await fillField('Search by name or email', 'Leah');
}

test('invites a player from the search results', async () => {
  await searchForPlayer(createFakeApi());

  await pressButton('Invite Leah Novak');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

test('marks a player who has a pending invite', async () => {
  const api = createFakeApi();
  api.tables.pendingMembers.push({ player: PLAYER, isJoinRequest: false });

  await searchForPlayer(api);

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});
