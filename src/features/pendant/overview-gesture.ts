import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';

import { TIMING } from '@/lib/motion';
import { SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';
import { alignViewport, convertToGridPoint, getClearCenter, type Viewport } from '@/rendering/viewport/viewport';

/** A tap or a drag on the overview centers the chart there. */
export function createOverviewGesture(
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
