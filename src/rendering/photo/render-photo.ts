/** Offscreen cropping, resizing and encoding. */
import { AlphaType, ColorType, ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';

import { type Crop, getRotatedSize } from '@/domain/photo/crop';
import { limitImageSize, type RgbaImage } from '@/domain/photo/image';
import { MAX_PHOTO_SIZE, type Photo } from '@/lib/photo';

import { decodeImage, drawPhoto, getImageSize } from './draw-photo';
import { renderImage } from '../canvas/render-image';

/** Two pixels for each bead of the largest grid. */
const MAX_SAMPLING_SIZE = 1024;
const JPEG_QUALITY = 85;

function renderCrop(photo: Photo, { rect, quarterTurnCount }: Crop, maxSize: number, backgroundColor: string): SkImage {
  const source = decodeImage(photo.bytes);
  if (!source) throw new Error(`Cannot decode a photo of ${photo.bytes.length} bytes`);
  const { width, height } = limitImageSize(rect, maxSize);
  const target = { x: -rect.x, y: -rect.y, ...getRotatedSize(photo, quarterTurnCount) };
  try {
    return renderImage(width, height, (canvas) => {
      canvas.clear(Skia.Color(backgroundColor));
      canvas.scale(width / rect.width, height / rect.height);
      drawPhoto(canvas, source, target, { quarterTurnCount });
    });
  } finally {
    source.dispose();
  }
}

/** Returns the pixels that the conversion samples. */
export function readCropPixels(photo: Photo, crop: Crop): RgbaImage {
  const image = renderCrop(photo, crop, MAX_SAMPLING_SIZE, 'transparent');
  const size = getImageSize(image);
  const rgba = image.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul });
  image.dispose();
  if (!rgba) throw new Error(`Cannot read ${size.width} × ${size.height} pixels`);
  return { ...size, rgba: new Uint8Array(rgba) };
}

/** Encodes the pixels alone, so the result has no metadata. Transparent areas become white. */
export function encodeCropAsJpeg(photo: Photo, crop: Crop, maxSize = MAX_PHOTO_SIZE): Uint8Array {
  const image = renderCrop(photo, crop, maxSize, 'white');
  const bytes = image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  image.dispose();
  return bytes;
}

/** Returns null if `bytes` is not an image. */
export function parsePhoto(bytes: Uint8Array): Photo | null {
  const image = decodeImage(bytes);
  if (!image) return null;
  const size = getImageSize(image);
  image.dispose();
  return { bytes, ...size };
}
