import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';

/** Like `renderImage`, for drawing that yields to the event loop. The caller disposes the image. */
export async function renderImageAsync(
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas) => Promise<void>,
): Promise<SkImage> {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('transparent'));
    await drawContent(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
