import { setStringAsync } from 'expo-clipboard';

import type { ShareTextResult } from './share-text';

/** Opens the share sheet, or copies `text` if the browser has none or refuses to open it. */
export async function shareText(text: string): Promise<ShareTextResult> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
  }
  if (!(await setStringAsync(text))) throw new Error('The browser refused the clipboard write');
  return 'copied';
}
