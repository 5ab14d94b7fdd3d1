// Sends the signed-in user's stored writes, one at a time and in order.
import { onlineManager } from '@tanstack/react-query';
import { v4 as generateUuid } from 'uuid';
import type { Credentials } from '@platform/services/tokenStorage';
import { ApiError, OfflineError } from '../api/errors';
import type { ErrorCode } from '../api/types';
import { isCurrentSession, useSessionStore } from '../auth/session';
import { refetchWrittenResources, sendWrite } from './writeRequests';
import { type QueuedWrite, updateWrites, useWriteStore, type Write } from './writeStore';

const RETRY_INTERVAL_MS = 15_000;
// After this many 5xx responses, a write no longer blocks the writes behind it.
const MAX_BLOCKING_ERROR_COUNT = 3;
const RETRYABLE_ERROR_CODES: ErrorCode[] = ['rate_limited', 'unauthorized'];
const SERVER_ERROR_CODES: ErrorCode[] = ['internal_error', 'service_unavailable'];

// By session, so that a slow request of an ended session does not delay the next one.
const lastFlushes = new WeakMap<Credentials, Promise<unknown>>();

/** Removes the write, or keeps it with errorCode. Either outcome supersedes the earlier writes to its target. */
async function settleWrite(settled: QueuedWrite, errorCode: ErrorCode | null): Promise<void> {
  await updateWrites(writes => {
    const settledIndex = writes.findIndex(write => write.id === settled.id);
    return writes.flatMap((write, index) => {
      if (index === settledIndex) {
        return errorCode ? [{ ...write, errorCode }] : [];
      }
      const hasSameTarget = write.userId === settled.userId && write.targetId === settled.targetId;
      return hasSameTarget && index < settledIndex ? [] : [write];
    });
  });
  void refetchWrittenResources(settled);
}

/** Returns the write's new count of 5xx responses. */
async function recordServerError(failed: QueuedWrite): Promise<number> {
  const serverErrorCount = failed.serverErrorCount + 1;
  await updateWrites(writes =>
    writes.map(write => (write.id === failed.id ? { ...write, serverErrorCount } : write)),
  );
  return serverErrorCount;
}

/** Sends the write once and stores the outcome. Returns false if later writes must wait for a retry. */
async function attemptWrite(write: QueuedWrite, credentials: Credentials): Promise<boolean> {
  try {
    await sendWrite(write, credentials);
    await settleWrite(write, null);
  } catch (error) {
    if (error instanceof OfflineError) {
      return false;
    }
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (RETRYABLE_ERROR_CODES.includes(error.code)) {
      return false;
    }
    if (SERVER_ERROR_CODES.includes(error.code)) {
      return (await recordServerError(write)) >= MAX_BLOCKING_ERROR_COUNT;
    }
    // An activity whose save failed never existed, so there is nothing left to delete.
    const isAlreadyAbsent = write.kind === 'deleteActivity' && error.code === 'not_found';
    await settleWrite(write, isAlreadyAbsent ? null : error.code);
  }
  return true;
}

async function sendPendingWrites(credentials: Credentials): Promise<void> {
  const pendingWrites = useWriteStore
    .getState()
    .writes.filter(write => write.userId === credentials.userId && write.errorCode === null);
  for (const write of pendingWrites) {
    if (!isCurrentSession(credentials) || !(await attemptWrite(write, credentials))) {
      return;
    }
  }
}

/** Resolves when every pending write has been attempted, or one blocks the rest. */
export async function flushWriteQueue(): Promise<void> {
  const { credentials } = useSessionStore.getState();
  if (credentials) {
    const flush = Promise.allSettled([lastFlushes.get(credentials)]).then(() =>
      sendPendingWrites(credentials),
    );
    lastFlushes.set(credentials, flush);
    await flush;
  }
}

/** Adds the write to the stored queue and returns its id. */
export async function storeWrite(write: Write): Promise<string> {
  const { credentials } = useSessionStore.getState();
  if (!credentials) {
    throw new Error(`storeWrite requires a session for ${write.kind}`);
  }
  const id = generateUuid();
  await updateWrites(writes => [
    ...writes,
    { ...write, id, userId: credentials.userId, errorCode: null, serverErrorCount: 0 },
  ]);
  return id;
}

/** Resolves once the write is stored. Sending continues afterwards. */
export async function enqueueWrite(write: Write): Promise<void> {
  await storeWrite(write);
  void flushWriteQueue();
}

/** Flushes now, on reconnect and at intervals. Returns a function that stops it. */
export function startWriteSync(onError: (error: unknown) => void): () => void {
  const flushIfOnline = (): void => {
    if (onlineManager.isOnline()) {
      flushWriteQueue().catch(onError);
    }
  };
  const unsubscribe = onlineManager.subscribe(flushIfOnline);
  const timer = setInterval(flushIfOnline, RETRY_INTERVAL_MS);
  flushIfOnline();
  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
