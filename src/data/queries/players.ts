import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';

export type PlayerProfile = Schemas['PlayerProfileResponse'];
export type PlayerGame = Schemas['PlayerGame'];

export function usePlayerProfile(playerId: string | undefined): UseQueryResult<PlayerProfile> {
  return useQuery({
    queryKey: ['players', playerId],
    queryFn: playerId
      ? () =>
          unwrapResponse(
            api.GET('/v1/players/{player_id}', { params: { path: { player_id: playerId } } }),
          )
      : skipToken,
  });
}
