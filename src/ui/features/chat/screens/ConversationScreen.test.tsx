import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { ConversationDetail } from '@data/queries/conversations';
import type { Message } from '@data/queries/messages';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { buildConversation, buildMessage, OWN_SENDER } from '@test/factories/chat';
import { buildTeam } from '@test/factories/teams';
import { pressButton } from '@test/interactions';
import { testQueryStates } from '@test/queryStates';
import { renderScreen } from '@test/renderScreen';

async function renderConversation(
  messages: Message[],
  overrides: Partial<ConversationDetail> = {},
  path = 'chats/team-1',
): Promise<FakeApi> {
  const api = createFakeApi();
  api.tables.teams.push(buildTeam());
  api.tables.conversations.push(buildConversation(overrides));
  api.tables.messages.push(...messages);
  await renderScreen(path, { api });
  return api;
}

async function selectMessageAction(actionLabel: string): Promise<void> {
  await userEvent.press(await screen.findByText('Message 1'));
  await pressButton(actionLabel);
}

testQueryStates({ screenPath: 'chats/team-1', apiPath: '/v1/conversations/{conversation_id}' });

test('shows the empty state without messages', async () => {
  await renderConversation([]);

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('explains a conversation that the user is not in', async () => {
  await renderScreen('chats/team-1');

  expect(await screen.findByText('Only the people in this chat can read it.')).toBeOnTheScreen();
});

test('replaces the composer when the user cannot send', async () => {
  await renderConversation([], { canSend: false });

  expect(await screen.findByText("You can't message this player.")).toBeOnTheScreen();
});

test('separates days and names the sender once per group', async () => {
  await renderConversation([
    buildMessage(1, { createdAt: '2027-01-07T20:00:00Z' }),
    buildMessage(2),
    buildMessage(3),
  ]);

  expect(await screen.findAllByRole('heading', { name: /Yesterday|Today/ })).toHaveLength(2);
  expect(screen.getAllByText('Leah Novak')).toHaveLength(2);
});

test('opens a link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderConversation([buildMessage(1, { text: 'Map: www.club.example.' })]);

  await userEvent.press(await screen.findByRole('link', { name: 'www.club.example' }));

  expect(openUrl).toHaveBeenCalledWith('https://www.club.example');
});

test('copies a message', async () => {
  await renderConversation([buildMessage(1)]);

  await selectMessageAction('Copy text');

  await screen.findByText('Copied');
  expect(Clipboard.setString).toHaveBeenCalledWith('Message 1');
});

test('deletes an own message after confirmation', async () => {
  await renderConversation([buildMessage(1, { sender: OWN_SENDER })]);

  await selectMessageAction('Delete message');
  await screen.findByText('Delete this message?');
  await pressButton('Delete message');

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

test('reports the message of another player', async () => {
  await renderConversation([buildMessage(1)]);

  await selectMessageAction('Report message');

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test('pins an announcement', async () => {
  await renderConversation([buildMessage(1, { isFromAdmin: true })], {
    kind: 'league',
    canPin: true,
  });

  await selectMessageAction('Pin as announcement');
  await screen.findByText('Pin this announcement?');
  await pressButton('Pin as announcement');

  expect(await screen.findByText('Pinned · Leah Novak')).toBeOnTheScreen();
});

test('opens a direct conversation with the league admin', async () => {
  const admins = [{ id: 'user-9', displayName: 'Grace Hale', photoUrl: null }];
  const api = await renderConversation([], { kind: 'league', admins });

  await pressButton('Message the admin');

  await screen.findByText('Direct message');
  expect(api.listRequestBodies('post', '/v1/conversations')).toEqual([{ playerId: 'user-9' }]);
});

test('mutes from the Chat tab of a team', async () => {
  await renderConversation([], {}, 'teams/team-1?tab=chat');

  await pressButton('Mute');

  expect(await screen.findByRole('button', { name: 'Unmute' })).toBeOnTheScreen();
});
