import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a file that ships with the app. In a release build, `downloadAsync` only copies it out of the package. */
export async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(moduleId).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
