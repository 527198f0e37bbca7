import { toUint8Array } from 'js-base64';
import { createWorkletRuntime } from 'react-native-worklets';

import { detectImageType } from '@/domain/export/image-type';

import { encodeImage } from './encode-image';
import { renderImage } from '../canvas/render-image';

jest.unmock('./encode-image');
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: jest.fn(() => ({})),
  runOnRuntimeAsync: async (_runtime, worklet, ...parameters) => worklet(...parameters),
}));

const image = renderImage(2, 2, () => undefined);

test.each(['image/png', 'image/jpeg'] as const)('an image is encoded as %s', async (mimeType) => {
  expect(detectImageType(toUint8Array(await encodeImage(image, mimeType)))).toBe(mimeType);
});

test('an image is encoded as image/webp', async () => {
  expect(atob(await encodeImage(image, 'image/webp')).slice(8, 12)).toBe('WEBP');
});

test('all encodings share one thread', async () => {
  await Promise.all([encodeImage(image, 'image/png'), encodeImage(image, 'image/png')]);
  expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
});
