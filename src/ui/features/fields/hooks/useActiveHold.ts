import { type Booking, useCurrentHold } from '@data/queries/bookings';
import { useServerTime } from '@ui/shared/hooks/useServerTime';
import { isActiveHold } from '../bookingStatus';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

/** Returns the user's hold until it lapses, also when it was taken before a restart. */
export function useActiveHold(): Booking | undefined {
  const hold = useCurrentHold().data;
  const serverTimeMs = useServerTime(hold ? EXPIRY_CHECK_INTERVAL_MS : undefined);
  return hold && isActiveHold(hold, serverTimeMs) ? hold : undefined;
}
