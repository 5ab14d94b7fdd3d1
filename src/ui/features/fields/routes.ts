import type { FieldsRouteParams } from '@ui/shared/navigation/params/fields';
import type { RouteTable } from '@ui/shared/navigation/types';
import { BookingCheckoutScreen } from './screens/BookingCheckoutScreen';
import { BookingReceiptScreen } from './screens/BookingReceiptScreen';
import { MyBookingsScreen } from './screens/MyBookingsScreen';
import { VenueDetailScreen } from './screens/VenueDetailScreen';

export const fieldsRoutes: RouteTable<FieldsRouteParams> = {
  VenueDetail: { component: VenueDetailScreen, path: 'venues/:venueId' },
  BookingCheckout: { component: BookingCheckoutScreen, path: 'checkout/:bookingId' },
  MyBookings: { component: MyBookingsScreen, path: 'bookings' },
  BookingReceipt: { component: BookingReceiptScreen, path: 'bookings/:bookingId' },
};
