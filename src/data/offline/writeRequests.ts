// The request behind each kind of write. Each is idempotent, because a write without a response is sent again.
import type { Credentials } from '@platform/services/tokenStorage';
import { api, buildAuthHeaders, unwrapResponse } from '../api/client';
import type { Resource } from '../api/types';
import { isCurrentSession } from '../auth/session';
import { EVENT_RESOURCES } from '../queries/events';
import { invalidateResources, queryClient } from '../queries/queryClient';
import { updateCachedActivities, updateCachedAnswer } from './cacheUpdates';
import type { Write } from './writeStore';

const ACTIVITY_RESOURCES: Resource[] = ['activities', 'stats', 'players', 'fixtures', 'home'];

function sendRequest(write: Write, credentials: Credentials): Promise<unknown> {
  // The token is fixed here, so a sign-in during the call cannot send the write as another user.
  const headers = buildAuthHeaders(credentials);
  if (write.kind === 'setAnswer') {
    const params = { path: { event_id: write.targetId } };
    const body = { answer: write.answer };
    return unwrapResponse(api.PUT('/v1/events/{event_id}/availability', { headers, params, body }));
  }
  const params = { path: { activity_id: write.targetId } };
  if (write.kind === 'deleteActivity') {
    return unwrapResponse(api.DELETE('/v1/activities/{activity_id}', { headers, params }));
  }
  const { date, type, minutes, goals, assists, saves, fixtureId, note } = write.activity;
  const body = { date, type, minutes, goals, assists, saves, fixtureId, note };
  return unwrapResponse(api.PUT('/v1/activities/{activity_id}', { headers, params, body }));
}

/** Sends the write and applies it to the cache. Throws ApiError or OfflineError. */
export async function sendWrite(write: Write, credentials: Credentials): Promise<void> {
  await sendRequest(write, credentials);
  if (!isCurrentSession(credentials)) {
    return;
  }
  if (write.kind === 'setAnswer') {
    updateCachedAnswer(write.targetId, write.answer);
  } else {
    updateCachedActivities(write);
  }
}

export async function refetchWrittenResources(write: Write): Promise<void> {
  const resources = write.kind === 'setAnswer' ? EVENT_RESOURCES : ACTIVITY_RESOURCES;
  // Invalidation alone does not restart a query's first fetch, which may predate the write.
  await queryClient.cancelQueries({ predicate: query => resources.includes(query.queryKey[0]) });
  await invalidateResources(resources);
}
