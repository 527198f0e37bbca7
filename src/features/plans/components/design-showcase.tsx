import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { RADIUS, SHADOW, SPACING } from '@/lib/theme';
import { DesignPicture } from '@/rendering/piece/design-picture';

const TILE_SIZE = 104;
const CENTER_TILE_SIZE = 124;

/** Three finished pieces on fanned-out cards. It is left out where the window is short. */
export function DesignShowcase(): ReactNode {
  const styles = useStyles();
  if (useWindowClass().isShort) return null;
  return (
    <View style={styles.row}>
      <DesignPicture designId="plum-fringe" style={[styles.tile, styles.left]} />
      <DesignPicture designId="poppy-collar" style={[styles.tile, styles.center]} />
      <DesignPicture designId="amulet-bag" style={[styles.tile, styles.right]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', paddingVertical: SPACING.small },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: colors.surfaceRaised,
    boxShadow: SHADOW.resting,
  },
  left: { transform: [{ rotate: '-8deg' }] },
  center: {
    zIndex: 1,
    width: CENTER_TILE_SIZE,
    height: CENTER_TILE_SIZE,
    marginHorizontal: -SPACING.gap,
    boxShadow: SHADOW.raised,
  },
  right: { transform: [{ rotate: '8deg' }] },
}));
