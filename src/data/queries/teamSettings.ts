import { useMutation } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import { buildPhotoUpload } from '../api/photoUpload';
import type { Schemas } from '../api/types';
import { useCurrentUserId } from '../auth/session';
import type { Mutation } from './mutation';
import { invalidateResources } from './queryClient';
import { MEMBERSHIP_RESOURCES } from './teams';

export function useUpdateTeam(teamId: string): Mutation<Schemas['TeamRequest']> {
  const params = { path: { team_id: teamId } };
  return useMutation({
    mutationFn: body => unwrapResponse(api.PUT('/v1/teams/{team_id}', { params, body })),
    meta: { invalidates: MEMBERSHIP_RESOURCES, hasInlineError: true },
  });
}

/** Uploads a crest, or deletes it when given null. */
export function useSetTeamCrest(teamId: string): Mutation<FormData | null> {
  const params = { path: { team_id: teamId } };
  return useMutation({
    mutationFn: formData =>
      formData
        ? unwrapResponse(
            api.PUT('/v1/teams/{team_id}/crest', { params, ...buildPhotoUpload(formData) }),
          )
        : unwrapResponse(api.DELETE('/v1/teams/{team_id}/crest', { params })),
    meta: { invalidates: MEMBERSHIP_RESOURCES },
  });
}

export function useRegenerateInviteCode(teamId: string): Mutation {
  const params = { path: { team_id: teamId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/v1/teams/{team_id}/invite-code', { params })),
    meta: { invalidates: ['teams'] },
  });
}

export function useSetMemberRole(
  teamId: string,
): Mutation<{ userId: string; role: Schemas['TeamRole'] }> {
  return useMutation({
    mutationFn: ({ userId, role }) =>
      unwrapResponse(
        api.PUT('/v1/teams/{team_id}/members/{user_id}/role', {
          params: { path: { team_id: teamId, user_id: userId } },
          body: { role },
        }),
      ),
    meta: { invalidates: ['teams', 'events', 'me'] },
  });
}

function removeMember(teamId: string, userId: string): Promise<unknown> {
  const params = { path: { team_id: teamId, user_id: userId } };
  return unwrapResponse(api.DELETE('/v1/teams/{team_id}/members/{user_id}', { params }));
}

export function useRemoveMember(teamId: string): Mutation<string> {
  return useMutation({
    mutationFn: userId => removeMember(teamId, userId),
    meta: { invalidates: MEMBERSHIP_RESOURCES },
  });
}

/** Ends the user's membership by leaving the team or by closing it. */
export function useEndMembership(teamId: string): Mutation<'leave' | 'close'> {
  const userId = useCurrentUserId() ?? '';
  const params = { path: { team_id: teamId } };
  return useMutation({
    mutationFn: action =>
      action === 'leave'
        ? removeMember(teamId, userId)
        : unwrapResponse(api.DELETE('/v1/teams/{team_id}', { params })),
    // Not awaited, so that the team's screen closes before its queries are refused.
    onSuccess() {
      void invalidateResources(MEMBERSHIP_RESOURCES);
    },
    meta: { hasInlineError: true },
  });
}
