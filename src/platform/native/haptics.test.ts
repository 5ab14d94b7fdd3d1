import { trigger } from 'react-native-haptic-feedback';
import { nativeHaptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('plays a light impact for a selection', () => {
  nativeHaptics.playSelection();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
