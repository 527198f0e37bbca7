import { PaintStyle, type SkCanvas, Skia, type SkPaint } from '@shopify/react-native-skia';

/** One part of a `LayerCanvas`. Both platforms redraw every layer when an input changes, without a React render. */
export interface CanvasLayer {
  /** A worklet that draws in points. */
  drawLayer: (canvas: SkCanvas) => void;
  /** Every shared value that `drawLayer` reads. */
  inputs: { get(): unknown }[];
}

export interface LayerCanvasProps {
  /** From back to front. */
  layers: CanvasLayer[];
}

interface PaintOptions {
  color?: string;
  /** Strokes instead of filling. */
  strokeWidth?: number;
  dashLength?: number;
}

/** Lends `drawShape` a paint and disposes it afterwards, because CanvasKit does not collect garbage. */
export function drawWithPaint(
  { color, strokeWidth, dashLength }: PaintOptions,
  drawShape: (paint: SkPaint) => void,
): void {
  'worklet';
  const paint = Skia.Paint();
  if (color !== undefined) paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  if (dashLength !== undefined) {
    const dashEffect = Skia.PathEffect.MakeDash([dashLength, dashLength], 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  drawShape(paint);
  paint.dispose();
}
