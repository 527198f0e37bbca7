import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { RADIUS, SIZE } from '@/lib/theme';

/** A radio that draws a ring around its bead or symbol while it is selected. */
export function RoundOption({ style, ...props }: Omit<TouchableProps, 'role'>): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} role="radio" style={[styles.option, props.isSelected && styles.selected, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  selected: { backgroundColor: colors.accentMuted, borderWidth: 1, borderColor: colors.accentBorder },
}));
