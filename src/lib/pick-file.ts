import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** A file whose content is read on demand, so that its size can be checked first. */
export type PickedFile = Pick<Blob, 'size' | 'text' | 'arrayBuffer'>;

/** Resolves to null if the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  return assets ? new File(assets[0].uri) : null;
}
