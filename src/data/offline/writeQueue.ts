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
const RETRYABLE_ERROR_CODES: ErrorCode[] = [
  'internal_error',
  'rate_limited',
  'service_unavailable',
  'unauthorized',
];

// By session, so that a slow request of an ended session does not delay the next one.
const lastFlushes = new WeakMap<Credentials, Promise<unknown>>();

function isRetryable(error: unknown): boolean {
  return (
    error instanceof OfflineError ||
    (error instanceof ApiError && RETRYABLE_ERROR_CODES.includes(error.code))
  );
}

function getNextWrite(credentials: Credentials): QueuedWrite | undefined {
  return useWriteStore
    .getState()
    .writes.find(write => write.userId === credentials.userId && write.errorCode === null);
}

/** Removes the write, or keeps it with errorCode. Either outcome supersedes its target's earlier rejection. */
async function settleWrite(settled: QueuedWrite, errorCode: ErrorCode | null): Promise<void> {
  const isSuperseded = (write: QueuedWrite): boolean =>
    write.errorCode !== null &&
    write.userId === settled.userId &&
    write.targetId === settled.targetId;
  await updateWrites(writes =>
    writes.flatMap(write => {
      if (write.id === settled.id) {
        return errorCode ? [{ ...write, errorCode }] : [];
      }
      return isSuperseded(write) ? [] : [write];
    }),
  );
  void refetchWrittenResources(settled);
}

async function sendPendingWrites(credentials: Credentials): Promise<void> {
  let write = getNextWrite(credentials);
  while (write && isCurrentSession(credentials)) {
    try {
      await sendWrite(write, credentials);
      await settleWrite(write, null);
    } catch (error) {
      if (isRetryable(error)) {
        return;
      }
      if (!(error instanceof ApiError)) {
        throw error;
      }
      // An activity whose save was rejected never existed, so there is nothing left to delete.
      const isAlreadyAbsent = write.kind === 'deleteActivity' && error.code === 'not_found';
      await settleWrite(write, isAlreadyAbsent ? null : error.code);
    }
    write = getNextWrite(credentials);
  }
}

/** Resolves when every pending write is settled, or one has to be retried later. */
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
    { ...write, id, userId: credentials.userId, errorCode: null },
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
