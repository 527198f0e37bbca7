import { type ReactNode, useState } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { openSheet } from '@/components/overlays/overlay-store';
import { TextField } from '@/components/text-field';
import { isPaidPlan } from '@/domain/plans/limits';
import { RequestNotice } from '@/features/auth';
import { playHaptic } from '@/lib/haptics';
import { useIsOnline } from '@/services/services';
import { usePlan } from '@/stores/session';

import { useDeleteAccount } from '../api';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm({ userId, onCancel }: { userId: string; onCancel: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const plan = usePlan();
  const deletion = useDeleteAccount(userId);
  const [confirmation, setConfirmation] = useState('');
  return (
    <>
      {isPaidPlan(plan) && (
        <Notice tone="warning" message="This doesn’t cancel a store subscription. Cancel that in the store too." />
      )}
      <TextField
        label={`Type “${CONFIRMATION_WORD}” to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RequestNotice purpose="delete your account" error={deletion.error} />
      <Button
        variant="danger"
        label="Delete my account"
        isBusy={deletion.isPending}
        isDisabled={!isOnline || confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={() => {
          playHaptic('warning');
          deletion.mutate();
        }}
      />
      <Button variant="secondary" label="Keep my account" isDisabled={deletion.isPending} onPress={onCancel} />
    </>
  );
}

export function openDeleteAccountSheet(userId: string): void {
  openSheet({
    title: 'Delete your account?',
    message:
      'Your patterns, palettes and photos are deleted for good, and your shares stop working. To keep a pattern, export it as JSON first.',
    renderContent: (close) => <DeleteAccountForm userId={userId} onCancel={close} />,
  });
}
