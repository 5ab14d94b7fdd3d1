// The stored queue of writes that may be made offline. writeQueue.ts sends them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { AvailabilityAnswer } from '@domain/availability';
import type { ErrorCode, Schemas } from '../api/types';

const STORAGE_KEY = 'cornerflag.writeQueue';

/** `targetId` is the id of the event or the activity. Stored writes outlive app updates, so keep old shapes readable. */
export type Write =
  | { kind: 'setAnswer'; targetId: string; answer: AvailabilityAnswer; eventTitle?: string }
  | {
      kind: 'saveActivity' | 'deleteActivity';
      targetId: string;
      activity: Schemas['ActivityResponse'];
    };

export type QueuedWrite = Write & {
  id: string;
  userId: string;
  /** Null while the write is pending. A rejected write stays stored until the user dismisses it. */
  errorCode: ErrorCode | null;
  /** The number of 5xx responses so far. */
  serverErrorCount: number;
};

/** Mirrors the storage: the writes of every user of this device, oldest first. */
export const useWriteStore = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

let lastUpdate: Promise<unknown> = Promise.resolve();

async function readStoredWrites(): Promise<QueuedWrite[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

export async function restoreWrites(): Promise<void> {
  useWriteStore.setState({ writes: await readStoredWrites() });
}

/** Runs one update at a time. The store changes only after the storage has, so nothing is sent unstored. */
export function updateWrites(update: (writes: QueuedWrite[]) => QueuedWrite[]): Promise<void> {
  const result = lastUpdate.then(async () => {
    const writes = update(await readStoredWrites());
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(writes));
    useWriteStore.setState({ writes });
  });
  lastUpdate = Promise.allSettled([result]);
  return result;
}

export function removeWrite(writeId: string): Promise<void> {
  return updateWrites(writes => writes.filter(write => write.id !== writeId));
}
