import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import { MAX_PHOTO_SIZE, type Photo } from './photo';

const JPEG_QUALITY = 0.95;

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

async function saveUprightImage(source: ImageSource, format: SaveFormat): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  return image.saveAsync({ format, compress: JPEG_QUALITY }).finally(() => image.release());
}

/** Decodes `asset` natively, applies its EXIF orientation and downscales it. Rejects if it is not a readable image. */
export async function loadPhoto(asset: ImagePickerAsset): Promise<Photo> {
  // The picker reports a size of 0 if it cannot read one.
  const isWithinLimit = asset.width > 0 && Math.max(asset.width, asset.height) <= MAX_PHOTO_SIZE;
  // expo-image subsamples while it decodes. The manipulator would first allocate 192 MB for 48 megapixels.
  const downscaledImage = isWithinLimit
    ? null
    : await Image.loadAsync(asset.uri, { maxWidth: MAX_PHOTO_SIZE, maxHeight: MAX_PHOTO_SIZE });
  // Any other source format may have transparency, which JPEG would lose.
  const format = asset.mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const { uri, width, height } = await saveUprightImage(downscaledImage ?? asset.uri, format).finally(() =>
    downscaledImage?.release(),
  );
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return { bytes, width, height };
}
