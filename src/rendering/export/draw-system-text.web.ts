import { AlphaType, ColorType, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { ANCHOR_FRACTIONS, SYSTEM_FONTS, type TextShape } from '@/domain/export/drawing/shapes';

import { drawPhoto } from '../photo/draw-photo';

/** Pixels for each point. No export draws text more finely. */
const RASTER_SCALE = 4;
/** In ems, with room for stacked marks. */
const ASCENT = 1.4;
const LINE_HEIGHT = 2;

function createContext(width: number, height: number, font: string): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a canvas of ${width} × ${height} pixels`);
  context.font = font;
  return context;
}

/** CanvasKit cannot reach the system's fonts, so the browser rasterizes the line. */
export function drawSystemText(canvas: SkCanvas, { text, x, y, style, anchor }: TextShape): void {
  const { weight, families } = SYSTEM_FONTS[style.font];
  const fontSize = style.size * RASTER_SCALE;
  const font = `${weight} ${fontSize}px ${families}`;
  const width = Math.ceil(createContext(1, 1, font).measureText(text).width) + 1;
  const height = Math.ceil(fontSize * LINE_HEIGHT);
  const context = createContext(width, height, font);
  context.fillStyle = style.color;
  context.fillText(text, 0, fontSize * ASCENT);

  const data = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const imageInfo = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(imageInfo, data, width * 4);
  data.dispose();
  if (!image) throw new Error(`Cannot create an image of ${width} × ${height} pixels`);
  const size = { width: width / RASTER_SCALE, height: height / RASTER_SCALE };
  drawPhoto(canvas, image, { x: x - size.width * ANCHOR_FRACTIONS[anchor], y: y - style.size * ASCENT, ...size }, {});
  image.dispose();
}
