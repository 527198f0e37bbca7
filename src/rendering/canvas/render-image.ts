/** Draws on a CPU surface, which needs no GPU context and gives an image that any thread can use. */
import { type SkCanvas, Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';

function createSurface(width: number, height: number): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} × ${height} pixels`);
  surface.getCanvas().clear(Skia.Color('transparent'));
  return surface;
}

/** The caller disposes the image. */
export function renderImage(width: number, height: number, drawContent: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(width, height);
  try {
    drawContent(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Like `renderImage`, for drawing that yields to the event loop. */
export async function renderImageAsync(
  width: number,
  height: number,
  drawContent: (canvas: SkCanvas, surface: SkSurface) => Promise<void>,
): Promise<SkImage> {
  const surface = createSurface(width, height);
  try {
    await drawContent(surface.getCanvas(), surface);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
