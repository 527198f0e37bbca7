import { getDocumentAsync } from 'expo-document-picker';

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

test('cancelling resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile(['*/*'])).toBeNull();
});
