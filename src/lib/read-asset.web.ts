import { Asset } from 'expo-asset';

/** An asset's URL holds the hash of its content, so any cached copy is valid, also offline. */
export async function readAsset(moduleId: number): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(moduleId);
  const response = await fetch(uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`GET ${uri} returned ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
