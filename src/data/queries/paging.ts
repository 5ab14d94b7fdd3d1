import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor: string | null };

/** A paged list whose `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export const cursorPaging = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}
