import { toUint8Array } from 'js-base64';

import type { PrintedFile, SharedFile } from './share-file';

/** Safari reads an object URL only after the user has confirmed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

/** Downloads the file. */
export async function shareFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const blob = new Blob([encoding === 'base64' ? new Uint8Array(toUint8Array(content)) : content], { type: mimeType });
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** The frame stays until the next one replaces it: on phones, `print` returns before the dialog has read the page. */
async function loadPrintFrame({ html, width, height }: PrintedFile): Promise<Window> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = `position:fixed;right:100%;bottom:100%;width:${width}pt;height:${height}pt;visibility:hidden`;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The print frame has no window');
  await Promise.all(Array.from(frame.contentWindow.document.fonts, (font) => font.load()));
  return frame.contentWindow;
}

/** Opens the print dialog, which can save a PDF. */
export async function sharePdf(file: PrintedFile, signal: AbortSignal): Promise<void> {
  const frameWindow = await loadPrintFrame(file);
  if (signal.aborted) return;
  // Chrome names the saved file after the title of the top document.
  const { title } = document;
  document.title = file.fileName.replace(/\.pdf$/, '');
  frameWindow.print();
  document.title = title;
}
