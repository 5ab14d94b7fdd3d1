import { createUser, getData, getSeededUser, type TestUser } from '../support/api';
import { fillField } from '../support/onboarding';
import { LONG_PLAYER_NAME } from '../support/routeFixtures';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

async function addFriend(user: TestUser, player: TestUser): Promise<void> {
  const params = { path: { player_id: player.userId } };
  await getData(user.api.PUT('/v1/me/friends/{player_id}', { params }));
}

test('friends of a new user', async ({ openApp }) => {
  const page = await openApp(await createUser('Sam Okafor'), 'friends');
  await captureScreen(page, 'friends/empty');
  await openPath(page, 'friends/search');
  await fillField(page, 'Search by name or email', 'Zzyzx');
  await getText(page, 'Nobody found').waitFor();
  await captureScreen(page, 'friends/search-empty');
});

test('friends of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'friends');
  await captureScreen(page, 'friends/list');
  await getButton(page, 'Find players').click();
  await fillField(page, 'Search by name or email', 'duarte');
  await getText(page, /Duarte/)
    .first()
    .waitFor();
  await captureScreen(page, 'friends/search');
});

test('requests, a friend and a blocked player with long names', async ({ openApp }) => {
  const user = await createUser('Sam Okafor');
  const friend = await createUser(LONG_PLAYER_NAME);
  const requestedPlayer = await createUser(LONG_PLAYER_NAME);
  const params = { path: { player_id: (await createUser(LONG_PLAYER_NAME)).userId } };
  await addFriend(friend, user);
  await addFriend(user, friend);
  await addFriend(user, requestedPlayer);
  await addFriend(await createUser(LONG_PLAYER_NAME), user);
  await getData(user.api.PUT('/v1/me/blocks/{player_id}', { params }));

  const page = await openApp(user, 'friends');
  await captureScreen(page, 'friends/requests');
  await openPath(page, 'settings/blocked');
  await captureScreen(page, 'friends/blocked');
  await captureSheet(page, 'friends/remove', `players/${friend.userId}`, 'Friends');
  await captureSheet(page, 'friends/withdraw', `players/${requestedPlayer.userId}`, 'Requested');
});
