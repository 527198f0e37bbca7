import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { nameSchema } from '@/domain/pattern/schema';

import { Button } from '../button';
import { FormTextField } from '../form-text-field';
import { requestValue } from './overlay-store';

const formSchema = v.object({ name: nameSchema });

interface NameRequest {
  title: string;
  initialName: string;
  confirmLabel: string;
}

interface NameFormProps extends Omit<NameRequest, 'title'> {
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

function NameForm({ initialName, confirmLabel, onSubmit, onCancel }: NameFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { name: initialName },
  });
  const submitForm = (): void => void handleSubmit(({ name }) => onSubmit(name))();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button label={confirmLabel} onPress={submitForm} />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}

/** Asks for the name of a pattern or palette. Resolves to a valid name, or to null if the user cancels. */
export function requestName({ title, ...formProps }: NameRequest): Promise<string | null> {
  return requestValue<string>('dialog', {
    title,
    renderContent: (submitValue) => (
      <NameForm {...formProps} onSubmit={submitValue} onCancel={() => submitValue(null)} />
    ),
  });
}
