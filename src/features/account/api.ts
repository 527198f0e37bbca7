import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showAlert } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { unwrapResponse } from '@/data/api/api-error';
import type { UserDatabase } from '@/data/database/user-database';
import { eraseUserData } from '@/data/sync/user-data';
import { useServices } from '@/services/services';
import { endSession } from '@/stores/session';

/** Erases the device's copy only after the server has deleted the account. */
export function useDeleteAccount(database: UserDatabase): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: async () => {
      await unwrapResponse(api.DELETE('/account'));
      endSession();
      await eraseUserData(database).then(
        () => showToast('Your account was deleted'),
        () =>
          showAlert(
            'Your account was deleted',
            'Picot couldn’t erase its copy on this device. Clear the app’s data to remove it.',
          ),
      );
    },
  });
}
