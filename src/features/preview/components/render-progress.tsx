import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingBar } from '@/components/card';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { SPACING } from '@/lib/theme';
import { useIsSlow } from '@/rendering/piece/use-is-slow';

const LABEL = 'Placing beads';
const TRACK_WIDTH = 96;

export function RenderProgress({ fraction }: { fraction: number }): ReactNode {
  if (!useIsSlow()) return null;
  return (
    <FloatingBar style={styles.bar}>
      <Text aria-hidden variant="caption" weight="medium">
        {LABEL}
      </Text>
      <ProgressBar label={LABEL} fraction={fraction} style={styles.track} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small },
  track: { width: TRACK_WIDTH },
});
