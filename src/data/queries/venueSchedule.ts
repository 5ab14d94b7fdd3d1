import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';

export type VenueBooking = Schemas['VenueBooking'];
export type VenueSchedule = Schemas['VenueScheduleResponse'];
export type Revenue = Schemas['RevenueResponse'];
export type ManualBookingResult = Schemas['ManualBookingResponse'];

export function useVenueSchedule(venueId: string, date: string): UseQueryResult<VenueSchedule> {
  const params = { path: { venue_id: venueId }, query: { date } };
  return useQuery({
    queryKey: ['slots', venueId, 'schedule', date],
    queryFn: () => unwrapResponse(api.GET('/v1/venues/{venue_id}/schedule', { params })),
  });
}

/** Covers the month that contains date. */
export function useVenueRevenue(venueId: string, date: string): UseQueryResult<Revenue> {
  const params = { path: { venue_id: venueId }, query: { date } };
  return useQuery({
    queryKey: ['slots', venueId, 'revenue', date],
    queryFn: () => unwrapResponse(api.GET('/v1/venues/{venue_id}/revenue', { params })),
  });
}

export function useBookingsOutsideHours(venueId: string): UseQueryResult<VenueBooking[]> {
  const params = { path: { venue_id: venueId } };
  return useQuery({
    queryKey: ['venues', venueId, 'outsideHours'],
    queryFn: () =>
      unwrapResponse(api.GET('/v1/venues/{venue_id}/bookings-outside-hours', { params })),
    select: page => page.items,
  });
}

export function useCreateManualBookings(): Mutation<
  Schemas['ManualBookingRequest'] & { pitchId: string },
  ManualBookingResult
> {
  return useMutation({
    mutationFn: ({ pitchId, ...body }) =>
      unwrapResponse(
        api.POST('/v1/pitches/{pitch_id}/manual-bookings', {
          params: { path: { pitch_id: pitchId } },
          body,
        }),
      ),
    meta: { invalidates: ['slots', 'venues'], hasInlineError: true },
  });
}

export function useCancelVenueBooking(
  venueId: string,
): Mutation<Schemas['VenueCancellationRequest'] & { bookingId: string }> {
  return useMutation({
    mutationFn: ({ bookingId, ...body }) =>
      unwrapResponse(
        api.POST('/v1/venues/{venue_id}/bookings/{booking_id}/cancel', {
          params: { path: { venue_id: venueId, booking_id: bookingId } },
          body,
        }),
      ),
    meta: { invalidates: ['slots', 'venues'], hasInlineError: true },
  });
}
