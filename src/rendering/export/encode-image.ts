import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

const IMAGE_FORMATS = { 'image/png': ImageFormat.PNG, 'image/jpeg': ImageFormat.JPEG, 'image/webp': ImageFormat.WEBP };
const LOSSY_QUALITY = 92;

export type EncodedImageType = keyof typeof IMAGE_FORMATS;

let encoderRuntime: WorkletRuntime | undefined;

function encodeToBase64(image: SkImage, format: ImageFormat): string {
  'worklet';
  return image.encodeToBase64(format, LOSSY_QUALITY);
}

/** Resolves to base64. It runs on its own thread, because a large PNG takes seconds. `image` must not be a texture. */
export function encodeImage(image: SkImage, mimeType: EncodedImageType): Promise<string> {
  encoderRuntime ??= createWorkletRuntime({ name: 'image-encoder' });
  return runOnRuntimeAsync(encoderRuntime, encodeToBase64, image, IMAGE_FORMATS[mimeType]);
}
