import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { openMenu } from '@/components/overlays/menu';
import { createStyles, useTheme } from '@/components/use-theme';
import type { Pattern, Section } from '@/domain/pattern/types';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { describeSection, formatRowRange } from '../labels';

/** The side of the silhouette, in path units. A custom mask is sampled once a unit. */
const SILHOUETTE_SIZE = 24;

function buildSilhouettePath(section: Section, gridWidth: number): string {
  const { startRow, endRow, width, endWidth, mask } = section;
  if (!mask) {
    const center = SILHOUETTE_SIZE / 2;
    const [top, bottom] = [width, endWidth ?? width].map((rowWidth) => (center * rowWidth) / gridWidth);
    return `M${center - top} 0H${center + top}L${center + bottom} ${SILHOUETTE_SIZE}H${center - bottom}Z`;
  }
  const sampleLine = (unit: number, lineCount: number): number =>
    Math.floor(((unit + 0.5) * lineCount) / SILHOUETTE_SIZE);
  let path = 'M0 0';
  for (let y = 0; y < SILHOUETTE_SIZE; y += 1) {
    const rowStart = sampleLine(y, endRow - startRow + 1) * gridWidth;
    for (let x = 0; x < SILHOUETTE_SIZE; x += 1) {
      if (mask[rowStart + sampleLine(x, gridWidth)]) path += `M${x} ${y}h1v1h-1Z`;
    }
  }
  return path;
}

interface SectionRowProps {
  pattern: Pattern;
  section: Section;
  onEdit: () => void;
  onSplit: () => void;
  onRemove: () => void;
}

export function SectionRow({ pattern, section, onEdit, onSplit, onRemove }: SectionRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = formatRowRange(section);

  function openActions(): void {
    openMenu(label, [
      { label: 'Split in two', icon: Scissors, isDisabled: section.startRow === section.endRow, onPress: onSplit },
      {
        label: 'Remove section',
        detail: 'Its rows return to full width and keep their beads',
        icon: Trash,
        isDestructive: true,
        onPress: onRemove,
      },
    ]);
  }

  const silhouette = (
    <View aria-hidden style={styles.silhouette}>
      <Svg width={SIZE.iconLarge} height={SIZE.iconLarge} viewBox={`0 0 ${SILHOUETTE_SIZE} ${SILHOUETTE_SIZE}`}>
        <Path d={buildSilhouettePath(section, pattern.width)} fill={colors.accent} />
      </Svg>
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ListRow
          role="button"
          label={label}
          detail={describeSection(pattern, section)}
          leading={silhouette}
          onPress={onEdit}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={`Actions for ${label.toLowerCase()}`}
        onPress={openActions}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  silhouette: { padding: SPACING.small, borderRadius: RADIUS.control, backgroundColor: colors.accentMuted },
}));
