import type { Booking } from '@data/queries/bookings';

export const COUNTDOWN_INTERVAL_MS = 1000;

export function hasReceipt({ status }: Booking): boolean {
  return status === 'paid' || status === 'refunded';
}

export function getRemainingHoldMs({ heldUntil }: Booking, serverTimeMs: number): number {
  return heldUntil ? Math.max(0, Date.parse(heldUntil) - serverTimeMs) : 0;
}

/** A hold whose capture is pending has no timer, and cannot expire. */
export function isActiveHold(booking: Booking, serverTimeMs: number): boolean {
  return (
    booking.status === 'held' &&
    (booking.isCapturePending || getRemainingHoldMs(booking, serverTimeMs) > 0)
  );
}
