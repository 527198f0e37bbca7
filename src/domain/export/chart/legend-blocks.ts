import { PIECE_COUNT_LABELS } from '../../color/color-totals';
import { type BeadQuantity, listBeadQuantities, sumBeadQuantities } from '../../pattern/count-beads';
import { formatGrams } from '../../pattern/labels';
import type { Pattern } from '../../pattern/types';
import { formatCount, formatNumber } from '../../text';
import { createSwatchStyle } from '../drawing/bead-style';
import { type Block, buildHeadingBlock, splitIntoChunks } from '../drawing/blocks';
import { createGroup, createRule, createText, INK, TEXT_STYLES } from '../drawing/shapes';
import { layOutParagraph } from '../drawing/text-layout';

export const MIN_LEGEND_COLUMN_WIDTH = 250;

const COLUMN_GAP = 28;
const SWATCH_SIZE = 16;
const NAME_OFFSET = 23;
const GRAMS_WIDTH = 46;
const COUNT_WIDTH = 42;
const ROW_PADDING = 6;

function buildHeaderCell(width: number): Block {
  return {
    height: 12,
    drawShapes: () => [
      createText('COLOR', 0, 6, TEXT_STYLES.label),
      createText('BEADS', width - GRAMS_WIDTH, 6, TEXT_STYLES.label, 'end'),
      createText('WEIGHT', width, 6, TEXT_STYLES.label, 'end'),
    ],
  };
}

function buildEntryCell(quantity: BeadQuantity, detail: string, width: number, isMonochrome: boolean): Block {
  const box = { x: NAME_OFFSET, y: ROW_PADDING, width: width - NAME_OFFSET - COUNT_WIDTH - GRAMS_WIDTH };
  const name = layOutParagraph(quantity.color.name, TEXT_STYLES.body, box);
  const details = layOutParagraph(detail, TEXT_STYLES.caption, { ...box, y: name.bottom });
  const height = details.bottom + ROW_PADDING;
  const baseline = ROW_PADDING + TEXT_STYLES.body.size;
  const style = createSwatchStyle(quantity.color, SWATCH_SIZE, isMonochrome);
  return {
    height,
    drawShapes: () => [
      { kind: 'beads', style, centers: [SWATCH_SIZE / 2, 2 * ROW_PADDING] },
      ...name.lines,
      createText(formatNumber(quantity.beadCount), width - GRAMS_WIDTH, baseline, TEXT_STYLES.strong, 'end'),
      createText(formatGrams(quantity.grams), width, baseline, { ...TEXT_STYLES.body, color: INK.muted }, 'end'),
      ...details.lines,
    ],
  };
}

function buildRowBlock(cells: readonly Block[], columnPitch: number): Block {
  const height = Math.max(0, ...cells.map((cell) => cell.height));
  const rule = createRule(height, columnPitch - COLUMN_GAP);
  return {
    height,
    drawShapes: (pageNumber) =>
      cells.map((cell, index) => createGroup(index * columnPitch, 0, [...cell.drawShapes(pageNumber), rule])),
  };
}

function describeTotals(pattern: Pattern, quantities: readonly BeadQuantity[]): string {
  if (quantities.length === 0) return 'This pattern has no beads yet.';
  const { beadCount, grams } = sumBeadQuantities(quantities);
  const colorCount = new Set(quantities.map((quantity) => quantity.color)).size;
  const totals = `${formatCount(beadCount, 'bead')} in ${formatCount(colorCount, 'color')}, about ${formatGrams(grams)}`;
  const labels = PIECE_COUNT_LABELS[pattern.pieceType];
  if (!labels) return `${totals}.`;
  return `${totals}, for ${labels[1].toLowerCase()}. Double the amounts for ${labels[2].toLowerCase()}.`;
}

/** One entry for each color and bead size in use, in as many columns as fit `width`. */
export function buildLegendBlocks(pattern: Pattern, width: number, isMonochrome: boolean): Block[] {
  const quantities = listBeadQuantities(pattern);
  const columnCount = Math.floor(width / MIN_LEGEND_COLUMN_WIDTH);
  const columnPitch = (width + COLUMN_GAP) / columnCount;
  const hasMixedSizes = quantities.some((quantity) => quantity.size !== pattern.defaultBeadSize);
  const cells = quantities.map((quantity) => {
    const detail = [quantity.color.productCode, hasMixedSizes && `Size ${quantity.size}`].filter(Boolean).join(' · ');
    return buildEntryCell(quantity, detail, columnPitch - COLUMN_GAP, isMonochrome);
  });
  const headerCells = cells.slice(0, columnCount).map(() => buildHeaderCell(columnPitch - COLUMN_GAP));
  const rows = [headerCells, ...splitIntoChunks(cells, columnCount)].map((row) => buildRowBlock(row, columnPitch));
  return [buildHeadingBlock('Bead list', describeTotals(pattern, quantities), width), ...rows];
}
