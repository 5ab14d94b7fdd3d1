import { screen } from '@testing-library/react-native';
import { createFakeApi } from '@test/api/createFakeApi';
import { renderConnectedScreen } from '@test/chatServer';
import { buildConversation, buildMessage } from '@test/factories/chat';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

testQueryStates({ screenPath: 'chats', apiPath: '/v1/conversations' });

test('shows the empty state without conversations', async () => {
  await renderScreen('chats');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('opens a conversation from its row', async () => {
  const api = createFakeApi();
  api.tables.conversations.push(
    buildConversation({ lastMessage: buildMessage(1), unreadCount: 3 }),
  );
  await renderScreen('chats', { api });

  await pressButton('Marsh Athletic, 3 unread · Leah: Message 1 · 09:38');

  expect(await screen.findByText('Team chat · 2 people')).toBeOnTheScreen();
});

test('updates a row when a message arrives', async () => {
  const api = createFakeApi();
  api.tables.conversations.push(buildConversation());
  const server = await renderConnectedScreen('chats', api);
  await screen.findByText('No messages yet');

  server.broadcastMessage();

  expect(
    await screen.findByRole('button', { name: /^Marsh Athletic, 1 unread · Leah: Message 1/ }),
  ).toBeOnTheScreen();
});
