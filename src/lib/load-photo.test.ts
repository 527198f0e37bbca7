import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { loadPhoto } from './load-photo';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const BYTES = Uint8Array.of(1, 2, 3);
const SMALL_ASSET = { uri: 'file:///cache/logo.png', width: 800, height: 600, mimeType: 'image/png' };
const LARGE_ASSET = { uri: 'file:///cache/photo.jpg', width: 8000, height: 6000, mimeType: 'image/jpeg' };

const downscaledImage = { release: jest.fn() };
const renderedImage = { saveAsync: jest.fn(), release: jest.fn() };
const context = { renderAsync: async () => renderedImage, release: jest.fn() };
const savedFile = { bytes: async () => BYTES, delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(File).mockImplementation(() => savedFile);
  jest.mocked(Image.loadAsync).mockResolvedValue(downscaledImage);
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  renderedImage.saveAsync.mockResolvedValue({ uri: 'file:///cache/saved', width: 600, height: 800 });
});

test('the photo has the bytes and the upright size of the saved image', async () => {
  expect(await loadPhoto(SMALL_ASSET)).toEqual({ bytes: BYTES, width: 600, height: 800 });
});

test('a 48-megapixel photo is downscaled before the manipulator receives it', async () => {
  await loadPhoto(LARGE_ASSET);
  expect(Image.loadAsync).toHaveBeenCalledWith(LARGE_ASSET.uri, { maxWidth: 2048, maxHeight: 2048 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(downscaledImage);
});

test('a format with transparency is saved as PNG', async () => {
  await loadPhoto({ ...SMALL_ASSET, mimeType: 'image/webp' });
  expect(renderedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test('the temporary file is deleted', async () => {
  await loadPhoto(SMALL_ASSET);
  expect(savedFile.delete).toHaveBeenCalled();
});

test('the native objects are released when saving fails', async () => {
  renderedImage.saveAsync.mockRejectedValue(new Error('No space left on device'));
  await expect(loadPhoto(LARGE_ASSET)).rejects.toThrow('No space');
  for (const { release } of [downscaledImage, context, renderedImage]) expect(release).toHaveBeenCalledTimes(1);
});
