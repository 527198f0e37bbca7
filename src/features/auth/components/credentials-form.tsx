import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '@/components/button';
import { FormTextField } from '@/components/form-text-field';
import { emailSchema } from '@/domain/email';
import { useIsOnline } from '@/services/services';

import { type SentCode, usePasswordSignIn, useRequestCode } from '../api';
import { passwordSchema } from '../credentials';
import { PasswordField } from './password-field';
import { RequestNotice } from './request-notice';

const FORM_SCHEMAS = {
  code: v.object({ email: emailSchema, password: v.string() }),
  password: v.object({ email: emailSchema, password: passwordSchema }),
};

export type SignInMethod = keyof typeof FORM_SCHEMAS;

interface CredentialsFormProps {
  method: SignInMethod;
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function CredentialsForm({ method, initialEmail, onCodeSent }: CredentialsFormProps): ReactNode {
  const isOnline = useIsOnline();
  const codeRequest = useRequestCode();
  const passwordSignIn = usePasswordSignIn();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: valibotResolver(FORM_SCHEMAS[method]),
    defaultValues: { email: initialEmail, password: '' },
  });
  const usesPassword = method === 'password';
  const { error, isPending } = usesPassword ? passwordSignIn : codeRequest;

  function submitForm(): void {
    if (isPending || !isOnline) return;
    void handleSubmit(({ email, password }) => {
      if (usesPassword) passwordSignIn.mutate({ email, password });
      else codeRequest.mutate(email, { onSuccess: (sentCode) => onCodeSent(sentCode) });
    })();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        placeholder="you@example.com"
        inputMode="email"
        // A password manager pairs a password with the username field before it.
        autoComplete={usesPassword ? 'username' : 'email'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={usesPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={usesPassword ? () => setFocus('password') : submitForm}
      />
      {usesPassword && (
        <PasswordField
          control={control}
          name="password"
          label="Your password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
      <RequestNotice purpose="sign in" error={error} />
      <Button
        label={usesPassword ? 'Sign in' : 'Send me a code'}
        isBusy={isPending}
        isDisabled={!isOnline}
        onPress={submitForm}
      />
    </>
  );
}
