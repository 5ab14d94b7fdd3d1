import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  skipToken,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDeviceCalendarDate } from '@domain/dates';
import { api, unwrapResponse } from '../api/client';
import { getServerTime } from '../api/serverTime';
import type { Position, Schemas } from '../api/types';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type Stats = Schemas['StatsResponse'];
export type StatsPeriod = Schemas['StatsPeriod'];
export type StatsMetric = Schemas['StatsMetric'];
export type MatchStats = Schemas['MatchStats'];
export type ProPlayer = Schemas['ProPlayerResponse'];

// `today` is not part of a query key, so that yesterday's response stays readable offline.
function buildPeriodQuery(period: StatsPeriod): { period: StatsPeriod; today: string } {
  return { period, today: getDeviceCalendarDate(getServerTime()) };
}

export function useOwnStats(period: StatsPeriod): UseQueryResult<Stats> {
  return useQuery({
    queryKey: ['stats', 'me', period],
    queryFn: () =>
      unwrapResponse(api.GET('/v1/me/stats', { params: { query: buildPeriodQuery(period) } })),
  });
}

export function usePlayerMatchStats(
  playerId: string | undefined,
  period: StatsPeriod,
): UseQueryResult<MatchStats> {
  return useQuery({
    queryKey: ['stats', playerId, period],
    queryFn: playerId
      ? () =>
          unwrapResponse(
            api.GET('/v1/players/{player_id}/match-stats', {
              params: { path: { player_id: playerId }, query: buildPeriodQuery(period) },
            }),
          )
      : skipToken,
  });
}

export function useProPlayers(query: string, position: Position | null): PagedQuery<ProPlayer> {
  return useInfiniteQuery({
    queryKey: ['proPlayers', query, position],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/pro-players', { params: { query: { query, position, cursor } } }),
      ),
    ...cursorPaging,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
}
