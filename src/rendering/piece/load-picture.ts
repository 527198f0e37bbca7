import type { Pattern } from '@/domain/pattern/types';
import type { PieceFraming } from '@/domain/piece/types';

import { renderPieceUri } from './render-piece';
import { enqueueRender } from './render-queue';

interface PictureOptions {
  width: number;
  height: number;
  framing: PieceFraming;
  padding: number;
}

/** A pattern is immutable, so its pictures stay valid for as long as something refers to it. */
const urisByPattern = new WeakMap<Pattern, Map<string, string>>();

/** Returns a data URI. */
export async function loadPicture(pattern: Pattern, options: PictureOptions, signal: AbortSignal): Promise<string> {
  const key = JSON.stringify(options);
  const uris = urisByPattern.get(pattern) ?? new Map<string, string>();
  urisByPattern.set(pattern, uris);
  const uri =
    uris.get(key) ?? (await enqueueRender(signal, () => renderPieceUri(pattern, 'png', { ...options, signal })));
  uris.set(key, uri);
  return uri;
}
