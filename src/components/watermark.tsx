import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { PicotMark } from './picot-mark';
import { Text } from './text';
import { createStyles } from './use-theme';

/** Marks a shared view. It lies over the bottom right corner of its parent and lets touches through. */
export function Watermark(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <PicotMark size={SIZE.iconSmall} />
      <Text variant="tiny" allowFontScaling={false}>
        Made with Picot
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: SPACING.gap,
    bottom: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.tiny,
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.surface, 0.88),
    pointerEvents: 'none',
  },
}));
