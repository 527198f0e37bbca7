import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PicotMark } from '@/components/picot-mark';
import { Text } from '@/components/text';
import { createStyles } from '@/components/use-theme';
import { applyOpacity, RADIUS, SIZE, SPACING } from '@/lib/theme';

/** The background and the caption of a preview. It fills its parent. */
export function PreviewFrame({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      <Text role="status" variant="caption" weight="medium" align="center" numberOfLines={2}>
        {caption}
      </Text>
    </View>
  );
}

export function PreviewMessage({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <PicotMark size={SIZE.row} />
      <Text align="center">{message}</Text>
    </View>
  );
}

export function PreviewFailure(): ReactNode {
  return <PreviewMessage message="The preview couldn’t be drawn. You can still try the export." />;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.gap,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.text, 0.06),
  },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gap, padding: SPACING.card },
}));
