import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/lib/theme';

import { Button } from './button';
import type { IconComponent } from './icon';
import { PicotMark } from './picot-mark';
import { Text } from './text';
import { useWindowClass } from './use-window-class';

const LOGO_SIZE = 88;

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the logo. */
  illustration?: ReactNode;
  action?: { label: string; icon?: IconComponent; isBusy?: boolean; onPress: () => void };
}

/** Fills a screen that is empty or failed: an illustration, one sentence and one action. */
export function EmptyState({ title, message, illustration, action }: EmptyStateProps): ReactNode {
  const { isShort } = useWindowClass();
  return (
    <View style={styles.container}>
      {illustration ?? <PicotMark size={isShort ? LOGO_SIZE / 2 : LOGO_SIZE} />}
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.card, padding: SPACING.card },
  text: { maxWidth: SIZE.maxDialogWidth, gap: SPACING.small },
});
