/** Files in jest-expo's in-memory file system. The test file mocks expo-document-picker or expo-sharing. */
import { randomUUID } from 'node:crypto';

import { ImageFormat, Skia } from '@shopify/react-native-skia';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { renderImage } from '@/rendering/canvas/render-image';

export function writeCacheFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file;
}

/** Returns what `printToFileAsync` resolves to. */
export function createPrintResult(content: string) {
  return { uri: writeCacheFile(content).uri, base64: Buffer.from(content).toString('base64') };
}

export function mockPickedFile(content: string | Uint8Array) {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ uri: writeCacheFile(content).uri }] });
}

export function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

export function createImageBytes(format: 'PNG' | 'JPEG', width = 8, height = 8) {
  return renderImage(width, height, (canvas) => canvas.clear(Skia.Color('teal'))).encodeToBytes(ImageFormat[format]);
}
