import { useEffect } from 'react';

import { showAlert } from '@/components/overlays/dialog';
import type { Database } from '@/data/database/database';
import { eraseUserData } from '@/data/database/erase-user-data';
import { createUserDatabase, type UserDatabase } from '@/data/database/user-database';
import { removeUserValues } from '@/lib/device-storage';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/stores/session';

const DELETION_TITLE = 'Your account was deleted';

async function eraseAccount(database: UserDatabase): Promise<void> {
  try {
    await eraseUserData(database);
    removeUserValues(database.userId);
    showAlert(DELETION_TITLE, 'Its patterns, palettes and photos were erased from this device too.');
  } catch {
    showAlert(DELETION_TITLE, 'Picot couldn’t erase its copy on this device. Clear the app’s data to remove it.');
  }
  useSessionStore.setState({ deletedUserId: null });
}

/** Erases the local data of an account once the server has confirmed its deletion, from this device or another. */
export function useAccountErasure(database: Database | null | undefined): void {
  const { createId } = useServices();
  const deletedUserId = useSessionStore((state) => state.deletedUserId);
  useEffect(() => {
    if (database && deletedUserId) void eraseAccount(createUserDatabase(database, deletedUserId, createId));
  }, [database, deletedUserId, createId]);
}
