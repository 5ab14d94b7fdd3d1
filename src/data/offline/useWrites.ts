import { useShallow } from 'zustand/react/shallow';
import { useCurrentUserId } from '../auth/session';
import { type QueuedWrite, useWriteStore } from './writeStore';

/** Selects from the signed-in user's pending and rejected writes. Re-renders only if the selection changes. */
export function useWrites<Selection>(select: (writes: QueuedWrite[]) => Selection): Selection {
  const userId = useCurrentUserId();
  return useWriteStore(
    useShallow(({ writes }) => select(writes.filter(write => write.userId === userId))),
  );
}

export function usePendingWrites<Selection>(
  select: (writes: QueuedWrite[]) => Selection,
): Selection {
  return useWrites(writes => select(writes.filter(write => write.errorCode === null)));
}

/** True while a pending write to the event or activity has had a 5xx response. */
export function useIsWriteRetrying(targetId: string): boolean {
  return usePendingWrites(writes =>
    writes.some(write => write.targetId === targetId && write.serverErrorCount > 0),
  );
}
