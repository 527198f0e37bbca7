/** What the open page of the shape panel shows on the canvas, and what a tap there does. */
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { findClampedCell } from '@/domain/grid/cell-range';
import type { GridPoint } from '@/domain/grid/positions';
import type { Cell, Section } from '@/domain/pattern/types';
import type { Axis, LineRange } from '@/domain/shape/lines';
import type { RowRange } from '@/domain/shape/sections';

/** A frame around whole rows or columns. */
export interface Mark extends LineRange {
  axis: Axis;
  isDestructive?: boolean;
}

interface CanvasState {
  mark?: Mark;
  /** The canvas shows the cells that this section cuts away. */
  editedSection?: Section;
  onTapCell?: (cell: Cell) => void;
}

export const useCanvasStore = create<{ canvasState: CanvasState | null }>(() => ({ canvasState: null }));

export function createRowMark({ startRow, endRow }: RowRange): Mark {
  return { axis: 'row', index: startRow, count: endRow - startRow + 1 };
}

export function usePublishCanvasState(canvasState: CanvasState): void {
  useEffect(() => {
    useCanvasStore.setState({ canvasState });
    return () => useCanvasStore.setState({ canvasState: null });
  }, [canvasState]);
}

export function useIsShapePanelOpen(): boolean {
  return useCanvasStore((state) => state.canvasState !== null);
}

export function handleShapeTap(editor: Editor, point: GridPoint): void {
  useCanvasStore.getState().canvasState?.onTapCell?.(findClampedCell(editor.store.getState().layout, point));
}
