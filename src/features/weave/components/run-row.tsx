import Check from 'lucide-react-native/icons/check';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import type { Color } from '@/domain/color/types';
import { formatRun } from '@/domain/weave/step-labels';
import type { WeaveRun } from '@/domain/weave/types';
import { DISABLED_OPACITY, SIZE, SPACING } from '@/lib/theme';

interface RunRowProps {
  run: WeaveRun;
  colorsByIndex: Map<number, Color>;
  isDone: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function RunRow({ run, colorsByIndex, isDone, isCurrent, onPress }: RunRowProps): ReactNode {
  const styles = useStyles();
  const color = colorsByIndex.get(run.colorIndex);
  const textColor = isDone ? 'textMuted' : 'text';
  const getColorName = (colorIndex: number): string => colorsByIndex.get(colorIndex)?.name ?? '';
  return (
    <View style={[styles.row, isCurrent && styles.current]}>
      <Touchable
        role="radio"
        label={formatRun(run, getColorName)}
        isSelected={isCurrent}
        onPress={onPress}
        style={styles.content}
      >
        <View style={isDone && styles.faded}>
          {color ? (
            <BeadSwatch hex={color.hex} symbol={color.symbol} />
          ) : (
            <Icon icon={SquareDashed} size={SIZE.iconLarge} color="textMuted" />
          )}
        </View>
        <Text variant="heading" color={textColor} style={styles.count}>
          {color ? `${run.beadCount} ×` : `Skip ${run.beadCount}`}
        </Text>
        <View style={styles.name}>
          <Text variant="large" color={textColor} numberOfLines={2}>
            {color?.name}
          </Text>
          {run.passThroughColorIndex !== undefined && (
            <Text weight="medium" color={isDone ? 'textMuted' : 'accentText'} numberOfLines={2}>
              then pass through {getColorName(run.passThroughColorIndex)}
            </Text>
          )}
        </View>
        {run.size !== undefined && (
          <Text variant="large" color="textMuted">
            {run.size}
          </Text>
        )}
        {isDone && <Icon icon={Check} color="textMuted" />}
      </Touchable>
      <View style={[styles.divider, isCurrent && styles.current]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.gutter },
  current: { backgroundColor: colors.accentMuted },
  content: { minHeight: SIZE.row, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 6 },
  divider: { height: 1, backgroundColor: colors.border },
  faded: { opacity: DISABLED_OPACITY },
  count: { minWidth: 44 },
  name: { flex: 1 },
}));
