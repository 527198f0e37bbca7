import { buildDesignColors } from './design-colors';
import type { Design, DesignGrid } from './types';
import { buildGridLayout, type GridLayout } from '../../grid/grid-layout';
import { getColumnShift, getRowShift } from '../../grid/lattice';
import { findLastRows, findRowEnds } from '../../grid/outline-ends';
import { getRowTop } from '../../grid/positions';
import { resolveGridSettings } from '../../pattern/grid-settings';
import type { Pattern } from '../../pattern/types';
import { createPresetPattern, PRESET_DEFAULTS, type PresetSettings } from '../presets';

export function getDesignSettings({ pieceType, settings = {} }: Design): PresetSettings {
  const defaults = PRESET_DEFAULTS[pieceType];
  return { ...defaults, ...settings, ...resolveGridSettings(defaults, settings) };
}

function describeGrid(design: Design, settings: PresetSettings, layout: GridLayout): DesignGrid {
  const { width, height, offsetLines } = layout;
  const ownSize = getDesignSettings(design);
  const sizeRatio = Math.min(width / ownSize.width, height / Math.min(ownSize.width, ownSize.height));
  const magnification = Math.max(Math.floor(sizeRatio + 0.25), 1);
  const wovenRowCount = Math.min(layout.fringeStartRow, height);
  return {
    ...settings,
    width,
    wovenRowCount,
    magnification,
    stepsPerColumn: (offsetLines === 'columns' ? 0.5 : 1) / magnification,
    stepsPerRow: (offsetLines === 'rows' ? 0.5 : 1) / magnification,
    wovenHeight: getRowTop(layout, wovenRowCount) / (width * layout.columnPitch),
    totalHeight: getRowTop(layout, height) / (width * layout.columnPitch),
  };
}

function createRowPainter(
  design: Design,
  grid: DesignGrid,
  layout: GridLayout,
  cells: Uint16Array,
): (row: number) => void {
  const { width, outline, rowPitch } = layout;
  const paintCell = design.createPainter(grid);
  const indexByKey = Object.fromEntries(Object.keys(design.colors).map((key, position) => [key, position + 1]));
  const lastRows = findLastRows(layout);
  const columnShifts = Float32Array.from(lastRows, (_, column) => getColumnShift(layout, column) / 2);
  const centerShift = columnShifts[Math.floor(width / 2)];
  const trueWidth = width * layout.columnPitch;
  return (row) => {
    const { firstColumn, lastColumn } = findRowEnds(layout, row);
    const centerColumn = (width - 1 - getRowShift(layout, row)) / 2;
    const rowCenter = getRowTop(layout, row + 0.5);
    for (let column = 0; column <= lastColumn; column += 1) {
      if (outline[row * width + column] === 0) continue;
      const centerDistance = Math.abs(column - centerColumn);
      const key = paintCell({
        row,
        column,
        centerDistance,
        edgeDistance: Math.min(column - firstColumn, lastColumn - column),
        tipDistance: lastRows[column] - row,
        stepsAcross: centerDistance * grid.stepsPerColumn,
        stepsDown: (row + columnShifts[column] - centerShift) * grid.stepsPerRow,
        x: (column - centerColumn) / width,
        y: (rowCenter + columnShifts[column] * rowPitch) / trueWidth,
      });
      cells[row * width + column] = indexByKey[key];
    }
  };
}

/** A design's pattern, whose cells are empty until `paintRow` has been called for each row. */
interface DesignPainting {
  pattern: Pattern;
  paintRow: (row: number) => void;
}

/** Lets the caller yield between the rows of a large grid. A pendant's loop takes the design's first color. */
export function startPainting(design: Design, settings: PresetSettings): DesignPainting {
  const blank = createPresetPattern(settings);
  const layout = buildGridLayout(blank);
  const colors = buildDesignColors(Object.values(design.colors));
  const pendantBeads = blank.pendantBeads.map((bead) => ({ ...bead, colorIndex: colors[0].index }));
  return {
    pattern: { ...blank, name: design.name, paletteId: null, colors, pendantBeads },
    paintRow: createRowPainter(design, describeGrid(design, settings, layout), layout, blank.cells),
  };
}

/** Paints `design` on its preset, at any size and in any stitch. */
export function paintDesign(design: Design, settings: PresetSettings): Pattern {
  const { pattern, paintRow } = startPainting(design, settings);
  for (let row = 0; row < pattern.height; row += 1) paintRow(row);
  return pattern;
}
