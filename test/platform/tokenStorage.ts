import type { Credentials, TokenStorage } from '@platform/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedCredentials: Credentials | null = null;
  return {
    loadCredentials: async () => storedCredentials,
    async saveCredentials(credentials) {
      storedCredentials = credentials;
    },
    async clearCredentials() {
      storedCredentials = null;
    },
  };
}
