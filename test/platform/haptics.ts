import type { Haptics } from '@platform/services/haptics';

export function createFakeHaptics(): jest.Mocked<Haptics> {
  return { playSelection: jest.fn(), playSuccess: jest.fn() };
}
