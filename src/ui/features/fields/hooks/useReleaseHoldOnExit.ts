import { useEffect } from 'react';
import { type Booking, useReleaseHold } from '@data/queries/bookings';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

/** Frees a held slot when the user backs out of the screen, by any button or gesture. */
export function useReleaseHoldOnExit(booking: Booking | undefined): void {
  const navigation = useAppNavigation();
  const { mutate: releaseHold } = useReleaseHold();
  const holdId = booking?.status === 'held' ? booking.id : undefined;
  useEffect(() => {
    if (holdId) {
      return navigation.addListener('beforeRemove', () => releaseHold(holdId));
    }
  }, [navigation, releaseHold, holdId]);
}
