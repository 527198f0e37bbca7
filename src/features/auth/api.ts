import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { create } from 'zustand';

import { type ApiSchemas, hasErrorReason, unwrapResponse } from '@/data/api/api-error';
import { useServices } from '@/services/services';
import { startSession, updateUser, useSessionStore } from '@/stores/session';

export interface SentCode {
  email: string;
  /** The time, in milliseconds since the epoch, from which the server sends another code. */
  resendTime: number;
}

/** The token of the session that a code has just opened. */
const useRecoveryStore = create<{ token: string | null }>(() => ({ token: null }));

/** Tells whether the session can replace the password without the current one. */
export function useCanResetPassword(): boolean {
  const recoveryToken = useRecoveryStore((state) => state.token);
  return useSessionStore((state) => state.session?.token === recoveryToken);
}

export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (email) => {
      const { resendAfterSeconds } = await unwrapResponse(api.POST('/auth/code/request', { body: { email } }));
      return { email, resendTime: Date.now() + resendAfterSeconds * 1000 };
    },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, ApiSchemas['CodeCredentials']> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (body) => {
      const session = await unwrapResponse(api.POST('/auth/code/verify', { body }));
      useRecoveryStore.setState({ token: session.token });
      startSession(session);
    },
  });
}

export function usePasswordSignIn(): UseMutationResult<void, Error, ApiSchemas['PasswordCredentials']> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (body) => startSession(await unwrapResponse(api.POST('/auth/password', { body }))),
  });
}

export function useUpdatePassword(): UseMutationResult<void, Error, ApiSchemas['PasswordUpdate']> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async (body) => updateUser(await unwrapResponse(api.PUT('/account/password', { body }))),
    onError: (error) => {
      if (hasErrorReason(error, 'reauthentication_required')) useRecoveryStore.setState({ token: null });
    },
  });
}
