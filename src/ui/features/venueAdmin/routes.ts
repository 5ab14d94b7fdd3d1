import type { VenueAdminRouteParams } from '@ui/shared/navigation/params/venueAdmin';
import type { RouteTable } from '@ui/shared/navigation/types';
import { CreateManualBookingScreen } from './screens/CreateManualBookingScreen';
import { CreateVenueScreen } from './screens/CreateVenueScreen';
import { EditPitchScreen } from './screens/EditPitchScreen';
import { EditVenueScreen } from './screens/EditVenueScreen';
import { OperatorVenuesScreen } from './screens/OperatorVenuesScreen';
import { VenueAdminScreen } from './screens/VenueAdminScreen';

export const venueAdminRoutes: RouteTable<VenueAdminRouteParams> = {
  OperatorVenues: { component: OperatorVenuesScreen, path: 'venue-admin' },
  VenueAdmin: { component: VenueAdminScreen, path: 'venue-admin/:venueId' },
  CreateVenue: { component: CreateVenueScreen, path: 'new-venue', isModal: true },
  EditVenue: { component: EditVenueScreen, path: 'venue-admin/:venueId/edit', isModal: true },
  EditPitch: {
    component: EditPitchScreen,
    path: 'venue-admin/:venueId/pitch/:pitchId?',
    isModal: true,
  },
  CreateManualBooking: {
    component: CreateManualBookingScreen,
    path: 'venue-admin/:venueId/new-booking',
    isModal: true,
  },
};
