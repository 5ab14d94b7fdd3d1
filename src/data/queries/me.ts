import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import { buildPhotoUpload } from '../api/photoUpload';
import type { Resource, Schemas } from '../api/types';
import { useCurrentUserId } from '../auth/session';
import type { Mutation } from './mutation';

export type Me = Schemas['MeResponse'];

const PROFILE_RESOURCES: Resource[] = ['me', 'players', 'teams', 'rankings', 'search'];

export function useMe(): UseQueryResult<Me> {
  const userId = useCurrentUserId();
  return useQuery({
    queryKey: ['me', userId],
    queryFn: () => unwrapResponse(api.GET('/v1/me')),
    enabled: userId !== undefined,
  });
}

export function useUpdateProfile(): Mutation<Schemas['ProfileRequest'], Me> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.PUT('/v1/me/profile', { body })),
    meta: { invalidates: PROFILE_RESOURCES, hasInlineError: true },
  });
}

/** Uploads a photo, or deletes it when given null. */
export function useSetProfilePhoto(): Mutation<FormData | null> {
  return useMutation({
    mutationFn: formData =>
      formData
        ? unwrapResponse(api.PUT('/v1/me/photo', buildPhotoUpload(formData)))
        : unwrapResponse(api.DELETE('/v1/me/photo')),
    meta: { invalidates: PROFILE_RESOURCES },
  });
}
