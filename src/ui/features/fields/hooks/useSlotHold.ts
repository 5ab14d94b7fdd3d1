import { useState } from 'react';
import { hasErrorCode } from '@data/api/errors';
import type { Schemas } from '@data/api/types';
import { type Booking, useCreateHold } from '@data/queries/bookings';
import { showErrorToast } from '@ui/shared/components';
import { usePlatform } from '@ui/shared/hooks/usePlatform';

export type SlotSelection = {
  pitch: Schemas['PitchSummary'];
  startsAt: string;
  timezone: string;
  teamId?: string;
};

export type SlotHold = {
  holdSlot(selection: SlotSelection, onHeld?: (booking: Booking) => void): void;
  pendingRequest: Schemas['HoldRequest'] | undefined;
  /** The slot that someone else took first. SlotConflictSheet offers alternatives to it. */
  conflict: SlotSelection | null;
  dismissConflict(): void;
};

export function useSlotHold(): SlotHold {
  const { haptics } = usePlatform();
  const createHold = useCreateHold();
  const [conflict, setConflict] = useState<SlotSelection | null>(null);
  return {
    holdSlot(selection, onHeld) {
      if (createHold.isPending) {
        return;
      }
      haptics.playSelection();
      createHold.mutate(
        { pitchId: selection.pitch.id, startsAt: selection.startsAt, teamId: selection.teamId },
        {
          onSuccess(booking) {
            setConflict(null);
            onHeld?.(booking);
          },
          onError: error =>
            hasErrorCode(error, 'slot_unavailable')
              ? setConflict(selection)
              : showErrorToast(error),
        },
      );
    },
    pendingRequest: createHold.isPending ? createHold.variables : undefined,
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
