import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { usePreventFling } from '@/lib/use-prevent-fling';

import { type CanvasInput, useCanvasGesture } from './use-canvas-gesture';
import { useDesktopNavigation } from './use-desktop-navigation';
import type { ViewportController } from './use-viewport';
import type { LayerCanvasProps } from '../canvas/canvas-layer';
import { LayerCanvas } from '../canvas/layer-canvas';

interface ZoomableCanvasProps extends LayerCanvasProps, Partial<CanvasInput> {
  /** The accessible description of the picture. */
  label: string;
  controller: ViewportController;
}

/** A canvas that fills its parent and pans and zooms by touch, wheel and trackpad. */
export function ZoomableCanvas({
  label,
  controller,
  layers,
  drawingPointer = 'none',
  isInPanArea,
  onAction,
}: ZoomableCanvasProps): ReactNode {
  const viewRef = useRef<View>(null);
  const isPanKeyPressed = useSharedValue(false);
  const gesture = useCanvasGesture(controller, { drawingPointer, isInPanArea, onAction }, isPanKeyPressed);
  usePreventFling(viewRef);
  useDesktopNavigation(viewRef, controller, isPanKeyPressed);
  return (
    <View ref={viewRef} accessible role="img" aria-label={label} onLayout={controller.handleLayout} style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          {controller.size.width > 0 && <LayerCanvas layers={layers} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
