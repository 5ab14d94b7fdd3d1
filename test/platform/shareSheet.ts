import type { ShareSheet } from '@platform/services/shareSheet';

export function createFakeShareSheet(): jest.Mocked<ShareSheet> {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    shareJsonFile: jest.fn().mockResolvedValue(undefined),
    shareImage: jest.fn().mockResolvedValue(undefined),
  };
}
