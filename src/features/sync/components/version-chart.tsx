import { type SkCanvas, Skia, type SkPath } from '@shopify/react-native-skia';
import { type ReactNode, useCallback, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/use-theme';
import type { GridLayout } from '@/domain/grid/grid-layout';
import type { GridPoint } from '@/domain/grid/positions';
import type { Pattern } from '@/domain/pattern/types';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import { useSkiaResource } from '@/rendering/canvas/use-skia-resource';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import type { Viewport } from '@/rendering/viewport/viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import type { DifferenceMarks } from '../difference-marks';

/** In points at any zoom, so that one marked bead shows even in a whole 500 × 500 chart. */
const RING_WIDTH = 1.5;
const RING_RADIUS_RATIO = 0.32;

function buildRingPath({ columnPitch: width, rowPitch: height }: GridLayout, centers: readonly GridPoint[]): SkPath {
  const radius = RING_RADIUS_RATIO * Math.min(width, height);
  const builder = Skia.PathBuilder.Make();
  for (const { x, y } of centers) {
    builder.addRRect({ rect: { x: x - width / 2, y: y - height / 2, width, height }, rx: radius, ry: radius });
  }
  const path = builder.detach();
  builder.dispose();
  return path;
}

function useRingLayer(layout: GridLayout, marks: DifferenceMarks | null, viewport: SharedValue<Viewport>): CanvasLayer {
  const color = useTheme().colors.text;
  const ringPath = useSkiaResource(
    useCallback(() => marks && buildRingPath(layout, marks.ringCenters), [layout, marks]),
  );
  return useMemo(() => {
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const path = ringPath.get();
      if (!path) return;
      const { x, y, scale } = viewport.get();
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      drawWithPaint({ color, strokeWidth: RING_WIDTH / scale }, (paint) => canvas.drawPath(path, paint));
      canvas.restore();
    };
    return { drawLayer, inputs: [viewport, ringPath] };
  }, [color, ringPath, viewport]);
}

interface VersionChartProps {
  label: string;
  pattern: Pattern;
  layout: GridLayout;
  marks: DifferenceMarks | null;
  /** Both charts share one, so that they pan and zoom together. */
  controller: ViewportController;
}

export function VersionChart({ label, pattern, layout, marks, controller }: VersionChartProps): ReactNode {
  const { viewport } = controller;
  const gridLayer = useGridLayer({ pattern, layout, viewport, hasSymbols: false, cellOpacities: marks?.cellOpacities });
  const ringLayer = useRingLayer(layout, marks, viewport);
  return <ZoomableCanvas label={label} controller={controller} layers={[gridLayer, ringLayer]} />;
}
