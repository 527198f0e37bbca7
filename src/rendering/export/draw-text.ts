import type { SkCanvas, SkFont } from '@shopify/react-native-skia';

import { ANCHOR_FRACTIONS, type TextShape, type TextStyle } from '@/domain/export/drawing/shapes';

import { drawSystemText } from './draw-system-text';
import { REFERENCE_FONT_SIZE } from './export-fonts';
import { drawWithPaint } from '../canvas/canvas-layer';

const MISSING_GLYPH_ID = 0;

interface GlyphRun {
  text: string;
  /** The x of each character. */
  offsets: number[];
  y: number;
  style: TextStyle;
}

export function drawGlyphRun(canvas: SkCanvas, font: SkFont, { text, offsets, y, style }: GlyphRun): void {
  const scale = style.size / REFERENCE_FONT_SIZE;
  const positions = offsets.map((x) => ({ x: x / scale, y: y / scale }));
  canvas.save();
  canvas.scale(scale, scale);
  drawWithPaint({ color: style.color }, (paint) =>
    canvas.drawGlyphs(font.getGlyphIDs(text), positions, 0, 0, font, paint),
  );
  canvas.restore();
}

/** A line with any character that `font` lacks is drawn in the system's fonts. */
export function drawText(canvas: SkCanvas, font: SkFont, shape: TextShape): void {
  const { size, letterSpacing = 0 } = shape.style;
  const glyphIds = font.getGlyphIDs(shape.text);
  if (glyphIds.includes(MISSING_GLYPH_ID)) return drawSystemText(canvas, shape);
  const advances = [0];
  for (const glyphWidth of font.getGlyphWidths(glyphIds)) {
    advances.push(advances[advances.length - 1] + (glyphWidth * size) / REFERENCE_FONT_SIZE + letterSpacing);
  }
  const left = shape.x - advances[glyphIds.length] * ANCHOR_FRACTIONS[shape.anchor];
  drawGlyphRun(canvas, font, { ...shape, offsets: glyphIds.map((_, index) => left + advances[index]) });
}
