import { setStringAsync } from 'expo-clipboard';

import { showToast } from '@/components/overlays/toast';
import { formatShareCode } from '@/domain/sharing/share-code';
import { shareText } from '@/lib/share-text';

import type { Share } from './own-shares';

export async function copyShare({ kind, code, url }: Share): Promise<void> {
  const [text, noun] = kind === 'code' ? [code, 'Code'] : [url, 'Link'];
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? `${noun} copied` : 'That wasn’t copied. Select the text and copy it yourself.');
}

export async function sendShare({ kind, code, url, patternName }: Share): Promise<void> {
  const codeLine = kind === 'code' ? `\nOr enter this code in Picot: ${formatShareCode(code)}` : '';
  try {
    const result = await shareText(`Here’s my bead pattern “${patternName}”: ${url}${codeLine}`);
    if (result === 'copied') showToast('Message copied, ready to paste');
  } catch {
    showToast('That wasn’t sent. Copy it instead.');
  }
}
