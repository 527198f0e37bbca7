import { useMemo } from 'react';

import type { GridLayout } from '@/domain/grid/grid-layout';
import { getOutlineBounds, type GridRect } from '@/domain/grid/positions';

import { getInitialGridViewport, getInitialPendantViewport, getMaxGridScale } from './grid-zoom';
import { type CanvasInsets, useViewport, type ViewportController } from '../viewport/use-viewport';

interface GridViewportOptions {
  /** The area that the view can reach. Defaults to the bounds of the outline. */
  content?: GridRect;
  /** Opens on the middle of a chart that is wider than the view, instead of its left edge. */
  isCentered?: boolean;
  /** See `useViewport`. */
  isTemporary?: boolean;
}

/** A viewport over a chart, which opens at the chart's start with beads large enough to tap. */
export function useGridViewport(
  layout: GridLayout,
  insets: CanvasInsets,
  { content, isCentered = false, isTemporary }: GridViewportOptions = {},
): ViewportController {
  return useViewport({
    content: useMemo(() => content ?? getOutlineBounds(layout), [content, layout]),
    insets,
    isTemporary,
    maxScale: getMaxGridScale(layout),
    getInitialViewport: (frame) => (isCentered ? getInitialPendantViewport : getInitialGridViewport)(layout, frame),
  });
}
