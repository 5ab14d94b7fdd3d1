import type { PhotoPicker } from '@platform/services/photoPicker';

export function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
  return { pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }) };
}
