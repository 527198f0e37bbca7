import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BeadSwatch } from '@/components/bead-swatch';
import { ListCard, ListRow } from '@/components/list-row';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { sampleColors } from '@/domain/color/palette-sample';
import { DEFAULT_BEAD_SIZE_NAMES, findBeadSize } from '@/domain/pattern/beads';
import { type GridSettings, resolveGridSettings } from '@/domain/pattern/grid-settings';
import { BEAD_SHAPE_LABELS, STITCH_LABELS } from '@/domain/pattern/labels';
import type { BeadShape, GridType, RowOffset } from '@/domain/pattern/types';
import { requestPalette } from '@/features/palettes';
import { SIZE } from '@/lib/theme';

import { openBeadShapePicker, openBeadSizePicker } from '../pickers';
import type { NewPatternForm } from '../use-new-pattern-form';

const SWATCH_COUNT = 5;
const MIN_SEGMENTS_WIDTH = 168;
const ROW_OFFSET_OPTIONS: SegmentOption<RowOffset>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'offset', label: 'Offset' },
];
const GRID_TYPE_OPTIONS: SegmentOption<GridType>[] = [
  { value: 'square', label: 'Square' },
  { value: 'hex', label: 'Hex' },
];

/** The beads, their colors and how they are packed. */
export function BeadCard({ form }: { form: NewPatternForm }): ReactNode {
  const { settings, palette, designId } = form.values;

  function changeGrid(change: Partial<GridSettings>): void {
    form.changeSettings(resolveGridSettings(settings, change));
  }

  function changeBead(beadShape: BeadShape, sizeName: string): void {
    form.changeSettings({
      beadShape,
      defaultBeadSize: findBeadSize(beadShape, sizeName)?.name ?? DEFAULT_BEAD_SIZE_NAMES[beadShape],
    });
  }

  async function choosePalette(): Promise<void> {
    const choice = await requestPalette('Palette');
    if (choice) form.changePalette(choice);
  }

  return (
    <ListCard>
      <ListRow
        label="Bead shape"
        value={BEAD_SHAPE_LABELS[settings.beadShape]}
        onPress={() => openBeadShapePicker(settings.beadShape, (shape) => changeBead(shape, settings.defaultBeadSize))}
      />
      <ListRow
        label="Bead size"
        value={settings.defaultBeadSize}
        onPress={() =>
          openBeadSizePicker(settings.beadShape, settings.defaultBeadSize, (size) =>
            changeBead(settings.beadShape, size),
          )
        }
      />
      {designId === null && (
        <ListRow label="Palette" value={palette.name} onPress={() => void choosePalette()}>
          <View style={styles.swatches}>
            {sampleColors(palette.colors, SWATCH_COUNT).map(({ index, hex }) => (
              <BeadSwatch key={index} hex={hex} size={SIZE.iconSmall} />
            ))}
          </View>
        </ListRow>
      )}
      <ListRow label="Rows" detail={STITCH_LABELS[settings.stitch]}>
        <SegmentedControl
          label="Rows"
          options={ROW_OFFSET_OPTIONS}
          value={settings.rowOffset}
          onChange={(rowOffset) => changeGrid({ rowOffset })}
          style={styles.segments}
        />
      </ListRow>
      <ListRow label="Grid" detail={settings.gridType === 'hex' ? 'Beads nest closely' : 'Beads sit side by side'}>
        <SegmentedControl
          label="Grid"
          options={GRID_TYPE_OPTIONS}
          value={settings.gridType}
          onChange={(gridType) => changeGrid({ gridType })}
          style={styles.segments}
        />
      </ListRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row' },
  segments: { minWidth: MIN_SEGMENTS_WIDTH },
});
