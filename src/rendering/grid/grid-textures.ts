/** The textures that the grid shader samples. Each function returns a shader that the caller disposes. */
import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkShader,
  TileMode,
} from '@shopify/react-native-skia';

import { getSymbolHex } from '@/domain/color/contrast';
import { getSymbolPath, SYMBOL_BOX_SIZE } from '@/domain/color/symbols';
import { type Color, MAX_COLOR_COUNT } from '@/domain/color/types';

import { drawWithPaint } from '../canvas/canvas-layer';
import { renderImage } from '../canvas/render-image';

export const SYMBOL_TILE_SIZE = 64;
export const SYMBOL_COLUMN_COUNT = 16;

function convertToShader(image: SkImage, filter: FilterMode): SkShader {
  const shader = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, MipmapMode.None);
  image.dispose();
  return shader;
}

export function createTexture(
  pixels: Uint8Array | Uint16Array,
  width: number,
  height: number,
  colorType: ColorType,
  filter = FilterMode.Nearest,
): SkShader {
  // On a phone, `fromBytes` copies the whole buffer and ignores the offset of a view.
  const { buffer, byteLength } = pixels.byteLength === pixels.buffer.byteLength ? pixels : pixels.slice();
  const data = Skia.Data.fromBytes(new Uint8Array(buffer));
  const image = Skia.Image.MakeImage(
    { width, height, colorType, alphaType: AlphaType.Premul },
    data,
    byteLength / height,
  );
  data.dispose();
  if (!image) throw new Error(`Cannot create a texture of ${width} × ${height} pixels from ${byteLength} bytes`);
  return convertToShader(image, filter);
}

/** Uploads the 16-bit cells unconverted, as RGB 565 pixels that the shader decodes. */
export function createCellTexture(cells: Uint16Array, width: number): SkShader {
  return createTexture(cells, width, cells.length / width, ColorType.RGB_565);
}

/** `values` has one byte for each cell. */
export function createByteTexture(values: Uint8Array, width: number): SkShader {
  return createTexture(values, width, values.length / width, ColorType.Alpha_8);
}

/** Column n holds color index n: its bead color in the first row, and its symbol color in the second. */
export function createColorTexture(colors: readonly Color[]): SkShader {
  const width = MAX_COLOR_COUNT + 1;
  const pixels = new Uint8Array(width * 2 * 4);
  const view = new DataView(pixels.buffer);
  for (const { index, hex } of colors) {
    view.setUint32(index * 4, parseInt(`${hex.slice(1)}FF`, 16));
    view.setUint32((width + index) * 4, parseInt(`${getSymbolHex(hex).slice(1)}FF`, 16));
  }
  return createTexture(pixels, width, 2, ColorType.RGBA_8888);
}

/** Tile n, in row-major order, holds the symbol of color index n. */
export function createSymbolTexture(colors: readonly Color[]): SkShader {
  const rowCount = Math.floor(Math.max(0, ...colors.map((color) => color.index)) / SYMBOL_COLUMN_COUNT) + 1;
  const image = renderImage(SYMBOL_COLUMN_COUNT * SYMBOL_TILE_SIZE, rowCount * SYMBOL_TILE_SIZE, (canvas) => {
    for (const { index, symbol } of colors) {
      const path = Skia.Path.MakeFromSVGString(getSymbolPath(symbol) ?? 'M0 0');
      if (!path) continue;
      canvas.save();
      canvas.translate(
        (index % SYMBOL_COLUMN_COUNT) * SYMBOL_TILE_SIZE,
        Math.floor(index / SYMBOL_COLUMN_COUNT) * SYMBOL_TILE_SIZE,
      );
      canvas.scale(SYMBOL_TILE_SIZE / SYMBOL_BOX_SIZE, SYMBOL_TILE_SIZE / SYMBOL_BOX_SIZE);
      drawWithPaint({}, (paint) => canvas.drawPath(path, paint));
      canvas.restore();
      path.dispose();
    }
  });
  return convertToShader(image, FilterMode.Linear);
}
