import type { SkCanvas } from '@shopify/react-native-skia';
import { useCallback, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/use-theme';
import type { GridLayout } from '@/domain/grid/grid-layout';
import type { Pattern } from '@/domain/pattern/types';
import type { RowRange } from '@/domain/shape/sections';
import { applyOpacity } from '@/lib/theme';

import { buildGridUniforms, drawGrid } from './draw-grid';
import { createByteTexture, createCellTexture, createColorTexture, createSymbolTexture } from './grid-textures';
import type { CanvasLayer } from '../canvas/canvas-layer';
import { useSkiaResource } from '../canvas/use-skia-resource';
import type { Viewport } from '../viewport/viewport';

const OPAQUE = Uint8Array.of(255);
const NO_ROWS = { startRow: 0, endRow: -1 };
const EMPTY_CELL_OPACITY = 0.9;
const STRONG_OUTLINE_OPACITY = 0.5;

/** Cells that replace those of the pattern during a gesture. */
export interface DraftCellSource<Cells = Uint16Array> {
  getCells(): Cells | undefined;
  getPaintedRows(): RowRange | undefined;
  subscribe(listener: () => void): () => void;
}

interface GridLayerOptions {
  pattern: Pick<Pattern, 'cells' | 'colors'>;
  layout: GridLayout;
  viewport: SharedValue<Viewport>;
  hasSymbols: boolean;
  /** Outlines empty cells in the text color, because the usual gray vanishes on a photo or a tinted card. */
  hasStrongOutlines?: boolean;
  /** One byte for each cell, where 255 is opaque. */
  cellOpacities?: Uint8Array;
  draftCells?: DraftCellSource;
  draftOutline?: DraftCellSource<Uint8Array>;
}

export function useGridLayer({
  pattern,
  layout,
  viewport,
  hasSymbols,
  hasStrongOutlines = false,
  cellOpacities,
  draftCells,
  draftOutline,
}: GridLayerOptions): CanvasLayer {
  const theme = useTheme();
  const emptyCellColor = hasStrongOutlines
    ? applyOpacity(theme.colors.text, STRONG_OUTLINE_OPACITY)
    : applyOpacity(theme.colors.borderStrong, EMPTY_CELL_OPACITY);
  const { width } = layout;
  const cells = useSkiaResource(useCallback(() => createCellTexture(pattern.cells, width), [pattern.cells, width]));
  // Each move of a gesture uploads only the rows that it has painted, whatever the pattern's height.
  const paintedRows = useSharedValue(NO_ROWS);
  const paintedCells = useSkiaResource(
    useCallback(() => {
      const rows = draftCells?.getPaintedRows();
      const rowCells = rows && draftCells?.getCells()?.subarray(rows.startRow * width, (rows.endRow + 1) * width);
      paintedRows.set(rows ? { ...rows } : NO_ROWS);
      return rowCells ? createCellTexture(rowCells, width) : null;
    }, [draftCells, paintedRows, width]),
    draftCells?.subscribe,
  );
  const outline = useSkiaResource(
    useCallback(
      () => createByteTexture(draftOutline?.getCells() ?? layout.outline, layout.width),
      [draftOutline, layout],
    ),
    draftOutline?.subscribe,
  );
  const opacities = useSkiaResource(
    useCallback(
      () => (cellOpacities ? createByteTexture(cellOpacities, width) : createByteTexture(OPAQUE, 1)),
      [cellOpacities, width],
    ),
  );
  const colors = useSkiaResource(useCallback(() => createColorTexture(pattern.colors), [pattern.colors]));
  const symbols = useSkiaResource(
    useCallback(() => createSymbolTexture(hasSymbols ? pattern.colors : []), [hasSymbols, pattern.colors]),
  );

  return useMemo(() => {
    const uniforms = buildGridUniforms(layout, { emptyCellColor, hasSymbols });
    const pixelRatio = PixelRatio.get();
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const [cellTexture, outlineTexture, opacityTexture] = [cells.get(), outline.get(), opacities.get()];
      const [colorTexture, symbolTexture] = [colors.get(), symbols.get()];
      if (!cellTexture || !outlineTexture || !opacityTexture || !colorTexture || !symbolTexture) return;
      const textures = {
        cells: cellTexture,
        paintedCells: paintedCells.get() ?? cellTexture,
        paintedRows: paintedRows.get(),
        outline: outlineTexture,
        opacities: opacityTexture,
        colors: colorTexture,
        symbols: symbolTexture,
      };
      drawGrid(canvas, uniforms, textures, viewport.get(), pixelRatio);
    };
    return { drawLayer, inputs: [viewport, cells, paintedCells, paintedRows, outline, opacities, colors, symbols] };
  }, [
    layout,
    emptyCellColor,
    hasSymbols,
    viewport,
    cells,
    paintedCells,
    paintedRows,
    outline,
    opacities,
    colors,
    symbols,
  ]);
}
