import { screen } from '@testing-library/react-native';
import { storeWrite } from '@data/offline/writeQueue';
import { useOutboxStore } from '@data/realtime/outbox';
import { buildMessage } from '@test/factories/chat';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

function storeUnsentMessages(...senderIds: string[]): void {
  useOutboxStore.setState({
    messages: senderIds.map((id, index) => ({
      ...buildMessage(index + 1),
      sender: { id },
      failure: 'offline',
    })),
  });
}

test("counts only the user's own unsent messages", async () => {
  await renderScreen('settings');
  storeUnsentMessages('user-1', 'user-7');

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 message hasn't been sent yet/)).toBeOnTheScreen();
});

test('counts queued writes and unsent messages together', async () => {
  await renderScreen('settings');
  storeUnsentMessages('user-1', 'user-1');
  await storeWrite({ kind: 'setAnswer', targetId: 'event-1', answer: 'no' });

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 change and 2 messages haven't been/)).toBeOnTheScreen();
});
