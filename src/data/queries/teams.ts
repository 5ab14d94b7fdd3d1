import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Resource, Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { cursorPaging, flattenPages, type PagedQuery } from './paging';

export type Team = Schemas['TeamResponse'];
export type TeamMember = Schemas['MemberResponse'];

/** Everything that changes when the user joins or leaves a team. */
export const MEMBERSHIP_RESOURCES: Resource[] = [
  'teams',
  'events',
  'home',
  'leagues',
  'conversations',
  'reminders',
  'search',
];

export function useMyTeams(): PagedQuery<Team> {
  return useInfiniteQuery({
    queryKey: ['teams', 'mine'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/teams', { params: { query: { cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useTeam(teamId: string): UseQueryResult<Team> {
  const path = { team_id: teamId };
  return useQuery({
    queryKey: ['teams', teamId],
    queryFn: () => unwrapResponse(api.GET('/v1/teams/{team_id}', { params: { path } })),
  });
}

export function useTeamMembers(teamId: string): PagedQuery<TeamMember> {
  const path = { team_id: teamId };
  return useInfiniteQuery({
    queryKey: ['teams', teamId, 'members'],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(
        api.GET('/v1/teams/{team_id}/members', { params: { path, query: { cursor } } }),
      ),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useCreateTeam(): Mutation<Schemas['TeamRequest'], Team> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/teams', { body })),
    meta: { invalidates: MEMBERSHIP_RESOURCES, hasInlineError: true },
  });
}

export function useJoinTeam(): Mutation<Schemas['JoinTeamRequest'], Team> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/teams/join', { body })),
    meta: { invalidates: MEMBERSHIP_RESOURCES, hasInlineError: true },
  });
}
