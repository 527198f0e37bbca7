import { requestConfirmation } from '@/components/overlays/dialog';
import type { UserDatabase } from '@/data/database/user-database';
import { countUnsyncedChanges } from '@/data/sync/sync-summary';
import { formatCount } from '@/domain/text';
import type { Services } from '@/services/services';
import { endSession, getSessionToken } from '@/stores/session';

const WORK_KEPT_MESSAGE = 'Your work stays on this device, and syncs when you sign in here again.';

async function describeUnsyncedWork(database: UserDatabase): Promise<string> {
  const changeCount = await countUnsyncedChanges(database);
  return changeCount === 0
    ? 'Your work is synced, and will be here when you sign in again.'
    : `You have ${formatCount(changeCount, 'change')} still to sync. ${WORK_KEPT_MESSAGE}`;
}

/** Ends the session on this device at once, without waiting for the server. Unsynced work stays in SQLite. */
export async function requestSignOut({ api, connectivity }: Services, database: UserDatabase): Promise<void> {
  const workMessage = await describeUnsyncedWork(database).catch(() => WORK_KEPT_MESSAGE);
  const message = connectivity.isOnline() ? workMessage : `${workMessage} You’ll need a connection to sign in.`;
  if (!(await requestConfirmation({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) return;

  const headers = { Authorization: `Bearer ${getSessionToken()}` };
  endSession();
  // If the request fails, the session expires on the server by itself. The device no longer has its token.
  await api.POST('/auth/signout', { headers }).catch(() => undefined);
}
