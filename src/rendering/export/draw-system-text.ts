import { FontWeight, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { ANCHOR_FRACTIONS, type TextShape } from '@/domain/export/drawing/shapes';

const UNBOUNDED_WIDTH = 100_000;

/** Draws one line in the system's fonts. Only Skia's paragraphs shape text and fall back from font to font. */
export function drawSystemText(canvas: SkCanvas, { text, x, y, style, anchor }: TextShape): void {
  const weight = style.font === 'regular' ? FontWeight.Normal : FontWeight.Bold;
  const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 });
  builder.pushStyle({ color: Skia.Color(style.color), fontSize: style.size, fontStyle: { weight } });
  builder.addText(text);
  const paragraph = builder.build();
  paragraph.layout(UNBOUNDED_WIDTH);
  for (const { width, baseline } of paragraph.getLineMetrics()) {
    paragraph.paint(canvas, x - width * ANCHOR_FRACTIONS[anchor], y - baseline);
  }
  paragraph.dispose();
}
