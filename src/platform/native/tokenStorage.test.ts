import * as Keychain from 'react-native-keychain';
import { nativeTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'app.cornerflag.session';

test('saves the token for this device only', async () => {
  await nativeTokenStorage.saveCredentials({ userId: 'user-1', token: 'token' });

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('user-1', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('loads the stored credentials', async () => {
  const storage = Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH;
  jest
    .mocked(Keychain.getGenericPassword)
    .mockResolvedValue({ username: 'user-1', password: 'token', service, storage });

  expect(await nativeTokenStorage.loadCredentials()).toEqual({ userId: 'user-1', token: 'token' });
});

test('returns null for an empty keychain', async () => {
  jest.mocked(Keychain.getGenericPassword).mockResolvedValue(false);

  expect(await nativeTokenStorage.loadCredentials()).toBeNull();
});
