import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { drawWithPaint } from '../canvas/canvas-layer';
import type { RulerFont } from '../typefaces';

export interface NumberLabel {
  /** A non-negative integer. */
  number: number;
  /** The position of `anchor` on the baseline. */
  x: number;
  y: number;
  anchor: 'middle' | 'end';
}

/** Draws all of `labels` in one Skia call, because it runs on every frame of a gesture. */
export function drawNumbers(canvas: SkCanvas, font: RulerFont, labels: NumberLabel[], color: string): void {
  'worklet';
  const glyphIds: number[] = [];
  const positions: SkPoint[] = [];
  for (const { number, x, y, anchor } of labels) {
    const digits = String(number).split('').map(Number);
    const width = digits.reduce((sum, digit) => sum + font.digitWidths[digit], 0);
    let left = x - (anchor === 'middle' ? width / 2 : width);
    for (const digit of digits) {
      glyphIds.push(font.digitGlyphIds[digit]);
      positions.push({ x: left, y });
      left += font.digitWidths[digit];
    }
  }
  drawWithPaint({ color }, (paint) => canvas.drawGlyphs(glyphIds, positions, 0, 0, font.skiaFont, paint));
}
