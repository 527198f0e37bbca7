import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { createStyles } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { mapColorsByIndex } from '@/domain/color/color-list';
import { getBeadSize } from '@/domain/pattern/beads';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/lib/theme';

import type { WeaveSession } from '../weave-session';

/** Height in points of a bead of the pattern's default size. */
const SWATCH_SIZE = 26;
const LARGE_WINDOW_SWATCH_SIZE = 60;

/** The pendant strand is not on the grid, so its beads are laid out in pick-up order, to scale. */
export function StrandChart({ session: { pattern, steps, progress } }: { session: WeaveSession }): ReactNode {
  const styles = useStyles();
  const swatchSize = useWindowClass().isLarge ? LARGE_WINDOW_SWATCH_SIZE : SWATCH_SIZE;
  const colorsByIndex = mapColorsByIndex(pattern.colors);
  const getDiameter = (size?: string): number =>
    getBeadSize(pattern.beadShape, size ?? pattern.defaultBeadSize).diameter;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View accessible role="img" aria-label="Chart of the pendant strand" style={styles.beads}>
        {steps[progress.currentRow].runs.map((run, runIndex) => {
          const color = colorsByIndex.get(run.colorIndex);
          const size = (swatchSize * getDiameter(run.size)) / getDiameter();
          const stateStyle = [
            runIndex < progress.runIndex && styles.done,
            runIndex === progress.runIndex && styles.current,
          ];
          return (
            <View key={runIndex} style={[styles.beads, styles.run, stateStyle]}>
              {color &&
                Array.from({ length: run.beadCount }, (_, beadIndex) => (
                  <BeadSwatch key={beadIndex} hex={color.hex} symbol={color.symbol} size={size} />
                ))}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACING.gap },
  beads: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  run: { borderRadius: RADIUS.badge, borderWidth: 2, borderColor: 'transparent' },
  done: { opacity: DISABLED_OPACITY },
  current: { borderColor: colors.accentText },
}));
