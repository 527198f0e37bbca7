import { createCrop } from '@/domain/photo/crop';

import { encodeCropAsJpeg, parsePhoto, readCropPixels } from './render-photo';
import { createStripedPhoto } from '../../../test/test-photos';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

test('a crop holds the exact pixels inside its rectangle', () => {
  const photo = createStripedPhoto(4, 1, ['white', 'red', 'blue', 'white']);
  const crop = { ...createCrop(photo), rect: { x: 1, y: 0, width: 2, height: 1 } };
  expect([...readCropPixels(photo, crop).rgba]).toEqual([...RED, ...BLUE]);
});

test('a quarter turn moves the left side to the top', () => {
  const photo = createStripedPhoto(2, 2, ['red', 'blue']);
  expect([...readCropPixels(photo, createCrop(photo, 1)).rgba]).toEqual([...RED, ...RED, ...BLUE, ...BLUE]);
});

test('the pixels keep their transparency', () => {
  const photo = createStripedPhoto(2, 1, ['transparent', 'red']);
  expect([...readCropPixels(photo, createCrop(photo)).rgba]).toEqual([0, 0, 0, 0, ...RED]);
});

test('transparency becomes white in a JPEG', () => {
  const photo = createStripedPhoto(1, 1, ['transparent']);
  const jpeg = parsePhoto(encodeCropAsJpeg(photo, createCrop(photo)));
  expect([...readCropPixels(jpeg, createCrop(jpeg)).rgba]).toEqual([255, 255, 255, 255]);
});

test('a JPEG has at most 2048 pixels a side', () => {
  const photo = createStripedPhoto(4096, 16, ['red']);
  const { width, height } = parsePhoto(encodeCropAsJpeg(photo, createCrop(photo)));
  expect({ width, height }).toEqual({ width: 2048, height: 8 });
});

test('bytes that are not an image parse to null', () => {
  expect(parsePhoto(Uint8Array.of(1, 2, 3))).toBeNull();
});
