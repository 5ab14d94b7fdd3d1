import { createTeam, createUser, getData, getSeededUser } from '../support/api';
import { createMessages, emitSocketEvents, getComposer, sendMessage } from '../support/chat';
import { createLeague, selectTab } from '../support/leagues';
import { openPath } from '../support/routes';
import { captureScreen } from '../support/screenshots';
import { captureSheet } from '../support/sheets';
import { getButton, getText, test } from '../support/test';

test('chats of a new user', async ({ openApp }) => {
  await captureScreen(await openApp(await createUser('Sam Okafor'), 'chats'), 'chat/list-empty');
});

test('chats of a player', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'chats');
  await captureScreen(page, 'chat/list');
  await getButton(page, /wherever you need me/).click();
  await captureScreen(page, 'chat/direct');
  await getButton(page, 'Chat options').click();
  await captureScreen(page, 'chat/direct-menu');
  await captureSheet(page, 'chat/team-to-team-menu', 'chats', / & /, 'Chat options');
});

test('Chat tab of a team', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'teams');
  await getButton(page, /^Rambla Sur/).click();
  await selectTab(page, 'Chat');
  await captureScreen(page, 'chat/team');
  await getText(page, 'Save me one!').click();
  await captureScreen(page, 'chat/message-menu');
  await getButton(page, 'Delete message').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'chat/delete-message');
});

test('Messages tab of a league', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'chats');
  await getButton(page, /returned our match ball/).click();
  await getButton(page, 'Chat options').click();
  await getButton(page, 'View league').click();
  await selectTab(page, 'Messages');
  await captureScreen(page, 'chat/league');
  await getButton(page, /^Pinned/).click();
  await captureScreen(page, 'chat/announcement');
});

test('a league admin pins and deletes messages', async ({ openApp }) => {
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Canal League', []);
  await createMessages(admin, league.id, ['Wrong chat', 'Referee fees are due on Friday.']);
  const page = await openApp(admin, `chats/${league.id}`);
  await getText(page, 'Referee fees').click();
  await captureScreen(page, 'chat/admin-message-menu');
  await getButton(page, 'Pin as announcement').click();
  await getButton(page, 'Cancel').waitFor();
  await captureScreen(page, 'chat/pin-message');
  await getButton(page, 'Pin as announcement').click();
  await getText(page, 'Wrong chat').click();
  await getButton(page, 'Delete message').click();
  await getButton(page.getByLabel('Delete this message?'), 'Delete message').click();
  await getText(page, 'Message deleted').waitFor();
  await getComposer(page).fill('Shin pads are compulsory. '.repeat(75));
  await captureScreen(page, 'chat/pinned-deleted-and-long-draft');
  await getButton(page, /^Pinned/).click();
  await captureScreen(page, 'chat/announcement-admin');
});

test('choosing a team or an admin, and a blocked chat', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const admin = await createUser('Graciela Etchart');
  const league = await createLeague(admin, 'Canal League', ['Marsh Athletic']);
  const claimCode = league.entries[0]!.claimCode!;
  await getData(manager.api.POST('/v1/teams/claim', { body: { claimCode } }));
  await createTeam(manager, 'Club Social y Deportivo Veteranos del Parque Rodó');
  const opponent = await createTeam(admin, 'Bow United');
  await getData(
    admin.api.POST('/v1/leagues/{league_id}/admins', {
      params: { path: { league_id: league.id } },
      body: { userId: (await createUser('Tom Reid')).userId },
    }),
  );
  const page = await openApp(manager);
  await captureSheet(page, 'chat/choose-team', `team-profiles/${opponent.id}`, 'Message');
  await captureSheet(page, 'chat/choose-admin', `chats/${league.id}`, 'Message the admin');

  const body = { playerId: manager.userId };
  const conversation = await getData(admin.api.POST('/v1/conversations', { body }));
  await createMessages(admin, conversation.id, ['Your fees are overdue.']);
  const params = { path: { player_id: manager.userId } };
  await getData(admin.api.PUT('/v1/me/blocks/{player_id}', { params }));
  await getButton(page, 'Close').click();
  await openPath(page, `chats/${conversation.id}`);
  await captureScreen(page, 'chat/cannot-send');
  await getText(page, 'Your fees are overdue.').click();
  await captureScreen(page, 'chat/received-message-menu');
});

test('a chat that is scrolled back while another player types', async ({ openApp }) => {
  const manager = await createUser('Priya Shah');
  const player = await createUser('Leah Novak');
  const team = await createTeam(manager, 'Marsh Athletic', [player]);
  const texts = Array.from({ length: 30 }, (_, index) => `Shirt ${index + 1} is in the kit bag`);
  await createMessages(player, team.id, texts);
  const page = await openApp(manager, `chats/${team.id}`);
  await getText(page, 'Shirt 30 ').hover();
  await page.mouse.wheel(0, -400);
  await getButton(page, 'Jump to latest').waitFor();
  await createMessages(player, team.id, ['That is all of them']);
  await emitSocketEvents(player, 'typing', [{ conversationId: team.id }]);
  await captureScreen(page, 'chat/scrolled-back');
});

test('long names, a link and an unsent message', async ({ openApp }) => {
  const player = await createUser('Maximiliano Alexandre Etcheverry Larrosa');
  const manager = await createUser('Priya Shah');
  const team = await createTeam(manager, 'Club Social y Deportivo Veteranos del Parque Rodó', [
    player,
  ]);
  const page = await openApp(manager, `chats/${team.id}`);
  await captureScreen(page, 'chat/empty');
  await createMessages(player, team.id, [
    'Directions: https://maps.example/montevideo/parquerodo/cancha?entrance=north',
    'Use the north gate',
  ]);
  await sendMessage(page, 'Thanks!');
  await getText(page, /^Sent$/).waitFor();
  await getButton(page, 'Chat options').click();
  await getButton(page, /^Mute/).click();
  await getText(page, /^Muted$/).waitFor();
  await captureScreen(page, 'chat/muted');
  await openPath(page, 'chats');
  await createMessages(player, team.id, ['Bring both kits']);
  await getButton(page, /Bring both kits/).waitFor();
  await captureScreen(page, 'chat/list-muted');
  await getButton(page, /Bring both kits/).click();
  await getText(page, /^Bring both kits/).waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, 'Ten minutes away');
  await getButton(page, 'Retry').waitFor();
  await getComposer(page).fill(
    'Start the warm-up without me, and ask the referee to wait a little',
  );
  await captureScreen(page, 'chat/offline');
  await captureSheet(page, 'chat/sign-out-unsent', 'settings', 'Sign out');
});
