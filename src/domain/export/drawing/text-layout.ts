/** Line breaking without font metrics. Widths are upper estimates, because a device picks its own fallback fonts. */
import { createText, type TextShape, type TextStyle } from './shapes';

const LINE_HEIGHT_RATIO = 1.25;
const SERIF_WIDTH_RATIO = 1.12;

/** Widths in ems. The first match applies. */
const WIDTH_CLASSES: readonly (readonly [pattern: RegExp, width: number])[] = [
  [/^[ ijlI.,:;'’!|·]/, 0.3],
  [/^[frt()"/-]/, 0.44],
  [/^[mwMW@%жмфшщыюЖМФШЩЫЮ]/, 1],
  [/^[a-z0-9×]/, 0.58],
  [/^\p{Ll}/u, 0.66],
  [/^[\u0020-\u08FF]/, 0.76],
  [/^[\u3000-\uD7AF\uFF00-\uFFEF]/, 1],
];
const FALLBACK_WIDTH = 1.3;

/** A flag, or a character with its combining marks, skin tones and joined emoji. Hermes has no `Intl.Segmenter`. */
const GRAPHEME_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\p{M}\u{1F3FB}-\u{1F3FF}]|\u200D.)*/gu;

function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME_PATTERN) ?? [];
}

export function estimateTextWidth(text: string, { font, size, letterSpacing = 0 }: TextStyle): number {
  const emSize = font === 'serif' ? size * SERIF_WIDTH_RATIO : size;
  return splitGraphemes(text).reduce((sum, grapheme) => {
    const width = WIDTH_CLASSES.find(([pattern]) => pattern.test(grapheme))?.[1] ?? FALLBACK_WIDTH;
    return sum + width * emSize + letterSpacing;
  }, 0);
}

/** Breaks at spaces, and between the graphemes of a word that is wider than `maxWidth`. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
  const parts = text
    .split(/( )/)
    .flatMap((word) => (estimateTextWidth(word, style) > maxWidth ? splitGraphemes(word) : [word]));
  const lines = [''];
  let lineWidth = 0;
  for (const part of parts) {
    const partWidth = estimateTextWidth(part, style);
    if (part !== ' ' && lineWidth + partWidth > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += part;
    lineWidth += partWidth;
  }
  return lines.map((line) => line.trim()).filter((line) => line !== '');
}

interface Paragraph {
  lines: TextShape[];
  /** The y of its bottom edge. */
  bottom: number;
}

/** `box.y` is the top edge, and `box.x` the edge or the center that `anchor` names. Empty text takes no height. */
export function layOutParagraph(
  text: string,
  style: TextStyle,
  box: { x: number; y: number; width: number },
  anchor?: TextShape['anchor'],
): Paragraph {
  const lineHeight = style.size * LINE_HEIGHT_RATIO;
  const lines = wrapText(text, style, box.width).map((line, index) =>
    createText(line, box.x, box.y + index * lineHeight + style.size, style, anchor),
  );
  return { lines, bottom: box.y + lines.length * lineHeight };
}
