import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestChoice } from '@/components/overlays/dialog';

import type { PaletteDraft } from './use-palette-draft';

/** Asks what to do with unsaved changes before the screen closes, by button, swipe or Android's back. */
export function useLeaveGuard(draft: PaletteDraft): void {
  const navigation = useNavigation();

  async function confirmLeave(): Promise<boolean> {
    const choice = await requestChoice({
      title: 'Save your changes?',
      message: `“${draft.palette.name}” has changes that aren’t saved.`,
      choices: [
        { label: 'Save', value: 'save' },
        { label: 'Discard', value: 'discard', variant: 'danger' },
      ],
      cancelLabel: 'Keep editing',
    });
    if (choice === 'discard') draft.deleteCachedDraft();
    return choice === 'save' ? draft.savePalette() : choice === 'discard';
  }

  usePreventRemove(draft.hasChanges, ({ data }) => {
    void confirmLeave().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
