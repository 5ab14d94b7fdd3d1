import { type InfiniteData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, unwrapResponse } from '../api/client';
import { hasErrorCode } from '../api/errors';
import type { Position, Schemas } from '../api/types';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type Ranking = Schemas['RankingResponse'];
export type RankingRow = Schemas['RankingRow'];
export type RankingPeriod = Schemas['RankingPeriod'];
export type Board = { period: RankingPeriod; cityId: number | null; position: Position | null };

const PODIUM_SIZE = 3;

function selectFirstPage(data: InfiniteData<Ranking>): Ranking | undefined {
  return data.pages[0];
}

function selectRowsAfterPodium(data: InfiniteData<Ranking>): RankingRow[] {
  return flattenPages(data).slice(PODIUM_SIZE);
}

/** Returns two views of one query: its first page, and the rows of all pages after the podium. */
export function useRanking(board: Board): { ranking?: Ranking; rowsQuery: PagedQuery<RankingRow> } {
  const options = {
    queryKey: ['rankings', board] as const,
    queryFn: ({ pageParam: cursor }: { pageParam: string | null }) =>
      unwrapResponse(api.GET('/v1/rankings', { params: { query: { ...board, cursor } } })),
    ...cursorPaging,
  };
  const ranking = useInfiniteQuery({ ...options, select: selectFirstPage }).data;
  const rowsQuery = useInfiniteQuery({ ...options, select: selectRowsAfterPodium });

  const { error, refetch } = rowsQuery;
  useEffect(() => {
    if (hasErrorCode(error, 'ranking_cursor_expired')) {
      void refetch();
    }
  }, [error, refetch]);

  return { ranking, rowsQuery };
}
