import type { Haptics } from '@platform/services/haptics';

export const browserHaptics: Haptics = {
  playSelection: () => console.debug('haptics: selection'),
  playSuccess: () => console.debug('haptics: success'),
};
