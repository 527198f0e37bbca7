import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { requestConfirmation } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import type { Pattern } from '@/domain/pattern/types';
import { addPattern } from '@/features/patterns';
import { useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { openSignIn } from './navigation';
import { type OpenedShare, useReopenShare } from './opened-share';
import { useDatabaseRequest } from './use-database-request';

interface RecipientActions {
  saveToLibrary: () => Promise<void>;
  duplicatePattern: () => Promise<void>;
}

/** Codes of the shares whose duplicate waits for a database. The screen remounts when one opens, so this outlives it. */
const deferredDuplicateCodes = new Set<string>();

async function addDuplicate(database: UserDatabase, pattern: Pattern): Promise<void> {
  // The palette belongs to the owner. The pattern carries its own colors.
  const id = await addPattern(database, { ...pattern, paletteId: null });
  if (id) showToast('Added to your patterns', { label: 'Open', onPress: () => router.push(`/pattern/${id}`) });
}

function confirmSignIn(title: string, message: string): Promise<boolean> {
  return requestConfirmation({ title, message, confirmLabel: 'Sign in', cancelLabel: 'Not now' });
}

/** The actions on a shared pattern that need an account. Signed out, each leads through sign-in and then completes. */
export function useRecipientActions({ code, pattern, isInLibrary }: OpenedShare): RecipientActions {
  const isSignedIn = useUser() !== null;
  const database = useOptionalDatabase();
  const requestDatabase = useDatabaseRequest();
  const reopenShare = useReopenShare(code);

  useFocusEffect(
    useCallback(() => {
      // Returning signed out means that the user cancelled.
      if (!isSignedIn) deferredDuplicateCodes.delete(code);
      else if (database && deferredDuplicateCodes.delete(code)) void addDuplicate(database, pattern);
    }, [isSignedIn, database, code, pattern]),
  );

  async function saveToLibrary(): Promise<void> {
    if (!isSignedIn) {
      const message = 'Your Library keeps this pattern and your progress on every device.';
      if (await confirmSignIn('Sign in to save it', message)) openSignIn(`/s/${code}`);
    } else if (isInLibrary || (await reopenShare())) {
      showToast('It’s in your Library', { label: 'View', onPress: () => router.dismissTo('/library') });
    } else {
      showToast('It wasn’t saved. Check your connection, then try again.');
    }
  }

  async function duplicatePattern(): Promise<void> {
    if (database) {
      await addDuplicate(database, pattern);
    } else if (isSignedIn) {
      deferredDuplicateCodes.add(code);
      if (!(await requestDatabase())) deferredDuplicateCodes.delete(code);
    } else if (await confirmSignIn('Sign in to duplicate it', 'A duplicate is your own copy, to edit and print.')) {
      deferredDuplicateCodes.add(code);
      openSignIn(`/s/${code}`);
    }
  }

  return { saveToLibrary, duplicatePattern };
}
