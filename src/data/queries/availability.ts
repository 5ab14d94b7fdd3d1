import { useMutation } from '@tanstack/react-query';
import {
  applyAnswer,
  type AvailabilityAnswer,
  type AvailabilitySummary,
} from '@domain/availability';
import { ApiError } from '../api/errors';
import { usePendingWrites } from '../offline/useWrites';
import { enqueueWrite, flushWriteQueue, storeWrite } from '../offline/writeQueue';
import { removeWrite, useWriteStore } from '../offline/writeStore';
import type { TeamEvent } from './events';

export type Availability = AvailabilitySummary & {
  /** True until the server has accepted `myAnswer`. */
  isPending: boolean;
  setAnswer(answer: AvailabilityAnswer): void;
};

/** The only way that a screen reads and writes the user's answer. A queued answer shows at once. */
export function useAvailability(event: TeamEvent): Availability {
  const { mutate } = useMutation({
    mutationFn: (answer: AvailabilityAnswer) =>
      enqueueWrite({ kind: 'setAnswer', targetId: event.id, eventTitle: event.title, answer }),
  });
  const pendingAnswer = usePendingWrites(writes => {
    const write = writes.filter(({ targetId }) => targetId === event.id).at(-1);
    return write?.kind === 'setAnswer' ? write.answer : null;
  });
  return {
    ...(pendingAnswer ? applyAnswer(event, pendingAnswer) : event),
    isPending: pendingAnswer !== null,
    setAnswer: mutate,
  };
}

/**
 * Queues the answer of a notification's action and tries to send it. Offline, it stays queued.
 * Throws ApiError if the server rejects it now, and the caller then tells the user.
 */
export async function submitAnswer(
  eventId: string,
  answer: AvailabilityAnswer,
  eventTitle?: string,
): Promise<void> {
  const writeId = await storeWrite({ kind: 'setAnswer', targetId: eventId, eventTitle, answer });
  await flushWriteQueue();
  const code = useWriteStore.getState().writes.find(write => write.id === writeId)?.errorCode;
  if (code) {
    await removeWrite(writeId);
    throw new ApiError(409, { code, detail: `answer for event ${eventId} was rejected` });
  }
}
