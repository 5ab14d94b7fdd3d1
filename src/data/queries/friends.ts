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

export type Friend = Schemas['FriendResponse'];
export type Relationship = Schemas['RelationshipResponse'];

export const FRIENDSHIP_RESOURCES: Resource[] = ['friends', 'players', 'home', 'search'];

export function useFriends(status: Schemas['FriendshipStatus'] = 'accepted'): PagedQuery<Friend> {
  return useInfiniteQuery({
    queryKey: ['friends', status],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/v1/me/friends', { params: { query: { status, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useRelationship(playerId: string): UseQueryResult<Relationship> {
  const params = { path: { player_id: playerId } };
  return useQuery({
    queryKey: ['friends', 'relationship', playerId],
    queryFn: () => unwrapResponse(api.GET('/v1/me/friends/{player_id}', { params })),
  });
}

/** Sends a request, or accepts the player's. */
export function useAddFriend(playerId: string): Mutation<void, Relationship> {
  const params = { path: { player_id: playerId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.PUT('/v1/me/friends/{player_id}', { params })),
    meta: { invalidates: FRIENDSHIP_RESOURCES },
  });
}

/** Ends a friendship, or declines or withdraws a request. */
export function useRemoveFriend(playerId: string): Mutation {
  const params = { path: { player_id: playerId } };
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/v1/me/friends/{player_id}', { params })),
    meta: { invalidates: FRIENDSHIP_RESOURCES },
  });
}
