import { use } from 'react';

import { requestConfirmation, showAlert } from '@/components/overlays/dialog';
import { DatabaseContext } from '@/services/database-context';

/** The returned function asks to take the database over from another tab, and resolves to true once it has. */
export function useDatabaseRequest(): () => Promise<boolean> {
  const state = use(DatabaseContext);
  return async () => {
    if (state.status !== 'locked') {
      showAlert('Your patterns didn’t open', 'Picot can’t reach its storage. Free up some space, then open it again.');
      return false;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Picot is open in another tab',
      message: 'It saves to your account from one tab at a time. Your work there is saved before it moves here.',
      confirmLabel: 'Use Picot here',
    });
    if (!isConfirmed) return false;
    const isTransferred = await state.requestTransfer();
    if (!isTransferred) showAlert('The other tab didn’t answer', 'Check it, close it, then try again.');
    return isTransferred;
  };
}
