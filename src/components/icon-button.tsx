import type { ReactNode } from 'react';

import { type ColorToken, RADIUS, SHADOW, SIZE } from '@/lib/theme';

import { Icon, type IconComponent } from './icon';
import { Touchable, type TouchableProps } from './touchable';
import { createStyles } from './use-theme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** `raised` stands alone on the background; `plain` sits inside a bar or a card. */
  variant?: 'raised' | 'plain';
  color?: ColorToken;
}

export function IconButton({ icon, variant = 'plain', color = 'text', style, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.base, variant === 'raised' && styles.raised, props.isSelected && styles.selected, style]}
    >
      <Icon icon={icon} color={props.isSelected ? 'accentText' : color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  raised: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border, boxShadow: SHADOW.resting },
  selected: { backgroundColor: colors.accentMuted, borderWidth: 1, borderColor: colors.accentBorder },
}));
