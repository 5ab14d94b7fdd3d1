import type { TeamEvent } from '@data/queries/events';
import { useServerTime } from '@ui/shared/hooks/useServerTime';

/** Also true when the event has started since its response was cached. */
export function useIsAvailabilityLocked(event: TeamEvent): boolean {
  const nowMs = useServerTime();
  return event.isAvailabilityLocked || Date.parse(event.startsAt) <= nowMs;
}
