import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { EVENT_RESOURCES } from './events';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type UserNotification = Schemas['NotificationResponse'];
export type NotificationKind = Schemas['NotificationKind'];

export function useNotifications(): PagedQuery<UserNotification> {
  return useInfiniteQuery({
    queryKey: ['notifications', 'list'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/notifications', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

/** Takes the `createdAt` of the newest notification to mark. */
export function useMarkNotificationsRead(): Mutation<string> {
  return useMutation({
    mutationFn: createdUntil =>
      unwrapResponse(api.POST('/v1/me/notifications/read', { body: { createdUntil } })),
    // After a failure, the rows simply stay marked as unread.
    meta: { invalidates: ['notifications', 'home'], hasInlineError: true },
  });
}

export function useNotificationPreferences(): UseQueryResult<
  Schemas['NotificationPreferencesResponse']
> {
  return useQuery({
    queryKey: ['notifications', 'preferences'],
    queryFn: () => unwrapResponse(api.GET('/v1/me/notification-preferences')),
  });
}

export function useSetNotificationPreference(kind: NotificationKind): Mutation<boolean> {
  return useMutation({
    scope: { id: `notificationPreference:${kind}` },
    mutationFn: isEnabled =>
      unwrapResponse(
        api.PUT('/v1/me/notification-preferences/{kind}', {
          params: { path: { kind } },
          body: { isEnabled },
        }),
      ),
    meta: { invalidates: ['notifications', ...EVENT_RESOURCES] },
  });
}
