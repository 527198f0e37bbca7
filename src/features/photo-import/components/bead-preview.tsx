import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { LabeledValue } from '@/components/labeled-value';
import { PicotMark } from '@/components/picot-mark';
import { Skeleton } from '@/components/skeleton';
import { buildGridLayout } from '@/domain/grid/grid-layout';
import { getFinishedSize, getOutlineBounds } from '@/domain/grid/positions';
import { listBeadQuantities, sumBeadQuantities } from '@/domain/pattern/count-beads';
import { formatSize } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount, formatNumber } from '@/domain/text';
import { DISABLED_OPACITY, RADIUS, SIZE, SPACING, THEMES } from '@/lib/theme';
import { getMaxGridScale } from '@/rendering/grid/grid-zoom';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import { RenderSpinner } from '@/rendering/piece/render-spinner';
import { useViewport } from '@/rendering/viewport/use-viewport';
import { fitViewport } from '@/rendering/viewport/viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';
import { useLengthUnit } from '@/stores/preferences';

import type { LiveConversion } from '../conversion';

const MISSING_VALUE = '–';
const INSETS = { top: SPACING.gap, right: SPACING.gap, bottom: SPACING.gap, left: SPACING.gap };

function BeadCanvas({ pattern }: { pattern: Pattern }): ReactNode {
  const layout = useMemo(() => buildGridLayout(pattern), [pattern]);
  const content = useMemo(() => getOutlineBounds(layout), [layout]);
  const controller = useViewport({ content, insets: INSETS, maxScale: getMaxGridScale(layout) });
  const { viewport, frame } = controller;
  // Empty cells are left out of the outline, so that only beads are drawn.
  const beadLayout = useMemo(() => ({ ...layout, outline: new Uint8Array(pattern.cells) }), [layout, pattern]);
  const gridLayer = useGridLayer({ pattern, layout: beadLayout, viewport, hasSymbols: false });
  // A new size shows whole. A change of colors keeps the frame, and so the zoom.
  useLayoutEffect(() => viewport.set(fitViewport(frame)), [viewport, frame]);
  return (
    <ZoomableCanvas
      label={`Bead preview, ${pattern.width} by ${pattern.height} beads in ${formatCount(pattern.colors.length, 'color')}`}
      controller={controller}
      layers={[gridLayer]}
    />
  );
}

function PatternFacts({ pattern }: { pattern: Pattern | null }): ReactNode {
  const lengthUnit = useLengthUnit();
  const size = pattern && formatSize(getFinishedSize(pattern), lengthUnit);
  const beadCount = pattern && formatNumber(sumBeadQuantities(listBeadQuantities(pattern)).beadCount);
  const colorCount = pattern && formatNumber(pattern.colors.length);
  return (
    <View style={styles.facts}>
      <LabeledValue label="Finished size" value={size ?? MISSING_VALUE} />
      <LabeledValue label="Beads" value={beadCount ?? MISSING_VALUE} />
      <LabeledValue label="Colors" value={colorCount ?? MISSING_VALUE} />
    </View>
  );
}

export function BeadPreview({ pattern, status }: LiveConversion): ReactNode {
  const isPaused = status === 'paused';
  if (!pattern && status === 'converting') return <Skeleton style={styles.fill} />;
  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <View style={[styles.backdrop, !pattern && styles.centered, isPaused && styles.paused]}>
          {pattern ? <BeadCanvas pattern={pattern} /> : <PicotMark size={SIZE.row} />}
        </View>
        <PatternFacts pattern={isPaused ? null : pattern} />
        <View style={styles.spinner}>{status === 'converting' && <RenderSpinner />}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, padding: SPACING.tiny },
  content: { flex: 1, overflow: 'hidden' },
  paused: { opacity: DISABLED_OPACITY },
  // The gaps of real beadwork are in shadow. A light backdrop would show through them and wash the picture out.
  backdrop: {
    flex: 1,
    backgroundColor: THEMES.dark.colors.surfaceRaised,
    borderRadius: RADIUS.card - SPACING.tiny,
    overflow: 'hidden',
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', bottom: SPACING.gutter, right: SPACING.gap },
  facts: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.gap, paddingVertical: SPACING.small },
});
