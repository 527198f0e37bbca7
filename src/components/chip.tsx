import type { ReactNode } from 'react';

import { MAX_FONT_SCALES, RADIUS, SIZE, SPACING } from '@/lib/theme';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { createStyles } from './use-theme';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  icon?: IconComponent;
}

/** A small choice or action in a wrapping row. */
export function Chip({ icon, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = props.isSelected ? 'accentText' : 'text';
  return (
    <Touchable {...props} style={[styles.chip, props.isSelected && styles.selected, style]}>
      {icon && <Icon icon={icon} size={SIZE.iconSmall} color={color} />}
      <Text
        variant="caption"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.button}
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accentMuted, borderColor: colors.accentBorder },
}));
