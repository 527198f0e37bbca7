import type { Chart } from './chart';
import { getOutlineBounds } from '../../grid/positions';
import { formatBeadType, formatSize, type LengthUnit, PIECE_TYPE_LABELS, STITCH_LABELS } from '../../pattern/labels';
import type { Pattern } from '../../pattern/types';
import type { Block } from '../drawing/blocks';
import {
  createRule,
  createText,
  INK,
  type Shape,
  TEXT_STYLES,
  type TextShape,
  type TextStyle,
} from '../drawing/shapes';
import { layOutParagraph, wrapText } from '../drawing/text-layout';

const MIN_FACT_WIDTH = 120;
const MAX_FACT_WIDTH = 160;
const FACT_HEIGHT = 36;
const KICKER_HEIGHT = 12;
const KICKER_STYLE: TextStyle = { ...TEXT_STYLES.label, size: 8, letterSpacing: 0.75, color: INK.accent };
const LONG_TITLE_RATIO = 0.7;

/** The piece type above the name. A name of more than two lines is set smaller. */
export function layOutTitle(
  { name, pieceType }: Pattern,
  box: { x: number; y: number; width: number },
  size: number,
  anchor?: TextShape['anchor'],
): { lines: Shape[]; bottom: number } {
  const isLong = wrapText(name, { ...TEXT_STYLES.title, size }, box.width).length > 2;
  const style = { ...TEXT_STYLES.title, size: isLong ? size * LONG_TITLE_RATIO : size };
  const { lines, bottom } = layOutParagraph(name, style, { ...box, y: box.y + KICKER_HEIGHT }, anchor);
  const kicker = `${PIECE_TYPE_LABELS[pieceType]} pattern`.toUpperCase();
  return { lines: [createText(kicker, box.x, box.y + KICKER_STYLE.size, KICKER_STYLE, anchor), ...lines], bottom };
}

export function buildTitleBlock({ pattern, layout }: Chart, width: number, lengthUnit: LengthUnit): Block {
  const facts = [
    ['Stitch', STITCH_LABELS[pattern.stitch]],
    ['Beads', formatBeadType(pattern)],
    ['Grid', `${pattern.width} × ${pattern.height}`],
    ['Finished size, about', formatSize(getOutlineBounds(layout), lengthUnit)],
  ];
  const title = layOutTitle(pattern, { x: 0, y: 0, width }, TEXT_STYLES.title.size);
  const factsTop = title.bottom + 12;
  const columnCount = width >= facts.length * MIN_FACT_WIDTH ? facts.length : 2;
  const height = factsTop + (facts.length / columnCount) * FACT_HEIGHT + 9;
  const factShapes = facts.flatMap(([label, value], index) => {
    const x = (index % columnCount) * Math.min(width / columnCount, MAX_FACT_WIDTH);
    const y = factsTop + Math.floor(index / columnCount) * FACT_HEIGHT;
    return [
      createText(label.toUpperCase(), x, y + 17, TEXT_STYLES.label),
      createText(value, x, y + 32, TEXT_STYLES.value),
    ];
  });
  return {
    height,
    drawShapes: () => [...title.lines, createRule(factsTop, width, INK.text), ...factShapes, createRule(height, width)],
  };
}
