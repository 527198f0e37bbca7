import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

/** A file whose content is read on demand, so that its size can be checked first. */
export type PickedFile = Pick<Blob, 'size' | 'text' | 'arrayBuffer'>;

/** Resolves to null if the user cancels. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  // Android reads the content URI. Its copy would block the UI thread, and in Expo Go lie outside the project's sandbox.
  const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: Platform.OS === 'ios' });
  return assets ? new File(assets[0].uri) : null;
}
