/** Draws a whole chart with one shader, so that its cost depends on the pixels and not on the bead count. */
import { type SkCanvas, Skia, type SkShader } from '@shopify/react-native-skia';

import type { GridGeometry } from '@/domain/grid/grid-layout';
import { getRowTop } from '@/domain/grid/positions';
import type { RowRange } from '@/domain/shape/sections';

import { BEAD_SHADING_SOURCE, compileShader, getBeadUniforms } from '../bead-shading';
import { SYMBOL_COLUMN_COUNT, SYMBOL_TILE_SIZE } from './grid-textures';
import { drawWithPaint } from '../canvas/canvas-layer';
import type { Viewport } from '../viewport/viewport';

/** A cell is (column, row). `getCellCenter` and `findCell` match their namesakes in `positions.ts`. */
const gridEffect = compileShader(`
uniform shader cells;
uniform shader paintedCells;
uniform shader outline;
uniform shader opacities;
uniform shader colors;
uniform shader symbols;
${BEAD_SHADING_SOURCE}
uniform float2 gridSize;
uniform float2 pitch;
uniform float2 oddLineShift;
uniform float hasOverlap;
uniform float fringeStartRow;
uniform float fringePitch;
uniform float fringeHoleAngle;
uniform float fringeLengthRatio;
uniform float4 upperHoleAngles;
uniform float4 lowerHoleAngles;
uniform float4 emptyColor;
uniform float hasSymbols;
uniform float pixelSize;
uniform float2 paintedRows;

float getShiftX(float row) {
  return oddLineShift.x * mod(min(row, max(fringeStartRow - 1, 0)), 2);
}

float2 getCellCenter(float2 cell) {
  float wovenRowCount = min(cell.y + 0.5, fringeStartRow);
  float y = wovenRowCount * pitch.y + (cell.y + 0.5 - wovenRowCount) * fringePitch;
  return float2((cell.x + 0.5) * pitch.x + getShiftX(cell.y), y + oddLineShift.y * mod(cell.x, 2));
}

float2 findCell(float2 point) {
  float y = point.y - oddLineShift.y * mod(floor(point.x / pitch.x), 2);
  float fringeTop = fringeStartRow * pitch.y;
  float row = y < fringeTop ? floor(y / pitch.y) : fringeStartRow + floor((y - fringeTop) / fringePitch);
  return float2(floor((point.x - getShiftX(row)) / pitch.x), row);
}

float getColorIndex(float2 cell) {
  bool isPainted = cell.y >= paintedRows.x && cell.y <= paintedRows.y;
  half4 texel = isPainted ? paintedCells.eval(cell + float2(0.5, 0.5 - paintedRows.x)) : cells.eval(cell + 0.5);
  float2 indexBits = floor(float2(texel.bg) * float2(31, 63) + 0.5);
  return indexBits.x + 32 * indexBits.y;
}

float getSymbolCoverage(float colorIndex, float2 offset) {
  float boxSize = 1.3 * min(beadHalfSize.x, beadHalfSize.y);
  float2 unit = offset / boxSize;
  if (max(abs(unit.x), abs(unit.y)) > 0.46) return 0;
  float2 tile = float2(mod(colorIndex, ${SYMBOL_COLUMN_COUNT}), floor(colorIndex / ${SYMBOL_COLUMN_COUNT}));
  float2 texel = (tile + unit + 0.5) * ${SYMBOL_TILE_SIZE};
  float2 spread = float2(0.25, -0.25) * pixelSize / boxSize * ${SYMBOL_TILE_SIZE};
  float sum = symbols.eval(texel + spread.xx).a + symbols.eval(texel + spread.xy).a
    + symbols.eval(texel + spread.yx).a + symbols.eval(texel + spread.yy).a;
  return sum / 4 * smoothstep(4, 7, boxSize / pixelSize);
}

float4 shadeCell(float2 cell, float2 point) {
  if (cell != clamp(cell, float2(0), gridSize - 1) || outline.eval(cell + 0.5).a == 0) return float4(0);
  float4 anglePairs = mod(cell.y, 4) < 2 ? upperHoleAngles : lowerHoleAngles;
  float2 angles = mod(cell.y, 2) < 1 ? anglePairs.xy : anglePairs.zw;
  float angle = cell.y >= fringeStartRow ? fringeHoleAngle : mod(cell.x, 2) < 1 ? angles.x : angles.y;
  float2 offset = point - getCellCenter(cell);
  float2 axis = float2(cos(angle), sin(angle));
  float2 beadPoint = float2(dot(offset, axis), offset.y * axis.x - offset.x * axis.y);
  if (cell.y >= fringeStartRow) beadPoint.x /= fringeLengthRatio;
  float edgeDistance = getBeadDistance(beadPoint);
  // Beads of a few pixels become flat cells, which avoids moiré.
  float detail = smoothstep(3, 9, 2 * min(beadHalfSize.x, beadHalfSize.y) / pixelSize);

  float colorIndex = getColorIndex(cell);
  if (colorIndex == 0) {
    float lineWidth = max(0.06 * min(beadHalfSize.x, beadHalfSize.y), 0.8 * pixelSize);
    float line = getCoverage(edgeDistance, pixelSize) - getCoverage(edgeDistance + lineWidth, pixelSize);
    return emptyColor.rgb1 * emptyColor.a * mix(0.3, line, detail);
  }
  float3 color = colors.eval(float2(colorIndex + 0.5, 0.5)).rgb;
  // A full highlight would read as a stroke of the symbol.
  float gloss = 1 - 0.7 * hasSymbols;
  float4 bead = mix(color.rgb1, shadeBead(beadPoint, edgeDistance, color, gloss, pixelSize), detail);
  if (hasSymbols > 0) bead = mix(bead, colors.eval(float2(colorIndex + 0.5, 1.5)), getSymbolCoverage(colorIndex, offset));
  return bead * opacities.eval(cell + 0.5).a;
}

half4 main(float2 point) {
  float2 cell = findCell(point);
  float4 result = shadeCell(cell, point);
  if (hasOverlap > 0 && result.a < 0.2) {
    // Nested beads reach into the adjacent line.
    float2 across = sign(oddLineShift.yx) * pitch * sign(point - getCellCenter(cell));
    float2 adjacentCell = findCell(point + 0.25 * across);
    if (adjacentCell != cell) result += (1 - result.a) * shadeCell(adjacentCell, point);
  }
  return half4(result);
}
`);

