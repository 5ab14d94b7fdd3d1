import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/haptics';

export const nativeHaptics: Haptics = {
  playSelection: () => trigger('impactLight'),
  playSuccess: () => trigger('notificationSuccess'),
};
