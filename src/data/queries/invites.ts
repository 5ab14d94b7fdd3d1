import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';
import { MEMBERSHIP_RESOURCES } from './teams';

export type Invite = Schemas['InviteResponse'];
export type InviteResult = Schemas['InviteResult'];
export type PendingMember = Schemas['PendingMemberResponse'];
export type RecruitingTeam = Schemas['RecruitingTeamResponse'];

export function useMyInvites(): PagedQuery<Invite> {
  return useInfiniteQuery({
    queryKey: ['teams', 'invites'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/invites', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useRecruitingTeams(): PagedQuery<RecruitingTeam> {
  return useInfiniteQuery({
    queryKey: ['teams', 'recruiting'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/recruiting-teams', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function usePendingMembers(teamId: string): PagedQuery<PendingMember> {
  const path = { team_id: teamId };
  return useInfiniteQuery({
    queryKey: ['teams', teamId, 'pendingMembers'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/teams/{team_id}/pending-members', { params: { path, query: { cursor } } }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useInvitePlayers(): Mutation<
  { teamId: string; userIds: string[] },
  InviteResult[]
> {
  return useMutation({
    async mutationFn({ teamId, userIds }) {
      const params = { path: { team_id: teamId } };
      const page = await unwrapResponse(
        api.POST('/v1/teams/{team_id}/invites', { params, body: { userIds } }),
      );
      return page.items;
    },
    meta: { invalidates: ['teams', 'dreamTeams'] },
  });
}

export function useAcceptInvite(): Mutation<string> {
  return useMutation({
    mutationFn: teamId =>
      unwrapResponse(
        api.POST('/v1/me/invites/{team_id}/accept', { params: { path: { team_id: teamId } } }),
      ),
    meta: { invalidates: MEMBERSHIP_RESOURCES, hasInlineError: true },
  });
}

export function useCreateJoinRequest(): Mutation<string> {
  return useMutation({
    mutationFn: teamId =>
      unwrapResponse(
        api.PUT('/v1/me/join-requests/{team_id}', { params: { path: { team_id: teamId } } }),
      ),
    meta: { invalidates: ['teams'] },
  });
}

/** Declines an invite, or withdraws a join request. */
export function useCancelPendingMembership(): Mutation<string> {
  return useMutation({
    mutationFn: teamId =>
      unwrapResponse(
        api.DELETE('/v1/me/pending-memberships/{team_id}', {
          params: { path: { team_id: teamId } },
        }),
      ),
    meta: { invalidates: ['teams', 'home'] },
  });
}

export function useAcceptJoinRequest(teamId: string, userId: string): Mutation {
  const params = { path: { team_id: teamId, user_id: userId } };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.POST('/v1/teams/{team_id}/pending-members/{user_id}/accept', { params })),
    meta: { invalidates: MEMBERSHIP_RESOURCES },
  });
}

/** Withdraws an invite, or declines a join request. */
export function useRemovePendingMember(teamId: string, userId: string): Mutation {
  const params = { path: { team_id: teamId, user_id: userId } };
  return useMutation({
    mutationFn: () =>
      unwrapResponse(api.DELETE('/v1/teams/{team_id}/pending-members/{user_id}', { params })),
    meta: { invalidates: ['teams'] },
  });
}
