import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { openSheet } from '@/components/overlays/overlay-store';
import { shareCodeSchema } from '@/domain/sharing/share-code';

const formSchema = v.object({ code: shareCodeSchema });

function CodeForm({ onSubmit }: { onSubmit: (code: string) => void }): ReactNode {
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(formSchema), defaultValues: { code: '' } });
  const submitForm = (): void => void handleSubmit(({ code }) => onSubmit(code))();
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        label="Code or link"
        variant="large"
        placeholder="ABCD-EFGH"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button label="Open pattern" onPress={submitForm} />
    </>
  );
}

/** Asks for a share code or link, then opens the shared pattern. It works signed out too. */
export function openCodeEntry(): void {
  openSheet({
    title: 'Enter code',
    message: 'Type the 8-character code that you were given, or paste the link.',
    renderContent: (close) => (
      <CodeForm
        onSubmit={(code) => {
          close();
          router.push(`/s/${code}`);
        }}
      />
    ),
  });
}
