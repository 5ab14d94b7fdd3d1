export type FieldsRouteParams = {
  VenueDetail: { venueId: string };
  MyBookings: undefined;
  BookingReceipt: { bookingId: string };
  OperatorVenues: undefined;
};
