import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { pickFile } from './pick-file';
import { mockPickedFile } from '../../test/test-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('the picked file is read from its URI', async () => {
  mockPickedFile('Гердан');
  expect(await (await pickFile(['*/*'])).text()).toBe('Гердан');
});

test('its size counts bytes', async () => {
  mockPickedFile('Гердан');
  expect((await pickFile(['*/*'])).size).toBe(12);
});

test('only iOS copies the file before it is read', async () => {
  mockPickedFile('{}');
  await pickFile(['*/*']);
  const expected = Platform.select({ ios: true, android: false });
  expect(jest.mocked(getDocumentAsync).mock.lastCall[0].copyToCacheDirectory).toBe(expected);
});

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile(['*/*'])).toBeNull();
});
