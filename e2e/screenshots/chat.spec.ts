import { createTeam, createUser, getSeededUser } from '../support/api';
import { createMessages, getComposer, sendMessage } from '../support/chat';
import { selectTab } from '../support/leagues';
import { captureScreen } from '../support/screenshots';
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
});

test('Chat tab of a team', async ({ openApp }) => {
  const page = await openApp(await getSeededUser('player'), 'teams');
  await getButton(page, /^Rambla Sur/).click();
  await selectTab(page, 'Chat');
  await captureScreen(page, 'chat/team');
  await getText(page, 'Save me one!').click();
  await captureScreen(page, 'chat/message-menu');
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
  await page.context().setOffline(true);
  await sendMessage(page, 'Ten minutes away');
  await getButton(page, 'Retry').waitFor();
  await getComposer(page).fill(
    'Start the warm-up without me, and ask the referee to wait a little',
  );
  await captureScreen(page, 'chat/offline');
});
