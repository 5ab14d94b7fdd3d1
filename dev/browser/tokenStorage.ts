import type { TokenStorage } from '@platform/services/tokenStorage';

const STORAGE_KEY = 'cornerflag.credentials';

export const browserTokenStorage: TokenStorage = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveCredentials: async credentials =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
