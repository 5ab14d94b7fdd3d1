import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';

export type Home = Schemas['HomeResponse'];

export function useHome(): UseQueryResult<Home> {
  return useQuery({ queryKey: ['home'], queryFn: () => unwrapResponse(api.GET('/v1/me/home')) });
}
