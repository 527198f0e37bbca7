import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';

import type { EncodedImageType } from './encode-image';

const LOSSY_QUALITY = 0.92;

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
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!pixels || !context) throw new Error(`Cannot copy an image of ${width} × ${height} pixels`);
  const imageData = context.createImageData(width, height);
  imageData.data.set(pixels);
  context.putImageData(imageData, 0, 0);
  return readBase64(await canvas.convertToBlob({ type: mimeType, quality: LOSSY_QUALITY }));
}
