import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { getSymbolPath, SYMBOL_BOX_SIZE } from '@/domain/color/symbols';
import { buildBeadPath, getBeadStrokeWidth, getSymbolSize } from '@/domain/export/drawing/bead-style';
import type { BeadStyle, Size } from '@/domain/export/drawing/shapes';

import { drawPathData } from './draw-path-data';
import { renderImage } from '../canvas/render-image';
import { drawPhoto } from '../photo/draw-photo';
import { createBeadSprite } from '../piece/bead-sprite';

const PADDING_PIXELS = 2;
/** A plain bead has no edge to make room for. */
const PLAIN_PADDING_PIXELS = 0.8;
/** On a smaller bead, the edge and the symbol would only darken its color. */
const MIN_DETAILED_BEAD_PIXELS = 8;
/** Closes the gaps between plain beads, through which the paper would wash out the picture. */
const PLAIN_BEAD_GROWTH_PIXELS = 0.6;

function drawPlainBead(canvas: SkCanvas, style: BeadStyle, hex: string, pixelRatio: number): void {
  const growth = PLAIN_BEAD_GROWTH_PIXELS / pixelRatio;
  drawPathData(
    canvas,
    buildBeadPath({ ...style, length: style.length + growth, diameter: style.diameter + growth }),
    hex,
  );
}

function drawFlatBead(canvas: SkCanvas, style: BeadStyle): void {
  if (style.fill) drawPathData(canvas, buildBeadPath(style), style.fill);
  drawPathData(canvas, buildBeadPath(style), style.stroke, getBeadStrokeWidth(style));
}

function drawShadedBead(canvas: SkCanvas, style: BeadStyle, hex: string, pixelRatio: number): void {
  // The sprite is independent of the unit of length, which is the point here.
  const { image, pixelsPerMillimeter: spriteRatio } = createBeadSprite({ ...style, hex }, pixelRatio);
  const [width, height] = [image.width() / spriteRatio, image.height() / spriteRatio];
  drawPhoto(canvas, image, { x: -width / 2, y: -height / 2, width, height }, {});
  image.dispose();
}

function drawSymbol(canvas: SkCanvas, style: BeadStyle): void {
  const pathData = style.symbol === null ? undefined : getSymbolPath(style.symbol);
  if (pathData === undefined) return;
  const size = getSymbolSize(style);
  canvas.translate(-size / 2, -size / 2);
  canvas.scale(size / SYMBOL_BOX_SIZE, size / SYMBOL_BOX_SIZE);
  drawPathData(canvas, pathData, style.symbolColor);
}

function isDetailedBead({ length, diameter }: BeadStyle, pixelRatio: number): boolean {
  return Math.min(length, diameter) * pixelRatio >= MIN_DETAILED_BEAD_PIXELS;
}

/** Returns the pixel size of a bead that is too small to differ from an upright rectangle, and null for any other. */
export function getPlainBeadSize(style: BeadStyle, pixelRatio: number): Size | null {
  if (isDetailedBead(style, pixelRatio) || style.angle % 90 !== 0) return null;
  const [length, diameter] = [style.length, style.diameter].map((side) => side * pixelRatio + PLAIN_BEAD_GROWTH_PIXELS);
  return style.angle === 0 ? { width: length, height: diameter } : { width: diameter, height: length };
}

/** Rasterizes one bead with its symbol, centered, so that each of its copies is one image draw. The caller disposes it. */
export function createBeadImage(style: BeadStyle, pixelRatio: number, isShaded: boolean): SkImage {
  const isDetailed = isDetailedBead(style, pixelRatio);
  const padding = isDetailed ? PADDING_PIXELS : PLAIN_PADDING_PIXELS;
  const radians = (style.angle * Math.PI) / 180;
  const [cosine, sine] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const [width, height] = [
    style.length * cosine + style.diameter * sine,
    style.length * sine + style.diameter * cosine,
  ].map((side) => Math.ceil(side * pixelRatio + 2 * padding));
  return renderImage(width, height, (canvas) => {
    canvas.translate(width / 2, height / 2);
    canvas.scale(pixelRatio, pixelRatio);
    canvas.save();
    canvas.rotate(style.angle, 0, 0);
    if (!isDetailed && style.fill) drawPlainBead(canvas, style, style.fill, pixelRatio);
    else if (isShaded && style.fill) drawShadedBead(canvas, style, style.fill, pixelRatio);
    else drawFlatBead(canvas, style);
    canvas.restore();
    if (isDetailed) drawSymbol(canvas, style);
  });
}
