import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useTheme } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import { clampNumber } from '@/domain/math';
import { formatSize } from '@/domain/pattern/labels';
import { TIMING } from '@/lib/motion';
import { applyOpacity, RADIUS, SPACING } from '@/lib/theme';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import { LayerCanvas } from '@/rendering/canvas/layer-canvas';
import { useDraftSource } from '@/rendering/grid/use-draft-source';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { useViewport, type ViewportController } from '@/rendering/viewport/use-viewport';
import {
  alignViewport,
  convertToGridPoint,
  convertToScreenPoint,
  fitViewport,
  getClearCenter,
  type Viewport,
} from '@/rendering/viewport/viewport';
import { useLengthUnit } from '@/stores/preferences';

import { useStrandLayer } from '../use-strand-layer';

const INSETS = { top: SPACING.small, right: SPACING.small, bottom: SPACING.small, left: SPACING.small };
/** In a shorter window the picture needs the whole card. */
const MIN_CAPTIONED_HEIGHT = 760;
const FRAME_MARGIN = SPACING.tiny;
const MAX_FONT_SCALE = 1.15;
const FRAME_WIDTH = 1.5;
const FRAME_FILL_OPACITY = 0.55;

/** Highlights the part of the pendant that `chart` shows. It redraws on the UI thread as `chart` pans and zooms. */
function useVisibleAreaLayers(chart: ViewportController, overview: ViewportController): [CanvasLayer, CanvasLayer] {
  const { accent, surface } = useTheme().colors;
  return useMemo(() => {
    const { viewport: chartViewport, size: chartSize } = chart;
    const { viewport, size } = overview;
    const { left, top, height } = chart.frame.clearArea;
    const convertCorner = (screenX: number, screenY: number): { x: number; y: number } => {
      'worklet';
      const point = convertToScreenPoint(viewport.get(), convertToGridPoint(chartViewport.get(), { screenX, screenY }));
      return {
        x: clampNumber(point.screenX, FRAME_MARGIN, size.width - FRAME_MARGIN),
        y: clampNumber(point.screenY, FRAME_MARGIN, size.height - FRAME_MARGIN),
      };
    };
    const createLayer = (paintOptions: Parameters<typeof drawWithPaint>[0]): CanvasLayer => ({
      inputs: [viewport, chartViewport],
      drawLayer: (canvas: SkCanvas): void => {
        'worklet';
        const start = convertCorner(left, top);
        const end = convertCorner(chartSize.width, top + height);
        const rect = { x: start.x, y: start.y, width: end.x - start.x, height: end.y - start.y };
        drawWithPaint(paintOptions, (paint) => canvas.drawRRect({ rect, rx: RADIUS.badge, ry: RADIUS.badge }, paint));
      },
    });
    return [
      createLayer({ color: applyOpacity(surface, FRAME_FILL_OPACITY) }),
      createLayer({ color: accent, strokeWidth: FRAME_WIDTH }),
    ];
  }, [chart, overview, accent, surface]);
}

/** A tap or a drag on the overview centers the chart there. */
function createMoveGesture(
  { viewport: chartViewport, frame }: ViewportController,
  { viewport }: ViewportController,
): PanGesture {
  const getTarget = ({ x, y }: { x: number; y: number }): Viewport => {
    'worklet';
    const point = convertToGridPoint(viewport.get(), { screenX: x, screenY: y });
    return alignViewport(frame, point, getClearCenter(frame), chartViewport.get().scale);
  };
  return Gesture.Pan()
    .withTestId('pendant-overview')
    .minDistance(SPACING.tiny)
    .onBegin((event) => {
      'worklet';
      chartViewport.set(withTiming(getTarget(event), TIMING.long));
    })
    .onUpdate((event) => {
      'worklet';
      chartViewport.set(getTarget(event));
    });
}

interface PendantOverviewProps {
  editor: Editor;
  /** The controller of the zoomable chart. */
  controller: ViewportController;
  style: StyleProp<ViewStyle>;
}

/** The whole pendant, live. */
export function PendantOverview({ editor, controller, style }: PendantOverviewProps): ReactNode {
  const backgroundColor = usePieceBackdrop('pendant');
  const hasCaptions = useWindowDimensions().height >= MIN_CAPTIONED_HEIGHT;
  const unit = useLengthUnit();
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const { content, maxScale } = controller.frame;
  const overview = useViewport({ content, maxScale, insets: INSETS });
  const { viewport, frame } = overview;
  useLayoutEffect(() => viewport.set(fitViewport(frame)), [viewport, frame]);

  const draftCells = useDraftSource(editor, 'cells');
  const gridLayer = useGridLayer({ pattern, layout, viewport, hasSymbols: false, draftCells });
  const strandLayer = useStrandLayer(editor, overview, { backgroundColor, hasSymbols: false });
  const [fillLayer, frameLayer] = useVisibleAreaLayers(controller, overview);
  const gesture = useMemo(() => createMoveGesture(controller, overview), [controller, overview]);

  return (
    <Card style={[styles.card, { backgroundColor }, style]}>
      {hasCaptions && (
        <Text variant="label" align="center" style={styles.title} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Whole pendant
        </Text>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Whole pendant, with the visible part marked"
          collapsable={false}
          onLayout={overview.handleLayout}
          style={styles.fill}
        >
          {overview.size.width > 0 && <LayerCanvas layers={[fillLayer, gridLayer, strandLayer, frameLayer]} />}
        </View>
      </GestureDetector>
      {hasCaptions && (
        <Text
          style={styles.size}
          variant="tiny"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatSize(content, unit)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  title: { marginTop: SPACING.gap },
  size: { marginBottom: SPACING.gap },
  fill: { flex: 1 },
});
