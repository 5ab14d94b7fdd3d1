import { PendingScreen } from '@ui/shared/navigation/PendingScreen';
import type { FieldsRouteParams } from '@ui/shared/navigation/params/fields';
import type { RouteTable } from '@ui/shared/navigation/types';

export const fieldsRoutes: RouteTable<FieldsRouteParams> = {
  VenueDetail: { component: PendingScreen, path: 'venues/:venueId' },
  MyBookings: { component: PendingScreen, path: 'bookings' },
  BookingReceipt: { component: PendingScreen, path: 'bookings/:bookingId' },
  OperatorVenues: { component: PendingScreen, path: 'venue-admin' },
};
