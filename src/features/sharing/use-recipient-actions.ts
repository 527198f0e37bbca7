import { router } from 'expo-router';

import { requestConfirmation, showAlert } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { addPattern } from '@/features/patterns';
import { useOptionalDatabase } from '@/services/database-context';
import { useUser } from '@/stores/session';

import { openSignIn } from './navigation';
import { type OpenedShare, useReopenShare } from './received-shares';

interface RecipientActions {
  saveToLibrary: () => Promise<void>;
  duplicatePattern: () => Promise<void>;
}

/** The actions on a shared pattern that need an account. Signed out, each leads through sign-in and back. */
export function useRecipientActions({ code, pattern, isInLibrary }: OpenedShare): RecipientActions {
  const isSignedIn = useUser() !== null;
  const database = useOptionalDatabase();
  const reopenShare = useReopenShare(code);

  async function requestSignIn(title: string, message: string): Promise<void> {
    const isConfirmed = await requestConfirmation({ title, message, confirmLabel: 'Sign in', cancelLabel: 'Not now' });
    if (isConfirmed) openSignIn(`/s/${code}`);
  }

  async function saveToLibrary(): Promise<void> {
    if (!isSignedIn) {
      await requestSignIn('Sign in to save it', 'Your Library keeps this pattern and your progress on every device.');
    } else if (isInLibrary || (await reopenShare())) {
      showToast('It’s in your Library', { label: 'View', onPress: () => router.dismissTo('/library') });
    } else {
      showToast('It wasn’t saved. Check your connection, then try again.');
    }
  }

  async function duplicatePattern(): Promise<void> {
    if (!isSignedIn) {
      await requestSignIn('Sign in to duplicate it', 'A duplicate is your own copy, which you can edit and print.');
    } else if (!database) {
      showAlert('The pattern wasn’t duplicated', 'Picot can’t reach your patterns from here. Reload, then try again.');
    } else {
      // The palette belongs to the owner. The pattern carries its own colors.
      const id = await addPattern(database, { ...pattern, paletteId: null });
      if (id) showToast('Added to your patterns', { label: 'Open', onPress: () => router.push(`/pattern/${id}`) });
    }
  }

  return { saveToLibrary, duplicatePattern };
}
