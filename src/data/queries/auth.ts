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

export function useRequestCode(): Mutation<string> {
  return useMutation({
    mutationFn: email => unwrapResponse(api.POST('/v1/auth/code', { body: { email } })),
    meta: { hasInlineError: true },
  });
}

export function useVerifyCode(): Mutation<Schemas['CodeSignInRequest'], void> {
  return useMutation({
    mutationFn: body =>
      unwrapResponse(api.POST('/v1/auth/code/verify', { body })).then(startSession),
    meta: { hasInlineError: true },
  });
}

export function useRequestPasswordReset(): Mutation<string> {
  return useMutation({
    mutationFn: email => unwrapResponse(api.POST('/v1/auth/password-reset', { body: { email } })),
    meta: { hasInlineError: true },
  });
}

export function useConfirmEmail(): Mutation<string> {
  return useMutation({
    mutationFn: code => unwrapResponse(api.POST('/v1/me/email-confirmation', { body: { code } })),
    meta: { invalidates: ['me'], hasInlineError: true },
  });
}

export function useChangePassword(): Mutation<Schemas['ChangePasswordRequest']> {
  return useMutation({
    mutationFn: body => unwrapResponse(api.PUT('/v1/me/password', { body })),
    meta: { invalidates: ['me'], hasInlineError: true },
  });
}
