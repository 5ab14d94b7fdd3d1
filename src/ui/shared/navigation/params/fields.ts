export type FieldsRouteParams = {
  /** `size` selects the first pitch of that size. */
  VenueDetail: {
    venueId: string;
    date?: string;
    pitchId?: string;
    size?: string;
    distanceMeters?: string;
  };
  BookingCheckout: { bookingId: string };
  MyBookings: undefined;
  BookingReceipt: { bookingId: string };
};
