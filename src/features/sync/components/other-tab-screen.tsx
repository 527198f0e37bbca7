import { useMutation } from '@tanstack/react-query';
import { type ReactNode, use } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen/screen';
import { DatabaseContext } from '@/services/database-context';

/** Replaces a screen that needs the database while another browser tab has it. */
export function OtherTabScreen(): ReactNode {
  const state = use(DatabaseContext);
  const {
    mutate: requestTransfer,
    data: isTransferred,
    isPending,
  } = useMutation({ mutationFn: async () => state.status !== 'locked' || state.requestTransfer() });
  return (
    <Screen>
      <EmptyState
        title="Picot is open in another tab"
        message={
          isTransferred === false
            ? 'The other tab didn’t answer, or couldn’t save its work. Check it, close it, then try again.'
            : 'It works in one tab at a time. Your work there is saved before it moves here.'
        }
        action={{ label: 'Use Picot here', isBusy: isPending, onPress: () => requestTransfer() }}
      />
    </Screen>
  );
}
