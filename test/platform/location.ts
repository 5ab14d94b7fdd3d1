import type { Location } from '@platform/services/location';

export function createFakeLocation(): jest.Mocked<Location> {
  return {
    hasPermission: jest.fn().mockResolvedValue(false),
    getPosition: jest.fn().mockResolvedValue({ status: 'denied' }),
  };
}
