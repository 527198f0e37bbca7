import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  fileName: string;
  mimeType: 'application/json' | 'application/pdf' | 'image/png';
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface PrintedFile {
  fileName: string;
  html: string;
  /** The size of the paper, in whole points. */
  width: number;
  height: number;
}

/** The previous export is deleted only now, because the app that received it may read it after the sheet closes. */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

/** Resolves when the share sheet closes. iOS takes the file's type from its extension, and Android from `mimeType`. */
export async function shareFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const file = createExportFile(fileName);
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

/** Printing cannot be interrupted: an aborted `signal` only keeps the share sheet from opening. */
export async function sharePdf({ fileName, html, width, height }: PrintedFile, signal: AbortSignal): Promise<void> {
  // Without `textZoom`, Android scales the text by the system's font size.
  const { uri, base64 } = await printToFileAsync({ html, width, height, textZoom: 100, base64: true });
  if (base64 === undefined) throw new Error(`printToFileAsync returned no base64 for ${uri}`);
  // Expo Go on Android prints outside the project's sandbox, where the file cannot be read and `exists` is false.
  const printedFile = new File(uri);
  if (printedFile.exists) printedFile.delete();
  if (!signal.aborted) await shareFile({ fileName, mimeType: 'application/pdf', content: base64, encoding: 'base64' });
}
