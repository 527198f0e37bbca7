import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { showToast } from '@/components/overlays/toast';
import { Text } from '@/components/text';
import { hasErrorReason } from '@/data/api/api-error';
import { playHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme';
import { useIsOnline } from '@/services/services';

import { type SentCode, useRequestCode, useVerifyCode } from '../api';
import { CODE_LENGTH } from '../credentials';
import { CodeInput } from './code-input';
import { RequestNotice } from './request-notice';
import { ResendButton } from './resend-button';

interface CodeFormProps {
  sentCode: SentCode;
  onResend: (sentCode: SentCode) => void;
  onVerified?: () => void;
}

/** Verifies the code as soon as it is complete, which opens a session. */
export function CodeForm({ sentCode: { email, resendTime }, onResend, onVerified }: CodeFormProps): ReactNode {
  const isOnline = useIsOnline();
  const verification = useVerifyCode();
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  // The server replaces a code that was invalidated by failed attempts without the usual delay.
  const isCodeInvalidated =
    hasErrorReason(verification.error, 'too_many_attempts') && !verification.error.body.retryAfterSeconds;

  function submitCode(enteredCode: string): void {
    if (enteredCode.length < CODE_LENGTH || verification.isPending || !isOnline) return;
    codeRequest.reset();
    verification.mutate(
      { email, code: enteredCode },
      {
        onSuccess: onVerified,
        onError: (error) => {
          playHaptic('warning');
          if (!hasErrorReason(error, 'service_down')) setCode('');
        },
      },
    );
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    if (enteredCode !== code) submitCode(enteredCode);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess: (sentCode) => {
        verification.reset();
        setCode('');
        onResend(sentCode);
        showToast('A new code is on its way');
      },
    });
  }

  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="heading">
          Check your e-mail
        </Text>
        <Text color="textMuted">
          We sent a code to <Text weight="medium">{email}</Text>. It works for 10 minutes.
        </Text>
      </View>
      <CodeInput code={code} onChange={changeCode} onSubmit={() => submitCode(code)} />
      <RequestNotice purpose="check your code" error={codeRequest.error ?? verification.error} />
      <View style={styles.actions}>
        <Button
          label="Continue"
          isBusy={verification.isPending}
          isDisabled={code.length < CODE_LENGTH || !isOnline}
          onPress={() => submitCode(code)}
        />
        <ResendButton
          key={resendTime}
          resendTime={isCodeInvalidated ? 0 : resendTime}
          isBusy={codeRequest.isPending}
          isDisabled={!isOnline}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.tiny },
  actions: { gap: SPACING.tiny, marginBottom: -SPACING.gap },
});
