import { useMutation } from '@tanstack/react-query';
import { api, buildAuthHeaders } from '../api/client';
import { endSession, useSessionStore } from '../auth/session';
import { updateWrites } from '../offline/writeStore';
import { clearUserOutbox } from '../realtime/outbox';
import type { Mutation } from './mutation';

/**
 * Signs this device out at once, also offline, and discards the user's queued writes, drafts and unsent messages.
 * A token that could not be revoked expires unused.
 */
export async function signOut(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  if (!credentials) {
    return;
  }
  await updateWrites(writes => writes.filter(write => write.userId !== credentials.userId));
  clearUserOutbox(credentials.userId);
  await endSession();
  await Promise.allSettled([
    api.POST('/v1/auth/sign-out', { headers: buildAuthHeaders(credentials) }),
  ]);
}

export function useSignOut(): Mutation {
  return useMutation({ mutationFn: signOut });
}
