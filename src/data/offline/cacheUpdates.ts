// Applies an accepted write to the cached responses, so that it stays visible if the connection is lost before a refetch.
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { applyAnswer, type AvailabilityAnswer } from '@domain/availability';
import type { Schemas } from '../api/types';
import type { AgendaItem, TeamEvent } from '../queries/events';
import type { Home } from '../queries/home';
import { queryClient } from '../queries/queryClient';
import type { Write } from './writeStore';

type Activity = Schemas['ActivityResponse'];
type PagedData<Item> = InfiniteData<{ items: Item[] }>;

export const ACTIVITY_LIST_KEY = ['activities', 'list'] as const;

function updateCachedData<Data>(keyPrefix: QueryKey, update: (data: Data) => Data): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    // The rest of the response is no newer than before, so its age is kept.
    queryClient.setQueryData<Data>(queryKey, data => data && update(data), {
      updatedAt: state.dataUpdatedAt,
    });
  }
}

function updateCachedPages<Item>(
  keyPrefix: QueryKey,
  update: (items: Item[], pageIndex: number) => Item[],
): void {
  updateCachedData<PagedData<Item>>(keyPrefix, data => ({
    ...data,
    pages: data.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
  }));
}

export function updateCachedAnswer(eventId: string, answer: AvailabilityAnswer): void {
  const updateEvent = (event: TeamEvent): TeamEvent =>
    event.id === eventId ? { ...event, ...applyAnswer(event, answer) } : event;
  const updateItem = (item: AgendaItem): AgendaItem => ({
    ...item,
    event: item.event && updateEvent(item.event),
  });
  updateCachedData(['events', eventId], updateEvent);
  updateCachedPages<TeamEvent>(['events', 'team'], events => events.map(updateEvent));
  updateCachedPages<AgendaItem>(['events', 'agenda'], items => items.map(updateItem));
  updateCachedData<Home>(['home'], ({ schedule: { featured, upcoming }, ...home }) => ({
    ...home,
    schedule: { featured: featured && updateItem(featured), upcoming: upcoming.map(updateItem) },
  }));
}

/** A saved activity goes on the first page, whatever its date: useActivities sorts the list. */
export function updateCachedActivities(write: Write): void {
  updateCachedPages<Activity>(ACTIVITY_LIST_KEY, (activities, pageIndex) => [
    ...(write.kind === 'saveActivity' && pageIndex === 0 ? [write.activity] : []),
    ...activities.filter(activity => activity.id !== write.targetId),
  ]);
}
