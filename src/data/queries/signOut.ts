import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client';
import { endSession, useSessionStore } from '../auth/session';
import type { Mutation } from './mutation';

/** Signs this device out at once, also offline. A token that could not be revoked expires unused. */
export async function signOut(): Promise<void> {
  const headers = { Authorization: `Bearer ${useSessionStore.getState().credentials?.token}` };
  const revocation = Promise.allSettled([api.POST('/v1/auth/sign-out', { headers })]);
  await endSession();
  await revocation;
}

export function useSignOut(): Mutation {
  return useMutation({ mutationFn: signOut });
}
