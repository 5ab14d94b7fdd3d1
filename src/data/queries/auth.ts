import { useMutation } from '@tanstack/react-query';
import { api, unwrapResponse } from '../api/client';
import type { Schemas } from '../api/types';
import { startSession } from '../auth/session';
import type { Mutation } from './mutation';

export function useSignIn(): Mutation<Schemas['SignInRequest'], void> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/auth/sign-in', { body })).then(startSession),
    meta: { hasInlineError: true },
  });
}

export function useSignUp(): Mutation<Schemas['SignUpRequest'], void> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.POST('/v1/auth/sign-up', { body })).then(startSession),
    meta: { hasInlineError: true },
  });
}
