import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pick-file';

export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  return assets?.[0]?.file ?? null;
}
