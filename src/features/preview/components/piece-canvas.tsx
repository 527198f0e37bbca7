import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FloatingBar } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import type { Pattern } from '@/domain/pattern/types';
import { layoutPiece } from '@/domain/piece/layout-piece';
import { SIZE, SPACING } from '@/lib/theme';
import { usePieceLayer } from '@/rendering/piece/use-piece-layer';
import { type CanvasInsets, useViewport } from '@/rendering/viewport/use-viewport';
import { fitViewport } from '@/rendering/viewport/viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

/** The diameter of a bead at full zoom, in points. */
const MAX_BEAD_SIZE = 64;
const ZOOM_STEP = 2;
const LANDSCAPE_ASPECT_RATIO = 1.8;

interface PieceCanvasProps {
  pattern: Pattern;
  insets: CanvasInsets;
  /** Mounts the canvas again. */
  onRetry: () => void;
}

/** Fills its parent with the zoomable piece, and shows its zoom buttons and progress inside `insets`. */
export function PieceCanvas({ pattern, insets, onRetry }: PieceCanvasProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const aspectRatio = width > height ? LANDSCAPE_ASPECT_RATIO : 1 / LANDSCAPE_ASPECT_RATIO;
  const scene = useMemo(
    () => ({ layout: layoutPiece(pattern, { framing: 'whole', aspectRatio }), colors: pattern.colors }),
    [pattern, aspectRatio],
  );
  const { bounds, grid } = scene.layout;
  const controller = useViewport({ content: bounds, insets, maxScale: MAX_BEAD_SIZE / grid.beadDiameter });
  const { viewport, frame } = controller;
  const { layer, status } = usePieceLayer(scene, controller);
  const layers = useMemo(() => [layer], [layer]);
  useLayoutEffect(() => viewport.set(fitViewport(frame)), [viewport, frame]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ZoomableCanvas label={`${pattern.name}, finished piece`} controller={controller} layers={layers} />
      <View style={[styles.overlay, insets]}>
        <View style={styles.status}>
          {typeof status === 'number' && (
            <ProgressBar label="Drawing the piece" fraction={status} style={styles.progress} />
          )}
          {status === 'failed' && (
            <Notice
              tone="danger"
              message="This device ran short of memory while drawing the piece."
              action={{ label: 'Try again', onPress: onRetry }}
            />
          )}
        </View>
        <FloatingBar style={styles.zoomBar}>
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => controller.zoomBy(ZOOM_STEP)} />
          <IconButton icon={Scan} label="Fit to screen" onPress={controller.fitContent} />
        </FloatingBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.gap,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, pointerEvents: 'box-none' },
  progress: { height: SPACING.tiny, maxWidth: SIZE.maxDialogWidth },
  zoomBar: { flexDirection: 'column', padding: 0 },
});
