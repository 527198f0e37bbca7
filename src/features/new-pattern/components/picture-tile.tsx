import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles, useTheme } from '@/components/use-theme';
import { createDesignPattern } from '@/domain/presets/designs';
import { playHaptic } from '@/lib/haptics';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { PiecePicture } from '@/rendering/piece/piece-picture';

/** Four tiles share a phone's width, so their labels cannot grow much. */
const MAX_LABEL_SCALE = 1.15;
const PICTURE_ASPECT_RATIO = 1.2;

interface TileProps {
  label: string;
  onPress: () => void;
}

function TileLabel({ label }: { label: string }): ReactNode {
  return (
    <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {label}
    </Text>
  );
}

/** One choice in a row of tiles, pictured by a design. */
export function DesignTile({
  label,
  designId,
  isSelected,
  onPress,
}: TileProps & { designId: string; isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const pattern = createDesignPattern(designId);
  const backgroundColor = usePieceBackdrop(pattern.pieceType);
  // The dark surface color has too little contrast with black beads.
  const hasBackdrop = useTheme().scheme === 'dark';
  function handlePress(): void {
    if (isSelected) return;
    playHaptic('selection');
    onPress();
  }
  return (
    <Touchable
      role="radio"
      label={label}
      isSelected={isSelected}
      onPress={handlePress}
      style={[styles.tile, styles.choice, isSelected && styles.selected, hasBackdrop && { backgroundColor }]}
    >
      <PiecePicture pattern={pattern} style={styles.picture} />
      <TileLabel label={label} />
    </Touchable>
  );
}

export function ActionTile({ label, icon, onPress }: TileProps & { icon: IconComponent }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, styles.action]}>
      <View style={styles.picture}>
        <Icon icon={icon} size={SIZE.iconLarge} />
      </View>
      <TileLabel label={label} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.tiny + 2,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  choice: { borderColor: colors.border, backgroundColor: colors.surface, boxShadow: SHADOW.resting },
  selected: {
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
    boxShadow: `0px 0px 0px 1px ${colors.accent}`,
  },
  action: { borderColor: colors.borderStrong, borderStyle: 'dashed' },
  picture: { width: '100%', aspectRatio: PICTURE_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
}));
