import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { showToast } from '@/components/overlays/toast';
import { navigateBack } from '@/lib/navigation';
import { SPACING } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { type SentCode, useRequestCode, useUpdatePassword } from '../api';
import { MIN_PASSWORD_LENGTH, newPasswordSchema, passwordSchema } from '../credentials';
import { PasswordField } from './password-field';
import { RequestNotice } from './request-notice';

interface PasswordFormProps {
  email: string;
  needsCurrentPassword: boolean;
  onCodeSent: (sentCode: SentCode) => void;
}

export function PasswordForm({ email, needsCurrentPassword, onCodeSent }: PasswordFormProps): ReactNode {
  const isOnline = useIsOnline();
  const update = useUpdatePassword();
  const codeRequest = useRequestCode();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(
      v.object({ currentPassword: needsCurrentPassword ? passwordSchema : v.string(), password: newPasswordSchema }),
    ),
    defaultValues: { currentPassword: '', password: '' },
  });

  function closeScreen(): void {
    showToast('Password saved');
    navigateBack();
  }

  function submitForm(): void {
    if (update.isPending || !isOnline) return;
    codeRequest.reset();
    void handleSubmit(({ currentPassword, password }) => {
      update.mutate(needsCurrentPassword ? { currentPassword, password } : { password }, { onSuccess: closeScreen });
    })();
  }

  function requestCode(): void {
    update.reset();
    codeRequest.mutate(email, { onSuccess: (sentCode) => onCodeSent(sentCode) });
  }

  return (
    <>
      {needsCurrentPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label="New password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <RequestNotice purpose="save a password" error={update.error ?? codeRequest.error} />
      <Button label="Save password" isBusy={update.isPending} isDisabled={!isOnline} onPress={submitForm} />
      {needsCurrentPassword && (
        <Button
          variant="plain"
          label="Forgot it? Get a code by e-mail"
          isBusy={codeRequest.isPending}
          isDisabled={!isOnline}
          onPress={requestCode}
          style={{ marginVertical: -SPACING.gap }}
        />
      )}
    </>
  );
}
