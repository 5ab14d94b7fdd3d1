import { screen, userEvent } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

test('requires a reason', async () => {
  await renderScreen('report/team/team-1');

  await pressButton('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('sends the target and the reason', async () => {
  const { api } = await renderScreen('report/team/team-1');

  await userEvent.press(screen.getByRole('radio', { name: 'Spam or a scam' }));
  await pressButton('Send report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(api.listRequestBodies('post', '/v1/reports')).toEqual([
    { targetType: 'team', targetId: 'team-1', reason: 'spam', details: '' },
  ]);
});
