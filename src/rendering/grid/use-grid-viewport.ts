import { useMemo } from 'react';

import type { GridLayout } from '@/domain/grid/grid-layout';
import { getOutlineBounds } from '@/domain/grid/positions';

import { getInitialGridViewport, getMaxGridScale } from './grid-zoom';
import { type CanvasInsets, useViewport, type ViewportController } from '../viewport/use-viewport';

/** A viewport over a chart, which opens at the chart's start with beads large enough to tap. */
export function useGridViewport(layout: GridLayout, insets: CanvasInsets): ViewportController {
  return useViewport({
    content: useMemo(() => getOutlineBounds(layout), [layout]),
    insets,
    maxScale: getMaxGridScale(layout),
    getInitialViewport: (frame) => getInitialGridViewport(layout, frame),
  });
}
