import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { unwrapResponse } from '@/data/api/api-error';
import { useServices } from '@/services/services';
import { endDeletedAccountSession } from '@/stores/session';

export function useDeleteAccount(userId: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/account')),
    onSuccess: () => endDeletedAccountSession(userId),
  });
}
