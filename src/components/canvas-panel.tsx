import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SHADOW, SPACING } from '@/lib/theme';

import { Card } from './card';
import { Text } from './text';

interface CanvasPanelProps {
  title: string;
  /** One line under the title, which stays in view while the content scrolls. */
  status?: ReactNode;
  /** Controls at the end of the header, such as Done. */
  actions: ReactNode;
  children: ReactNode;
}

/** Settings that stay open beside a canvas, so that their effect is visible. Its parent bounds its height. */
export function CanvasPanel({ title, status, actions, children }: CanvasPanelProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" aria-level={2} variant="subheading">
            {title}
          </Text>
          {status}
        </View>
        {actions}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, boxShadow: SHADOW.raised },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: SPACING.small,
    paddingLeft: SPACING.gutter,
  },
  title: { flex: 1 },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap },
});
