/** The rows that choose how a pattern is woven. Each change that they report keeps the five settings consistent. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/list-row';
import { SegmentedControl, type SegmentOption } from '@/components/segmented-control';
import { DEFAULT_BEAD_SIZE_NAMES, findBeadSize } from '@/domain/pattern/beads';
import { resolveGridSettings } from '@/domain/pattern/grid-settings';
import { BEAD_SHAPE_LABELS, STITCH_LABELS } from '@/domain/pattern/labels';
import type { BeadShape, GridType, RowOffset } from '@/domain/pattern/types';
import type { StitchSettings } from '@/domain/shape/stitch-settings';

import { openBeadShapePicker, openBeadSizePicker, openStitchPicker } from '../pickers';

const MIN_SEGMENTS_WIDTH = 168;
const ROW_OFFSET_OPTIONS: SegmentOption<RowOffset>[] = [
  { value: 'straight', label: 'Straight' },
  { value: 'offset', label: 'Offset' },
];
const GRID_TYPE_OPTIONS: SegmentOption<GridType>[] = [
  { value: 'square', label: 'Square' },
  { value: 'hex', label: 'Hex' },
];

interface SettingRowProps {
  settings: StitchSettings;
  onChange: (change: Partial<StitchSettings>) => void;
}

export function StitchRow({ settings, onChange }: SettingRowProps): ReactNode {
  return (
    <ListRow
      label="Stitch"
      value={STITCH_LABELS[settings.stitch]}
      onPress={() => openStitchPicker(settings.stitch, (stitch) => onChange(resolveGridSettings(settings, { stitch })))}
    />
  );
}

export function BeadShapeRow({ settings, onChange }: SettingRowProps): ReactNode {
  function changeShape(beadShape: BeadShape): void {
    const sameSize = findBeadSize(beadShape, settings.defaultBeadSize);
    onChange({ beadShape, defaultBeadSize: sameSize?.name ?? DEFAULT_BEAD_SIZE_NAMES[beadShape] });
  }
  return (
    <ListRow
      label="Bead shape"
      value={BEAD_SHAPE_LABELS[settings.beadShape]}
      onPress={() => openBeadShapePicker(settings.beadShape, changeShape)}
    />
  );
}

export function BeadSizeRow({ settings: { beadShape, defaultBeadSize }, onChange }: SettingRowProps): ReactNode {
  return (
    <ListRow
      label="Bead size"
      value={defaultBeadSize}
      onPress={() =>
        openBeadSizePicker(beadShape, defaultBeadSize, (size) => onChange({ beadShape, defaultBeadSize: size }))
      }
    />
  );
}

export function RowOffsetRow({ settings, onChange }: SettingRowProps): ReactNode {
  return (
    <ListRow label="Rows" detail={`${STITCH_LABELS[settings.stitch]} stitch`}>
      <SegmentedControl
        label="Rows"
        options={ROW_OFFSET_OPTIONS}
        value={settings.rowOffset}
        onChange={(rowOffset) => onChange(resolveGridSettings(settings, { rowOffset }))}
        style={styles.segments}
      />
    </ListRow>
  );
}

export function GridTypeRow({ settings, onChange }: SettingRowProps): ReactNode {
  return (
    <ListRow label="Grid" detail={settings.gridType === 'hex' ? 'Beads nest closely' : 'Beads sit side by side'}>
      <SegmentedControl
        label="Grid"
        options={GRID_TYPE_OPTIONS}
        value={settings.gridType}
        onChange={(gridType) => onChange(resolveGridSettings(settings, { gridType }))}
        style={styles.segments}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  segments: { minWidth: MIN_SEGMENTS_WIDTH },
});