export interface GridTextures {
  cells: SkShader;
  /** Holds only `paintedRows`, and replaces them in `cells`. */
  paintedCells: SkShader;
  paintedRows: RowRange;
  outline: SkShader;
  /** 255 is opaque. A texture of one pixel applies to every cell. */
  opacities: SkShader;
  colors: SkShader;
  symbols: SkShader;
}

export interface GridAppearance {
  emptyCellColor: string;
  hasSymbols: boolean;
}

/** The part of a chart's drawing state that does not change with the viewport. */
export interface GridUniforms {
  values: number[];
  /** The area to shade, in millimeters. */
  area: { x: number; y: number; width: number; height: number };
}

export function buildGridUniforms(
  geometry: GridGeometry,
  { emptyCellColor, hasSymbols }: GridAppearance,
): GridUniforms {
  const { width, height, columnPitch, rowPitch, offsetLines } = geometry;
  const values = [
    ...getBeadUniforms(geometry.beadShape, geometry.beadLength, geometry.beadDiameter),
    ...[width, height, columnPitch, rowPitch],
    offsetLines === 'rows' ? columnPitch / 2 : 0,
    offsetLines === 'columns' ? rowPitch / 2 : 0,
    Number(geometry.linePitchRatio < 1),
    ...[Math.min(geometry.fringeStartRow, height + 1), geometry.fringePitch, geometry.fringeHoleAngle],
    geometry.fringeBeadLength / geometry.beadLength,
    ...geometry.holeAngles,
    ...Skia.Color(emptyCellColor),
    Number(hasSymbols),
  ];
  const area = {
    x: -columnPitch / 4,
    y: -rowPitch / 4,
    width: (width + 1) * columnPitch,
    height: getRowTop(geometry, height) + rowPitch,
  };
  return { values, area };
}

/** `pixelRatio` is the number of pixels in one unit of `canvas`. */
export function drawGrid(
  canvas: SkCanvas,
  uniforms: GridUniforms,
  textures: GridTextures,
  viewport: Viewport,
  pixelRatio: number,
): void {
  'worklet';
  const shader = gridEffect.makeShaderWithChildren(
    [...uniforms.values, 1 / (viewport.scale * pixelRatio), textures.paintedRows.startRow, textures.paintedRows.endRow],
    [textures.cells, textures.paintedCells, textures.outline, textures.opacities, textures.colors, textures.symbols],
  );
  canvas.save();
  canvas.translate(viewport.x, viewport.y);
  canvas.scale(viewport.scale, viewport.scale);
  drawWithPaint({}, (paint) => {
    paint.setShader(shader);
    canvas.drawRect(uniforms.area, paint);
  });
  canvas.restore();
  shader.dispose();
}
