import { listColorTotals, PIECE_COUNT_LABELS, type PieceCount } from './color-totals';
import { type BeadQuantity, sumBeadQuantities } from '../pattern/count-beads';
import { formatBeadType, formatGrams } from '../pattern/labels';
import type { Pattern } from '../pattern/types';
import { formatCount } from '../text';

function formatAmount({ beadCount, grams }: Pick<BeadQuantity, 'beadCount' | 'grams'>): string {
  return `${formatCount(beadCount, 'bead')}, about ${formatGrams(grams)}`;
}

function formatLine(quantity: BeadQuantity): string {
  const { name, productCode } = quantity.color;
  return `- ${name}${productCode ? ` (${productCode})` : ''}: ${formatAmount(quantity)}`;
}

/** Formats the beads for `pieceCount` pieces as plain text, with one paragraph for each bead size. */
export function formatShoppingList(pattern: Pattern, pieceCount: PieceCount): string {
  const quantities = listColorTotals(pattern, pieceCount).flatMap((total) => total.quantities);
  const sizes = [...new Set(quantities.map((quantity) => quantity.size))];
  const pieceLabel = PIECE_COUNT_LABELS[pattern.pieceType]?.[pieceCount];
  return [
    `Beads for ${pattern.name}${pieceLabel ? ` (${pieceLabel.toLowerCase()})` : ''}`,
    ...sizes.map((size) =>
      [
        formatBeadType({ beadShape: pattern.beadShape, defaultBeadSize: size }),
        ...quantities.filter((quantity) => quantity.size === size).map(formatLine),
      ].join('\n'),
    ),
    `Total: ${formatAmount(sumBeadQuantities(quantities))}`,
  ].join('\n\n');
}
