import { ClipOp, type SkCanvas, type SkRect } from '@shopify/react-native-skia';

const BAND_HEIGHT = 16;

/** Calls `drawContent` clipped to each horizontal band of `area`, so that a large draw can yield before each. */
export async function drawInBands(
  canvas: SkCanvas,
  area: SkRect,
  yieldIfDue: () => Promise<void>,
  drawContent: () => void,
): Promise<void> {
  for (let y = area.y; y < area.y + area.height; y += BAND_HEIGHT) {
    await yieldIfDue();
    canvas.save();
    canvas.clipRect({ x: area.x, y, width: area.width, height: BAND_HEIGHT }, ClipOp.Intersect, false);
    drawContent();
    canvas.restore();
  }
}
