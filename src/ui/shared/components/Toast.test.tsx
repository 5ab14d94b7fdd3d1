import { act, screen, within } from '@testing-library/react-native';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { showToast } from './Toast';

test('appears once, in front of an open sheet', async () => {
  await renderScreen('settings');
  await pressButton('Sign out');

  await act(() => showToast('Not saved', 'error'));

  expect(within(screen.getByLabelText('Sign out?')).getByText('Not saved')).toBe(
    screen.getByText('Not saved'),
  );
});
