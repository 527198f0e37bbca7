import { valibotResolver } from '@hookform/resolvers/valibot';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormTextField } from '@/components/form-text-field';
import { Notice } from '@/components/notice';
import { showToast } from '@/components/overlays/toast';
import { emailSchema } from '@/domain/email';
import { SPACING } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { describeShareFailure } from '../failure-messages';
import { type Share, useCreateShare } from '../own-shares';

/** `shares` are the active shares of the pattern. */
export function InviteForm({ patternId, shares }: { patternId: string; shares: Share[] }): ReactNode {
  const isOnline = useIsOnline();
  const { mutate: createShare, isPending, error } = useCreateShare(patternId);
  const formSchema = v.object({
    email: v.pipe(
      emailSchema,
      v.check(
        (email) => shares.every((share) => share.recipientEmail !== email),
        'This address already has an invite.',
      ),
    ),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { email: '' },
  });

  function sendInvite({ email }: { email: string }): void {
    if (isPending || !isOnline) return;
    const onSuccess = (): void => {
      reset();
      showToast(`Invite sent to ${email}`);
    };
    createShare({ kind: 'email', recipientEmail: email }, { onSuccess });
  }
  const submitForm = (): void => void handleSubmit(sendInvite)();

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="email"
        label="Their e-mail"
        placeholder="name@example.com"
        hint="They get a link by e-mail and find the pattern in their Library. The invite shows your address."
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {error && isOnline && <Notice tone="danger" message={describeShareFailure(error, isOnline)} />}
      <Button icon={Send} label="Send invite" isBusy={isPending} isDisabled={!isOnline} onPress={submitForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
});
