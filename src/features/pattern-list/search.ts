import { PIECE_TYPE_LABELS } from '@/domain/pattern/labels';
import type { Pattern } from '@/domain/pattern/types';

/** The letters and quotation marks that Unicode does not decompose into their plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

function foldText(text: string): string {
  const decomposedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
  return Array.from(decomposedText, (character) => PLAIN_FORMS[character] ?? character).join('');
}

/** Keeps the patterns whose name and piece type contain every word of `query`, ignoring case and accents. */
export function searchPatterns<Item extends Pick<Pattern, 'name' | 'pieceType'>>(
  patterns: Item[],
  query: string,
): Item[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return patterns;
  return patterns.filter(({ name, pieceType }) => {
    const text = foldText(`${name} ${PIECE_TYPE_LABELS[pieceType]}`);
    return words.every((word) => text.includes(word));
  });
}
