import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useWindowClass } from '@/components/use-window-class';
import { openCodeEntry } from '@/features/sharing';
import { SPACING } from '@/lib/theme';
import { useDismissRequest } from '@/lib/use-dismiss-request';
import { useSessionStore } from '@/stores/session';

import type { SentCode } from '../api';
import { CodeForm } from './code-form';
import { CredentialsForm, type SignInMethod } from './credentials-form';

const METHOD_OPTIONS = [
  { value: 'code', label: 'E-mail code' },
  { value: 'password', label: 'Password' },
] as const;

const METHOD_HINTS: Record<SignInMethod, string> = {
  code: 'New here? Your first code creates your account.',
  password: 'Forgot it, or never set one? Use an e-mail code.',
};

export function SignInCard(): ReactNode {
  const { isShort } = useWindowClass();
  const expiredEmail = useSessionStore((state) => state.expiredEmail);
  const [method, setMethod] = useState<SignInMethod>('code');
  const [initialEmail, setInitialEmail] = useState(expiredEmail ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const closeCodeForm = (): void => setSentCode(null);

  useDismissRequest(closeCodeForm, sentCode !== null);

  if (sentCode) {
    return (
      <>
        <Card style={styles.card}>
          <CodeForm sentCode={sentCode} onResend={setSentCode} />
        </Card>
        <Button variant="plain" label="Use another e-mail address" onPress={closeCodeForm} />
      </>
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <View style={[styles.header, isShort && styles.headerRow]}>
          <Text role="heading" variant="heading">
            Sign in
          </Text>
          <SegmentedControl
            label="Sign in with"
            options={METHOD_OPTIONS}
            value={method}
            onChange={setMethod}
            style={isShort && styles.fill}
          />
        </View>
        {expiredEmail !== null && (
          <Notice
            tone="info"
            icon={Clock}
            message="Your session has ended. Sign in again to carry on. Your work is safe on this device."
          />
        )}
        <CredentialsForm
          method={method}
          initialEmail={initialEmail}
          onCodeSent={(result) => {
            setInitialEmail(result.email);
            setSentCode(result);
          }}
        />
      </Card>
      <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
        {METHOD_HINTS[method]}
      </Text>
      <Button variant="plain" label="Enter a share code" onPress={openCodeEntry} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, marginBottom: SPACING.small },
  header: { gap: SPACING.gutter },
  headerRow: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  hint: { marginTop: SPACING.gap },
});
