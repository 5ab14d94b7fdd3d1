import { create } from 'zustand';
import type { Credentials, TokenStorage } from '@platform/services/tokenStorage';
import { restoreWrites } from '../offline/writeStore';
import { clearQueryCache } from '../queries/queryClient';

type SessionState = {
  /** False until the stored credentials have been read. */
  isRestored: boolean;
  credentials: Credentials | null;
};

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  credentials: null,
}));

let tokenStorage: TokenStorage;

export async function restoreSession(storage: TokenStorage): Promise<void> {
  tokenStorage = storage;
  try {
    useSessionStore.setState({ credentials: await storage.loadCredentials() });
    await restoreWrites();
  } finally {
    useSessionStore.setState({ isRestored: true });
  }
}

export async function startSession({ userId, token }: Credentials): Promise<void> {
  await clearQueryCache();
  await tokenStorage.saveCredentials({ userId, token });
  useSessionStore.setState({ credentials: { userId, token } });
}

/** Removes the token and the cached data from this device. Queued writes and the outbox stay for the user's next sign-in. */
export async function endSession(): Promise<void> {
  useSessionStore.setState({ credentials: null });
  await tokenStorage.clearCredentials();
  await clearQueryCache();
}

export function isCurrentSession(credentials: Credentials): boolean {
  return credentials === useSessionStore.getState().credentials;
}

export function useCurrentUserId(): string | undefined {
  return useSessionStore(state => state.credentials?.userId);
}
