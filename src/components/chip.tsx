import type { ReactNode } from 'react';

import { RADIUS, SIZE, SPACING } from '@/lib/theme';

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
      <Text variant="caption" weight="medium" color={color}>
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
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentMuted, borderColor: colors.accentBorder },
}));
