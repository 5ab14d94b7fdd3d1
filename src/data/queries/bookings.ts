import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PaymentSheetResult } from '@platform/services/paymentSheet';
import { api, unwrapResponse } from '../api/client';
import type { Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import { invalidateResources, queryClient } from './queryClient';

export type Booking = Schemas['BookingResponse'];
export type BookingPeriod = 'upcoming' | 'past';
type PaymentSession = Schemas['PaymentSessionResponse'];

const HOLD_RESOURCES: Resource[] = ['bookings', 'slots'];
const PAYMENT_RESOURCES: Resource[] = [...HOLD_RESOURCES, 'events', 'home', 'reminders'];

function cacheBooking(booking: Booking): void {
  queryClient.setQueryData(['bookings', booking.id], booking);
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const params = { path: { booking_id: bookingId } };
  return useQuery({
    queryKey: ['bookings', bookingId],
    queryFn: () => unwrapResponse(api.GET('/v1/bookings/{booking_id}', { params })),
  });
}

export function useMyBookings(period: BookingPeriod): PagedQuery<Booking> {
  return useInfiniteQuery({
    queryKey: ['bookings', 'mine', period],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/bookings', { params: { query: { period, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useCurrentHold(): UseQueryResult<Booking | null> {
  return useQuery({
    queryKey: ['bookings', 'hold'],
    queryFn: () => unwrapResponse(api.GET('/v1/me/hold')),
    select: response => response.booking,
  });
}

export function useBookingReminderTimes(bookingId: string): UseQueryResult<string[]> {
  const params = { path: { booking_id: bookingId } };
  return useQuery({
    queryKey: ['bookings', bookingId, 'reminders'],
    queryFn: () => unwrapResponse(api.GET('/v1/bookings/{booking_id}/reminders', { params })),
    select: page => page.items.map(reminder => reminder.sendAt),
  });
}

export function useCreateHold(): Mutation<Schemas['HoldRequest'], Booking> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/bookings', { body })),
    onSuccess(booking) {
      cacheBooking(booking);
      queryClient.setQueryData(['bookings', 'hold'], { booking });
    },
    // A refusal also means that the slots on screen are out of date. Checkout does not wait for them.
    onSettled() {
      void invalidateResources(HOLD_RESOURCES);
    },
    meta: { hasInlineError: true },
  });
}

export function useReleaseHold(): Mutation<string> {
  return useMutation({
    mutationFn: bookingId =>
      unwrapResponse(
        api.DELETE('/v1/bookings/{booking_id}/hold', {
          params: { path: { booking_id: bookingId } },
        }),
      ),
    // A failure needs no message, because the hold expires by itself.
    meta: { invalidates: HOLD_RESOURCES, hasInlineError: true },
  });
}

export function useSetBookingTeam(bookingId: string): Mutation<string | null, Booking> {
  const params = { path: { booking_id: bookingId } };
  return useMutation({
    mutationFn: teamId =>
      unwrapResponse(api.PUT('/v1/bookings/{booking_id}/team', { params, body: { teamId } })),
    onSuccess: cacheBooking,
  });
}

/** Has a card authorised unless one already is, then confirms. It is safe to repeat after any failure. */
export function usePayBooking(
  bookingId: string,
  authorizePayment: (session: PaymentSession) => Promise<PaymentSheetResult>,
): Mutation<void, PaymentSheetResult> {
  const params = { path: { booking_id: bookingId } };
  return useMutation({
    async mutationFn() {
      const session = await unwrapResponse(
        api.POST('/v1/bookings/{booking_id}/payment', { params }),
      );
      const result = session.requiresAuthorization ? await authorizePayment(session) : 'authorized';
      if (result === 'authorized') {
        cacheBooking(
          await unwrapResponse(api.POST('/v1/bookings/{booking_id}/confirm', { params })),
        );
      }
      return result;
    },
    onSettled() {
      void invalidateResources(PAYMENT_RESOURCES);
    },
    meta: { hasInlineError: true },
  });
}

export function useCancelBooking(bookingId: string): Mutation {
  const params = { path: { booking_id: bookingId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/v1/bookings/{booking_id}/cancel', { params })),
    meta: { invalidates: PAYMENT_RESOURCES, hasInlineError: true },
  });
}
