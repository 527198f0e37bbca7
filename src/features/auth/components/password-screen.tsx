import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Screen } from '@/components/screen/screen';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { Text } from '@/components/text';
import { SPACING } from '@/lib/theme';
import { useUser } from '@/stores/session';

import { type SentCode, useCanResetPassword } from '../api';
import { CodeForm } from './code-form';
import { PasswordForm } from './password-form';

/** Sets or changes the password. An e-mail code stands in for a forgotten current one. */
export function PasswordScreen(): ReactNode {
  const user = useUser();
  const canResetPassword = useCanResetPassword();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  if (!user) return null;
  return (
    <Screen>
      <ScreenHeader title={user.hasPassword ? 'Change password' : 'Set a password'} />
      <ScreenScroll>
        <Card style={styles.card}>
          {sentCode ? (
            <CodeForm sentCode={sentCode} onResend={setSentCode} onVerified={() => setSentCode(null)} />
          ) : (
            <>
              <View style={styles.account}>
                <Text variant="label">Account</Text>
                <Text variant="subheading">{user.email}</Text>
              </View>
              <PasswordForm
                email={user.email}
                needsCurrentPassword={user.hasPassword && !canResetPassword}
                onCodeSent={setSentCode}
              />
            </>
          )}
        </Card>
        <Text variant="caption" color="textMuted" align="center">
          {user.hasPassword
            ? 'Changing it signs you out on your other devices.'
            : 'You can still sign in with an e-mail code at any time.'}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter },
  account: { gap: SPACING.tiny, marginBottom: SPACING.small },
});
