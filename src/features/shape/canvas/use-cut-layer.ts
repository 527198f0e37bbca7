import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useTheme } from '@/components/use-theme';
import { createColor } from '@/domain/color/color-list';
import type { Editor } from '@/domain/editor/types';
import { buildGridLayout } from '@/domain/grid/grid-layout';
import { createPattern } from '@/domain/pattern/create-pattern';
import { EMPTY_CELL, type Pattern } from '@/domain/pattern/types';
import { buildCutOutline } from '@/domain/shape/mask-tool';
import type { CanvasLayer } from '@/rendering/canvas/canvas-layer';
import { useDraftSource } from '@/rendering/grid/use-draft-source';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { useCanvasStore } from './canvas-state';

const CUT_SYMBOL = '✖';
/** Out of 255. */
const CUT_CELL_OPACITY = 76;
/** Keeps the textures at one pixel while no section is edited. */
const IDLE_PATTERN = createPattern({ width: 1, height: 1, colors: [] });
const IDLE_LAYOUT = buildGridLayout(IDLE_PATTERN);

/** Gives every cell a crossed-out bead: in its own color, or in `emptyHex`. */
function crossOutCells({ cells, colors }: Pattern, emptyHex: string): Pick<Pattern, 'cells' | 'colors'> {
  const emptyColor = createColor(colors, { hex: emptyHex, name: 'Empty' }) ?? colors[0];
  return {
    cells: cells.map((colorIndex) => (colorIndex === EMPTY_CELL ? emptyColor.index : colorIndex)),
    colors: [...colors, emptyColor].map((color) => ({ ...color, symbol: CUT_SYMBOL })),
  };
}

/** Draws the cells that the edited section cuts away, faint and crossed out. It belongs before the grid layer. */
export function useCutLayer(editor: Editor, { viewport }: ViewportController): CanvasLayer | null {
  const emptyHex = useTheme().colors.border;
  const section = useCanvasStore((state) => state.canvasState?.editedSection);
  const pattern = useStore(editor.store, (state) => (section ? state.pattern : IDLE_PATTERN));
  const layout = useStore(editor.store, (state) => (section ? state.layout : IDLE_LAYOUT));
  const layer = useGridLayer({
    pattern: useMemo(() => crossOutCells(pattern, emptyHex), [pattern, emptyHex]),
    layout: useMemo(
      () => (section ? { ...layout, outline: buildCutOutline(pattern, layout, section) } : layout),
      [pattern, layout, section],
    ),
    viewport,
    hasSymbols: true,
    cellOpacities: useMemo(() => new Uint8Array(pattern.cells.length).fill(CUT_CELL_OPACITY), [pattern]),
    draftOutline: useDraftSource(editor, 'cutOutline'),
  });
  return section ? layer : null;
}
