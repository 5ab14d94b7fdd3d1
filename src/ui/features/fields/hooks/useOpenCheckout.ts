import type { Booking } from '@data/queries/bookings';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';

export function useOpenCheckout(): (booking: Booking) => void {
  const navigation = useAppNavigation();
  return booking => navigation.navigate('BookingCheckout', { bookingId: booking.id });
}
