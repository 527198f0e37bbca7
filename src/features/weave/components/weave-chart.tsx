import { type ReactNode, useMemo } from 'react';

import { buildGridLayout } from '@/domain/grid/grid-layout';
import { getCellIndex, isInsideGrid } from '@/domain/grid/lattice';
import { findCellAt } from '@/domain/grid/positions';
import { applyStepOpacities, buildRowOpacities, findRunIndex, getChartHighlight } from '@/domain/weave/chart-highlight';
import { moveToRun } from '@/domain/weave/progress';
import { formatStepLabel } from '@/domain/weave/step-labels';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import type { TouchAction } from '@/rendering/viewport/touch-tracker';
import { convertToGridPoint, type Viewport } from '@/rendering/viewport/viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import { useFollowViewport } from '../chart/use-follow-viewport';
import { useHighlightLayer } from '../chart/use-highlight-layer';
import { useRowNumberLayer } from '../chart/use-row-number-layer';
import { useWeaveSettings } from '../store';
import type { WeaveSession } from '../weave-session';

export function WeaveChart({ session }: { session: WeaveSession }): ReactNode {
  const { pattern, steps, progress, updateProgress } = session;
  const { currentRow, doneRows, runIndex } = progress;
  const step = steps[currentRow];
  const hasSymbols = useWeaveSettings((settings) => settings.hasSymbols);
  const layout = useMemo(() => buildGridLayout(pattern), [pattern]);
  const highlight = useMemo(() => getChartHighlight(layout, step, runIndex), [layout, step, runIndex]);
  const rowOpacities = useMemo(
    () => buildRowOpacities(pattern.cells.length, steps, doneRows),
    [pattern, steps, doneRows],
  );
  const cellOpacities = useMemo(() => applyStepOpacities(rowOpacities, step, runIndex), [rowOpacities, step, runIndex]);

  const controller = useFollowViewport(layout, highlight.focusPoint);
  const gridLayer = useGridLayer({ pattern, layout, viewport: controller.viewport, hasSymbols, cellOpacities });
  const highlightLayer = useHighlightLayer(highlight, controller.viewport);
  const rowNumberLayer = useRowNumberLayer(steps, step, layout.rowPitch, controller);

  // Only beads of the current step respond, so that a stray touch cannot change the row.
  function handleAction(action: TouchAction, viewport: Viewport): void {
    if (action.type !== 'tap' || action.touchCount > 1) return;
    const cell = findCellAt(layout, convertToGridPoint(viewport, action.point));
    const tappedRunIndex = isInsideGrid(layout, cell) ? findRunIndex(step, getCellIndex(layout, cell)) : -1;
    if (tappedRunIndex !== -1) updateProgress((latest) => moveToRun(latest, steps, tappedRunIndex));
  }

  return (
    <ZoomableCanvas
      label={`Chart at ${formatStepLabel(step).toLowerCase()}`}
      controller={controller}
      layers={[gridLayer, highlightLayer, rowNumberLayer]}
      onAction={handleAction}
    />
  );
}
