import type { ImagePickerAsset } from 'expo-image-picker';

import { limitImageSize } from '@/domain/photo/image';

import { MAX_PHOTO_SIZE, type Photo } from './photo';

/** The browser decodes, rotates and downscales. expo-image-manipulator would resample each pixel in JavaScript here. */
export async function loadPhoto(asset: ImagePickerAsset): Promise<Photo> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Cannot decode "${asset.fileName}" as an image`));
    image.src = asset.uri;
  }).finally(() => URL.revokeObjectURL(asset.uri));

  const { width, height } = limitImageSize(image, MAX_PHOTO_SIZE);
  const canvas = new OffscreenCanvas(width, height);
  // `willReadFrequently` selects the CPU, which has no texture size limit.
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot allocate a canvas of ${width} × ${height} pixels`);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width, height };
}
