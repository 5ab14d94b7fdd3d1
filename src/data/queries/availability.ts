import {
  MutationObserver,
  useMutation,
  type UseMutationOptions,
  useMutationState,
} from '@tanstack/react-query';
import {
  applyAnswer,
  AVAILABILITY_ANSWERS,
  type AvailabilityAnswer,
  type AvailabilitySummary,
} from '@domain/availability';
import { api, unwrapResponse } from '../api/client';
import { EVENT_RESOURCES, type TeamEvent } from './events';
import { queryClient } from './queryClient';

export type Availability = AvailabilitySummary & { setAnswer(answer: AvailabilityAnswer): void };

function buildAnswerMutation(
  eventId: string,
): UseMutationOptions<unknown, Error, AvailabilityAnswer> {
  const path = { event_id: eventId };
  return {
    mutationKey: ['availability', eventId],
    // Quick successive answers reach the server in order.
    scope: { id: `availability:${eventId}` },
    mutationFn: answer =>
      unwrapResponse(
        api.PUT('/v1/events/{event_id}/availability', { params: { path }, body: { answer } }),
      ),
    meta: { invalidates: EVENT_RESOURCES },
  };
}

/** The only way that a screen reads and writes the user's answer. An answer in flight shows at once. */
export function useAvailability(event: TeamEvent): Availability {
  const mutation = buildAnswerMutation(event.id);
  const { mutate } = useMutation(mutation);
  const pendingAnswer = useMutationState({
    filters: { mutationKey: mutation.mutationKey, status: 'pending' },
    select: ({ state }) => AVAILABILITY_ANSWERS.find(answer => answer === state.variables),
  }).at(-1);
  return { ...(pendingAnswer ? applyAnswer(event, pendingAnswer) : event), setAnswer: mutate };
}

/** Runs the mutation of useAvailability outside React, for a notification's action. */
export async function submitAnswer(eventId: string, answer: AvailabilityAnswer): Promise<void> {
  await new MutationObserver(queryClient, buildAnswerMutation(eventId)).mutate(answer);
}
