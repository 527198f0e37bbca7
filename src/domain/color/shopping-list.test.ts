import { DEFAULT_PALETTE } from './default-palette';
import { formatShoppingList } from './shopping-list';
import { createStrand } from '../testing/colors';
import { parseRows } from '../testing/pattern-rows';

const [RED, BLUE] = DEFAULT_PALETTE.colors;

test('the list groups the colors by bead size', () => {
  const pattern = parseRows(['A'.repeat(100), 'B'.repeat(100)], {
    name: 'Drop',
    colors: [{ ...RED, productCode: 'Box 12' }, BLUE],
    pendantBeads: createStrand([2, '8/0'], [2, '8/0'], [2, '8/0']),
  });
  expect(formatShoppingList(pattern, 1).split('\n')).toEqual([
    'Beads for Drop',
    '',
    'Cylinder 11/0',
    '- Red (Box 12): 100 beads, about 0.5 g',
    '- Blue: 100 beads, about 0.5 g',
    '',
    'Cylinder 8/0',
    '- Blue: 3 beads, about 0.1 g',
    '',
    'Total: 203 beads, about 1.1 g',
  ]);
});

test.each([
  [1, 'Beads for Hoops (one earring)'],
  [2, 'Beads for Hoops (a pair)'],
] as const)('the title for %i earring pieces is %j', (pieceCount, expectedTitle) => {
  const pattern = parseRows(['A'], { name: 'Hoops', pieceType: 'earrings' });
  expect(formatShoppingList(pattern, pieceCount).split('\n')[0]).toBe(expectedTitle);
});
