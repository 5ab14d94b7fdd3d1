import { screen, waitFor } from '@testing-library/react-native';
import { startSession } from '@data/auth/session';
import { invalidateResources } from '@data/queries/queryClient';
import { signOut } from '@data/queries/signOut';
import { useOutboxStore } from '@data/realtime/outbox';
import { socket } from '@data/realtime/socket';
import { createFakeApi, type FakeApi } from '@test/api/createFakeApi';
import { connectApp, type FakeChatServer, renderConnectedScreen } from '@test/chatServer';
import { buildConversation, buildMessage } from '@test/factories/chat';
import { fillField, pressButton } from '@test/interactions';
import { trackRenderedTexts } from '@test/renderCounts';

let api: FakeApi;
let server: FakeChatServer;

beforeEach(async () => {
  api = createFakeApi();
  api.tables.conversations.push(buildConversation());
  api.tables.messages.push(buildMessage(1));
  server = await renderConnectedScreen('chats/team-1', api);
  await screen.findByText('Message 1');
});

async function sendText(text: string): Promise<void> {
  await fillField('Message', text);
  await pressButton('Send');
}

function storeTextOfOtherUser(): void {
  useOutboxStore.setState({
    drafts: { 'user-7:team-1': 'Private draft' },
    messages: [{ ...buildMessage(9), sender: { id: 'user-7' }, failure: 'offline' }],
  });
}

async function expireSession(): Promise<void> {
  const removeError = api.setError('get', '/v1/me', { status: 401, code: 'unauthorized' });
  await invalidateResources(['me']);
  await screen.findByRole('button', { name: 'Sign in' });
  removeError();
}

test('shows a message as sent, then as read', async () => {
  await sendText('On my way');
  await screen.findByText('Sent');

  server.io.emit('message:read', { conversationId: 'team-1', userId: 'user-2', sequence: 2 });

  expect(await screen.findByText('Read by 1')).toBeOnTheScreen();
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('retries a refused message with the same id', async () => {
  server.errorCode = 'rate_limited';
  await sendText('On my way');
  await screen.findByText("Not sent. You're sending too fast. Wait a minute.");
  server.errorCode = null;

  await pressButton('Retry');

  await screen.findByText('Sent');
  const [firstPayload, secondPayload] = server.listPayloads('message:send');
  expect(secondPayload).toEqual(firstPayload);
});

test('sends a message that was written offline after reconnecting', async () => {
  socket.disconnect();
  await sendText('On my way');

  await connectApp();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('fetches the missing message after a gap', async () => {
  api.tables.messages.push(buildMessage(2));

  server.broadcastMessage();

  await screen.findByText('Message 3');
  expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
});

test('fetches new messages and deletions after reconnecting', async () => {
  socket.disconnect();
  api.tables.messages.splice(0, 1, buildMessage(1, { text: '', isDeleted: true }), buildMessage(2));

  await connectApp();

  expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  expect(screen.queryByText('Message 1')).not.toBeOnTheScreen();
});

test('marks an incoming message as read', async () => {
  server.broadcastMessage();

  await waitFor(() =>
    expect(server.listPayloads('message:read').at(-1)).toEqual({
      conversationId: 'team-1',
      sequence: 2,
    }),
  );
});

test('shows typing until the message arrives', async () => {
  server.io.emit('typing', {
    conversationId: 'team-1',
    userId: 'user-2',
    displayName: 'Leah Novak',
  });
  await screen.findByText('Leah is typing…');

  server.broadcastMessage();

  await screen.findByText('Message 2');
  expect(screen.queryByText('Leah is typing…')).not.toBeOnTheScreen();
});

test('neither shows nor sends the stored text of another user', async () => {
  socket.disconnect();
  storeTextOfOtherUser();

  await connectApp();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await sendText('On my way');
  await screen.findByText('Sent');

  expect(screen.queryByText('Message 9')).not.toBeOnTheScreen();
  expect(server.listPayloads('message:send')).toHaveLength(1);
});

test('erases drafts and unsent messages at sign-out', async () => {
  socket.disconnect();
  await sendText('Unsent');
  await fillField('Message', 'Draft');

  await signOut();

  expect(useOutboxStore.getState()).toEqual({ drafts: {}, messages: [] });
});

test("keeps another user's draft and unsent message at sign-out", async () => {
  storeTextOfOtherUser();

  await signOut();

  expect(useOutboxStore.getState()).toMatchObject({
    drafts: { 'user-7:team-1': 'Private draft' },
    messages: [{ text: 'Message 9' }],
  });
});

test('keeps a draft when a 401 ends the session', async () => {
  await fillField('Message', 'Draft');

  await expireSession();

  expect(useOutboxStore.getState().drafts).toEqual({ 'user-1:team-1': 'Draft' });
});

test("sends a message that was unsent at a 401 after its user's next sign-in", async () => {
  socket.disconnect();
  await sendText('On my way');
  await expireSession();

  await startSession({ userId: 'user-1', token: 'new-token' });
  await connectApp();

  await waitFor(() => expect(api.tables.messages.at(-1)?.text).toBe('On my way'));
});

test('renders one row for one incoming message', async () => {
  server.broadcastMessage();
  server.broadcastMessage();
  await screen.findByText('Message 3');
  const listRenderedTexts = trackRenderedTexts(/^Message \d/);

  server.broadcastMessage();

  await screen.findByText('Message 4');
  expect(listRenderedTexts()).toEqual(['Message 4']);
});

test('renders one row for one sent message', async () => {
  const listRenderedTexts = trackRenderedTexts(/^(Message \d|On my way)/);

  await sendText('On my way');

  await screen.findByText('Sent');
  expect(listRenderedTexts()).toEqual(['On my way']);
});
