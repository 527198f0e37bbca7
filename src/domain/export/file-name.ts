import { truncateText } from '../text';

/** At four bytes a code point, this leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_STEM_LENGTH = 56;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Keeps letters and digits of any script, so that the name is safe in every file system, URI and header. */
export function createFileName(patternName: string, suffix: string): string {
  const words = patternName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}_-]*/gu) ?? ['Pattern'];
  const stem = truncateText(words.join(' '), MAX_STEM_LENGTH).trim();
  return `${stem}${WINDOWS_DEVICE_NAME_PATTERN.test(stem) ? ' pattern' : ''}${suffix}`;
}
