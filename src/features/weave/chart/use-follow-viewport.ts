import { useEffect, useMemo } from 'react';
import { withTiming } from 'react-native-reanimated';

import type { GridLayout } from '@/domain/grid/grid-layout';
import { getOutlineBounds, type GridPoint } from '@/domain/grid/positions';
import { TIMING } from '@/lib/motion';
import { SIZE, SPACING } from '@/lib/theme';
import { getMaxGridScale } from '@/rendering/grid/grid-zoom';
import { RULER_WIDTH } from '@/rendering/grid/use-ruler-layer';
import { useViewport, type ViewportController } from '@/rendering/viewport/use-viewport';

import { getFollowViewport, getInitialScale } from './follow-viewport';

/** The bottom inset keeps the last row clear of a watermark. */
const INSETS = { top: SPACING.card, right: SPACING.card, bottom: SIZE.target, left: RULER_WIDTH + SPACING.gap };

/** A chart viewport that moves to `focusPoint` whenever that or the view's size changes, at the user's zoom. */
export function useFollowViewport(layout: GridLayout, focusPoint: GridPoint): ViewportController {
  const controller = useViewport({
    content: useMemo(() => getOutlineBounds(layout), [layout]),
    insets: INSETS,
    maxScale: getMaxGridScale(layout),
    getInitialViewport: (frame) => getFollowViewport(frame, focusPoint, getInitialScale(layout, frame)),
  });
  const { viewport, frame, size } = controller;
  const { x, y } = focusPoint;

  useEffect(() => {
    if (size.width === 0) return;
    viewport.modify(({ scale }) => {
      'worklet';
      return withTiming(getFollowViewport(frame, { x, y }, scale), TIMING.long);
    });
  }, [viewport, frame, size.width, x, y]);

  return controller;
}
