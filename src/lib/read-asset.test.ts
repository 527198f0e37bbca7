import { Asset } from 'expo-asset';

import { readAsset } from './read-asset';
import { writeCacheFile } from '../../test/test-files';

test('an asset is read from its local copy', async () => {
  const localUri = writeCacheFile(Uint8Array.of(1, 2)).uri;
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync: async () => ({ localUri, uri: 'raw_font' }) });
  expect([...(await readAsset(1))]).toEqual([1, 2]);
});
