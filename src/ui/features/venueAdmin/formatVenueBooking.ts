import type { VenueBooking } from '@data/queries/venueSchedule';
import { t } from '@ui/shared/i18n';

export function formatBookingKind({ kind, status }: VenueBooking): string {
  return status === 'held' ? t('venueAdmin.schedule.held') : t(`venueAdmin.schedule.kinds.${kind}`);
}

/** Returns who booked, or why the pitch is closed. */
export function formatBookingTitle(booking: VenueBooking): string {
  return booking.player?.displayName ?? (booking.note || formatBookingKind(booking));
}
