import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

/** Draws on a CPU surface, which needs no GPU context and gives an image that any thread can use. The caller disposes it. */
export function renderImage(width: number, height: number, drawContent: (canvas: SkCanvas) => void): SkImage {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    drawContent(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
