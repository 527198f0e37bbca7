import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import type { EncodedImageType } from './encode-image';
import { createCheckpoint } from '../piece/render-queue';

const LOSSY_QUALITY = 0.92;
const COPY_ROW_COUNT = 128;
const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * The browser's encoder, unlike CanvasKit's, does not block the page. Safari has no WebP encoder and returns a PNG,
 * which an image element shows under either MIME type.
 */
export async function encodeImage(image: SkImage, mimeType: EncodedImageType): Promise<string> {
  // CanvasKit has just copied the pixels into `image`, and the canvas allocates as many again.
  await new Promise((resolve) => setTimeout(resolve));
  const [width, height] = [image.width(), image.height()];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  const checkpoint = createCheckpoint({});
  for (let y = 0; y < height; y += COPY_ROW_COUNT) {
    const band = new ImageData(width, Math.min(COPY_ROW_COUNT, height - y));
    const pixels = image.readPixels(0, y, { ...PIXEL_FORMAT, width, height: band.height });
    if (!pixels || !context) throw new Error(`Cannot copy an image of ${width} × ${height} pixels`);
    band.data.set(pixels);
    context.putImageData(band, 0, y);
    await checkpoint(y / height);
  }
  return readBase64(await canvas.convertToBlob({ type: mimeType, quality: LOSSY_QUALITY }));
}
