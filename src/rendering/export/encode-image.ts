import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from 'react-native-worklets';

const JPEG_QUALITY = 92;

let encoderRuntime: WorkletRuntime | undefined;

function encodeToBase64(image: SkImage, format: ImageFormat): string {
  'worklet';
  return image.encodeToBase64(format, JPEG_QUALITY);
}

/** Resolves to base64. It runs on its own thread, because a large PNG takes seconds. `image` must not be a texture. */
export function encodeImage(image: SkImage, mimeType: 'image/png' | 'image/jpeg'): Promise<string> {
  encoderRuntime ??= createWorkletRuntime({ name: 'image-encoder' });
  const format = mimeType === 'image/png' ? ImageFormat.PNG : ImageFormat.JPEG;
  return runOnRuntimeAsync(encoderRuntime, encodeToBase64, image, format);
}
