export type VenueAdminTab = 'schedule' | 'revenue' | 'settings';

export type VenueAdminRouteParams = {
  OperatorVenues: undefined;
  VenueAdmin: { venueId: string; tab?: VenueAdminTab; date?: string };
  CreateVenue: undefined;
  EditVenue: { venueId: string };
  /** Without `pitchId`, it adds a pitch. */
  EditPitch: { venueId: string; pitchId?: string };
  CreateManualBooking: {
    venueId: string;
    pitchId?: string;
    date?: string;
    startTime?: string;
    endTime?: string;
  };
};
