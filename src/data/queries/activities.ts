import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { ACTIVITY_LIST_KEY } from '../offline/cacheUpdates';
import { usePendingWrites } from '../offline/useWrites';
import { enqueueWrite } from '../offline/writeQueue';
import type { Write } from '../offline/writeStore';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type Activity = Schemas['ActivityResponse'];
export type ActivityFixture = Schemas['ActivityFixture'];
export type FriendActivity = Schemas['FriendActivity'];

type ActivityWrite = Exclude<Write, { kind: 'setAnswer' }>;

const EMPTY_LIST = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

export function usePendingActivityWrites(): ActivityWrite[] {
  return usePendingWrites(writes => writes.filter(write => write.kind !== 'setAnswer'));
}

/** Returns the activities as they will be once the writes are accepted, newest first. Ids are time-ordered. */
function applyWrites(activities: Activity[], writes: ActivityWrite[]): Activity[] {
  const activitiesById = new Map(activities.map(activity => [activity.id, activity]));
  for (const { kind, activity } of writes) {
    if (kind === 'saveActivity') {
      activitiesById.set(activity.id, activity);
    } else {
      activitiesById.delete(activity.id);
    }
  }
  return [...activitiesById.values()].sort((first, second) =>
    first.date + first.id < second.date + second.id ? 1 : -1,
  );
}

/** The user's activities, newest first, with the queued changes applied. */
export function useActivities(): PagedQuery<Activity> {
  const writes = usePendingActivityWrites();
  return useInfiniteQuery({
    queryKey: ACTIVITY_LIST_KEY,
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/activities', { params: { query: { cursor } } })),
    ...cursorPaging,
    // Queued activities must be listed even if the list was never fetched.
    initialData: writes.length > 0 ? EMPTY_LIST : undefined,
    initialDataUpdatedAt: 0,
    select: data => applyWrites(flattenPages<Activity>(data), writes),
  });
}

/** The recent fixtures that no activity other than activityId is linked to, queued changes included. */
export function useLinkableFixtures(activityId?: string): UseQueryResult<ActivityFixture[]> {
  const writes = usePendingActivityWrites();
  const changedActivityIds = [activityId, ...writes.map(write => write.targetId)];
  const queuedFixtureIds = applyWrites([], writes)
    .filter(activity => activity.id !== activityId)
    .map(activity => activity.fixtureId);
  return useQuery({
    queryKey: ['activities', 'recentFixtures'],
    queryFn: () => unwrapResponse(api.GET('/v1/me/recent-fixtures')),
    select: ({ items }) =>
      items
        .filter(item => item.activityId === null || changedActivityIds.includes(item.activityId))
        .map(item => item.fixture)
        .filter(fixture => !queuedFixtureIds.includes(fixture.id)),
  });
}

/** Creates or replaces the activity. It succeeds once the change is stored on the device. */
export function useSaveActivity(): Mutation<Activity> {
  return useMutation({
    mutationFn: activity => enqueueWrite({ kind: 'saveActivity', targetId: activity.id, activity }),
    meta: { hasInlineError: true },
  });
}

export function useDeleteActivity(): Mutation<Activity> {
  return useMutation({
    mutationFn: activity =>
      enqueueWrite({ kind: 'deleteActivity', targetId: activity.id, activity }),
    meta: { hasInlineError: true },
  });
}
