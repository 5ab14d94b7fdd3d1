import * as Keychain from 'react-native-keychain';
import type { TokenStorage } from '../services/tokenStorage';

const service = 'app.cornerflag.session';

export const nativeTokenStorage: TokenStorage = {
  async loadCredentials() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? { userId: entry.username, token: entry.password } : null;
  },
  async saveCredentials({ userId, token }) {
    // Background refresh reads the token while the phone is locked.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword(userId, token, { service, accessible });
  },
  async clearCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
