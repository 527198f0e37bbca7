/** The sheets that choose a stitch and a bead. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openMenu } from '@/components/overlays/menu';
import { BEAD_SIZES } from '@/domain/pattern/beads';
import { BEAD_SHAPE_LABELS, STITCH_LABELS } from '@/domain/pattern/labels';
import { BEAD_SHAPES, type BeadShape, type Pattern, type Stitch, STITCHES } from '@/domain/pattern/types';
import { createBeadSample, createStitchSample } from '@/domain/presets/samples';
import { SIZE } from '@/lib/theme';
import { PiecePicture } from '@/rendering/piece/piece-picture';

const STITCH_DESCRIPTIONS: Record<Stitch, string> = {
  loom: 'Straight rows, quick to weave on a loom',
  square: 'The look of loom work, sewn by hand',
  peyote: 'Staggered columns, soft and supple',
  brick: 'Staggered rows that keep their shape',
  herringbone: 'Pairs of beads that lean into a V',
  netting: 'An open, lacy mesh that drapes',
};

const BEAD_SHAPE_DESCRIPTIONS: Record<BeadShape, string> = {
  cylinder: 'Very even, for crisp pictures',
  round: 'Classic seed beads',
  cube: 'Flat faces, like a mosaic',
  drop: 'Plump, for texture and fringe',
  bugle: 'Long, slim tubes',
};

function renderSample(pattern: Pattern): ReactNode {
  return <PiecePicture pattern={pattern} style={styles.sample} />;
}

export function openStitchPicker(selectedStitch: Stitch, onSelect: (stitch: Stitch) => void): void {
  openMenu(
    'Stitch',
    STITCHES.map((stitch) => ({
      label: STITCH_LABELS[stitch],
      detail: STITCH_DESCRIPTIONS[stitch],
      leading: renderSample(createStitchSample(stitch)),
      isSelected: stitch === selectedStitch,
      onPress: () => onSelect(stitch),
    })),
  );
}

export function openBeadShapePicker(selectedShape: BeadShape, onSelect: (shape: BeadShape) => void): void {
  openMenu(
    'Bead shape',
    BEAD_SHAPES.map((shape) => ({
      label: BEAD_SHAPE_LABELS[shape],
      detail: BEAD_SHAPE_DESCRIPTIONS[shape],
      leading: renderSample(createBeadSample(shape)),
      isSelected: shape === selectedShape,
      onPress: () => onSelect(shape),
    })),
  );
}

export function openBeadSizePicker(shape: BeadShape, selectedSize: string, onSelect: (size: string) => void): void {
  openMenu(
    'Bead size',
    BEAD_SIZES[shape].map(({ name, length, diameter, beadsPerGram }) => ({
      label: name,
      detail: `${length} × ${diameter} mm, about ${beadsPerGram} beads a gram`,
      isSelected: name === selectedSize,
      onPress: () => onSelect(name),
    })),
  );
}

const styles = StyleSheet.create({
  sample: { width: SIZE.row, height: SIZE.row },
});
