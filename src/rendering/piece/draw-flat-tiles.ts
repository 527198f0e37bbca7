/** Draws beads that are too small to show a shape as one texture, at a cost that follows the tiles and not the beads. */
import { BlendMode, ColorType, FilterMode, type SkCanvas, Skia, VertexMode } from '@shopify/react-native-skia';

import { type Color, MAX_COLOR_COUNT } from '@/domain/color/types';
import { EMPTY_CELL } from '@/domain/pattern/types';
import type { PieceTile } from '@/domain/piece/tiles';
import type { PieceLayout } from '@/domain/piece/types';

import type { Checkpoint } from './render-queue';
import { drawWithPaint } from '../canvas/canvas-layer';
import { createTexture } from '../grid/grid-textures';

const BATCH_TILE_COUNT = 100;
/** The average color of an unpainted bead's sprite, as premultiplied RGBA. */
const UNPAINTED_PIXEL = 0x6c6c6e80;
const TRIANGLE_CORNERS = [0, 1, 2, 0, 2, 3];

function buildPixels({ grid: { outline }, cells }: PieceLayout, colors: readonly Color[]): Uint8Array {
  const pixelByIndex = new Uint32Array(MAX_COLOR_COUNT + 1);
  const view = new DataView(pixelByIndex.buffer);
  view.setUint32(EMPTY_CELL, UNPAINTED_PIXEL);
  for (const { index, hex } of colors) view.setUint32(index * 4, parseInt(`${hex.slice(1)}FF`, 16));
  const cellCount = outline.length;
  const pixels = new Uint32Array(cellCount);
  for (let index = 0; index < cellCount; index += 1) {
    if (outline[index] === 1) pixels[index] = pixelByIndex[cells[index]];
  }
  return new Uint8Array(pixels.buffer);
}

function listTextureCorners({ startRow, endRow, startColumn, endColumn }: PieceTile): PieceTile['corners'] {
  return [
    { x: startColumn, y: startRow },
    { x: endColumn + 1, y: startRow },
    { x: endColumn + 1, y: endRow + 1 },
    { x: startColumn, y: endRow + 1 },
  ];
}

export async function drawFlatTiles(
  canvas: SkCanvas,
  { layout, colors }: { layout: PieceLayout; colors: readonly Color[] },
  tiles: PieceTile[],
  checkpoint: Checkpoint,
): Promise<void> {
  const { width, height } = layout.grid;
  const texture = createTexture(buildPixels(layout, colors), width, height, ColorType.RGBA_8888, FilterMode.Linear);
  try {
    for (let startIndex = 0; startIndex < tiles.length; startIndex += BATCH_TILE_COUNT) {
      await checkpoint(startIndex / tiles.length);
      const batch = tiles.slice(startIndex, startIndex + BATCH_TILE_COUNT);
      const vertices = Skia.MakeVertices(
        VertexMode.Triangles,
        batch.flatMap(({ corners }) => TRIANGLE_CORNERS.map((index) => corners[index])),
        batch.map(listTextureCorners).flatMap((corners) => TRIANGLE_CORNERS.map((index) => corners[index])),
      );
      drawWithPaint({}, (paint) => {
        paint.setShader(texture);
        canvas.drawVertices(vertices, BlendMode.Src, paint);
      });
      vertices.dispose();
    }
  } finally {
    texture.dispose();
  }
}
