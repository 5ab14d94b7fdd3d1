import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ShareSheet } from '@platform/services/shareSheet';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import type { Mutation } from './mutation';
import { signOut } from './signOut';

export type SoleRole = Schemas['SoleRoleResponse'];

export function useSoleRoles(): UseQueryResult<SoleRole[]> {
  return useQuery({
    queryKey: ['me', 'soleRoles'],
    queryFn: () => unwrapResponse(api.GET('/v1/me/sole-roles')),
    select: page => page.items,
    // The user decides on a deletion from this list, so a cached copy is not kept.
    staleTime: 0,
    gcTime: 0,
  });
}

function grantRole({ kind, id }: SoleRole, userId: string): Promise<unknown> {
  const body = { userId };
  switch (kind) {
    case 'team':
      return unwrapResponse(
        api.PUT('/v1/teams/{team_id}/members/{user_id}/role', {
          params: { path: { team_id: id, user_id: userId } },
          body: { role: 'manager' },
        }),
      );
    case 'league':
      return unwrapResponse(
        api.POST('/v1/leagues/{league_id}/admins', { params: { path: { league_id: id } }, body }),
      );
    case 'venue':
      return unwrapResponse(
        api.POST('/v1/venues/{venue_id}/operators', { params: { path: { venue_id: id } }, body }),
      );
  }
}

/** Gives the same role to the user with the given id. */
export function useTransferRole(role: SoleRole): Mutation<string> {
  return useMutation({
    mutationFn: userId => grantRole(role, userId),
    meta: { invalidates: ['me', 'teams', 'leagues', 'venues'] },
  });
}

export function useDeleteAccount(): Mutation {
  return useMutation({ mutationFn: () => unwrapResponse(api.DELETE('/v1/me')).then(signOut) });
}

export function useExportData(shareSheet: ShareSheet): Mutation {
  return useMutation({
    async mutationFn() {
      const content = await unwrapResponse(api.GET('/v1/me/export'));
      await shareSheet.shareJsonFile({ content, fileName: 'cornerflag-data' });
    },
  });
}
