import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';

export function useCalendarSubscription(
  leagueId?: string,
): UseQueryResult<Schemas['CalendarSubscriptionResponse']> {
  return useQuery({
    queryKey: ['me', 'calendarSubscription', leagueId],
    queryFn: () =>
      unwrapResponse(api.GET('/v1/me/calendar-subscription', { params: { query: { leagueId } } })),
    // The URL is a secret, and a cached one may have been reset.
    gcTime: 0,
  });
}

export function useResetCalendarSubscription(): Mutation {
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/me/calendar-subscription')),
    meta: { invalidates: ['me'], hasInlineError: true },
  });
}
