import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { requestConfirmation, showAlert, showWriteFailure } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import { type Conflict, type Resolution, resolveConflict } from '@/data/sync/conflicts';
import { MAX_NAME_LENGTH } from '@/domain/pattern/types';
import { truncateText } from '@/domain/text';
import { navigateBack } from '@/lib/navigation';
import { useDatabase } from '@/services/database-context';

import { useSyncNow } from './api';
import { checkNewRecord } from './check-new-record';

const COPY_SUFFIX = ' (my version)';

type Choice = Resolution['keep'];

function confirmDiscard(conflict: Conflict, keep: 'mine' | 'theirs'): Promise<boolean> {
  const isDeletion = conflict[keep].document === null;
  const keptDevice = keep === 'mine' ? 'this device' : 'the other device';
  const discardedDevice = keep === 'mine' ? 'the other device' : 'this device';
  return requestConfirmation({
    title: isDeletion ? `Delete this ${conflict.entity}?` : `Keep the version from ${keptDevice}?`,
    message: `The changes made on ${discardedDevice} will be lost.`,
    confirmLabel: isDeletion ? 'Delete' : `Keep ${keep}`,
    isDestructive: true,
  });
}

/** Resolves to null if the user cancels, or if the plan has no room for the result. */
async function prepareResolution(database: UserDatabase, conflict: Conflict, keep: Choice): Promise<Resolution | null> {
  const [mine, theirs] = [conflict.mine.document, conflict.theirs.document];
  if (keep === 'both') {
    if (!mine || !(await checkNewRecord(database, mine))) return null;
    return { keep, copyName: truncateText(mine.name, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() + COPY_SUFFIX };
  }
  const isRestoration = keep === 'theirs' && !mine && theirs;
  if (isRestoration && !(await checkNewRecord(database, theirs))) return null;
  const discardedDocument = keep === 'mine' ? theirs : mine;
  return discardedDocument && !(await confirmDiscard(conflict, keep)) ? null : { keep };
}

function describeResult(conflict: Conflict, resolution: Resolution): string {
  if (resolution.keep === 'both') return `Kept both. Yours is now “${resolution.copyName}”.`;
  const { document } = conflict[resolution.keep];
  return document ? `Kept “${document.name}”` : `Deleted the ${conflict.entity}`;
}

/** Checks and confirms a choice, applies it, and leaves the conflict screen. */
export function useResolveConflict(conflict: Conflict): UseMutationResult<void, Error, Choice> {
  const database = useDatabase();
  const syncNow = useSyncNow();
  return useMutation({
    mutationFn: async (keep) => {
      const resolution = await prepareResolution(database, conflict, keep);
      if (!resolution) return;
      if (!(await resolveConflict(database, conflict, resolution))) {
        showAlert('The other version just changed', 'Have another look before you choose.');
        return;
      }
      void syncNow();
      navigateBack();
      showToast(describeResult(conflict, resolution));
    },
    onError: () => showWriteFailure('Your choice wasn’t saved'),
  });
}
