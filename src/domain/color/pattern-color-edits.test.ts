import * as fc from 'fast-check';

import { PHOTO_PALETTE } from './built-in-palettes';
import { buildColors, mapColorsByIndex } from './color-list';
import { countEmptyBeads } from './color-totals';
import { DEFAULT_PALETTE } from './default-palette';
import {
  fillEmptyBeads,
  importColors,
  moveColor,
  removeColor,
  removeUnusedColors,
  replaceColor,
  setColor,
} from './pattern-color-edits';
import { MAX_COLOR_COUNT } from './types';
import { createEditor } from '../editor/create-editor';
import { clipToOutline } from '../grid/outline';
import { countBeads } from '../pattern/count-beads';
import type { Pattern } from '../pattern/types';
import { patternArbitrary } from '../testing/arbitraries';
import { createRainbowColors, createStrand } from '../testing/colors';
import { formatRows, parseRows } from '../testing/pattern-rows';

const [RED, BLUE] = DEFAULT_PALETTE.colors;
const JADE = { index: 17, hex: '#2FAA7A', name: 'Jade', symbol: '★', productCode: null };
const IMPORT = {
  paletteId: 'user-palette',
  colors: buildColors([
    ['Jade', JADE.hex],
    ['Crimson', RED.hex],
  ]),
  replacesUnusedColors: false,
};

const listNames = (pattern: Pattern) => pattern.colors.map(({ name }) => name);

test('reordering colors changes no index and no symbol', () => {
  fc.assert(
    fc.property(patternArbitrary, fc.nat(15), fc.nat(15), (pattern, source, target) => {
      const reordered = moveColor(pattern, source, target);
      expect(mapColorsByIndex(reordered.colors)).toEqual(mapColorsByIndex(pattern.colors));
    }),
  );
});

test('reordering colors changes no bead', () => {
  expect(formatRows(moveColor(parseRows(['ABC']), 0, 2))).toEqual(['ABC']);
});

test('a moved color lands at the target position', () => {
  expect(listNames(moveColor(parseRows(['A']), 0, 2)).slice(0, 4)).toEqual(['Blue', 'White', 'Red', 'Black']);
});

test('a color with a new index is appended', () => {
  expect(setColor(parseRows(['A']), JADE).colors).toEqual([...DEFAULT_PALETTE.colors, JADE]);
});

test('taking the symbol of another color swaps the two symbols', () => {
  const [red, blue] = setColor(parseRows(['A']), { ...RED, symbol: BLUE.symbol }).colors;
  expect([red.symbol, blue.symbol]).toEqual([BLUE.symbol, RED.symbol]);
});

test('replacing a color recolors its cells', () => {
  expect(formatRows(replaceColor(parseRows(['AB.', 'CAA']), 1, 2))).toEqual(['BB.', 'CBB']);
});

test('replacing a color recolors its pendant beads', () => {
  const pattern = parseRows(['A'], { pendantBeads: createStrand([1, '8/0'], [3, '11/0']) });
  expect(replaceColor(pattern, 1, 2).pendantBeads).toEqual(createStrand([2, '8/0'], [3, '11/0']));
});

test('removing a color empties its cells', () => {
  expect(formatRows(removeColor(parseRows(['ABA']), 1))).toEqual(['.B.']);
});

test('removing a color keeps the length and sizes of the strand', () => {
  const pattern = parseRows(['B'], { pendantBeads: createStrand([1, '8/0'], [2, '11/0']) });
  expect(removeColor(pattern, 1).pendantBeads).toEqual(createStrand([0, '8/0'], [2, '11/0']));
});

test('a color that only the strand uses counts as used', () => {
  const pattern = parseRows(['B'], { pendantBeads: createStrand([4, '11/0']) });
  expect(listNames(removeUnusedColors(pattern))).toEqual(['Blue', 'Black']);
});

test('a blank pattern keeps one color', () => {
  expect(listNames(removeUnusedColors(parseRows(['.'])))).toEqual(['Red']);
});

test('an import skips the colors that the pattern has', () => {
  expect(listNames(importColors(parseRows(['A']), IMPORT)).slice(16)).toEqual(['Jade']);
});

test('an import can replace the unused colors', () => {
  expect(listNames(importColors(parseRows(['B']), { ...IMPORT, replacesUnusedColors: true }))).toEqual([
    'Blue',
    'Jade',
    'Crimson',
  ]);
});

test('an import numbers a name that the pattern uses for another color', () => {
  const colors = buildColors([['Red', '#FF0000']]);
  expect(listNames(importColors(parseRows(['A']), { ...IMPORT, colors })).at(-1)).toBe('Red 2');
});

test('an import stops at the color limit', () => {
  const pattern = parseRows(['A'], { colors: createRainbowColors(MAX_COLOR_COUNT - 1) });
  expect(importColors(pattern, IMPORT).colors).toHaveLength(MAX_COLOR_COUNT);
});

test('an import links the pattern to a user palette', () => {
  expect(importColors(parseRows(['A']), IMPORT).paletteId).toBe('user-palette');
});

test('an import from a built-in palette keeps the link to a user palette', () => {
  const pattern = parseRows(['A'], { paletteId: 'user-palette' });
  expect(importColors(pattern, { ...IMPORT, paletteId: PHOTO_PALETTE.id }).paletteId).toBe('user-palette');
});

test('a fill colors the empty cells only', () => {
  expect(formatRows(fillEmptyBeads(parseRows(['A.', '.C']), 2))).toEqual(['AB', 'BC']);
});

test('a fill adds as many beads as were empty', () => {
  fc.assert(
    fc.property(patternArbitrary, (body) => {
      const pattern = { ...body, pendantBeads: createStrand([0, body.defaultBeadSize]) };
      expect(countBeads(fillEmptyBeads(pattern, 9)).get(9)).toBe(countEmptyBeads(pattern));
    }),
  );
});

describe.each<[string, (pattern: Pattern) => Pattern]>([
  ['adding a color with a used symbol', (pattern) => setColor(pattern, { ...JADE, symbol: RED.symbol })],
  ['editing a color', (pattern) => setColor(pattern, { ...RED, hex: JADE.hex, symbol: BLUE.symbol })],
  ['moving a color', (pattern) => moveColor(pattern, 0, 3)],
  ['replacing a color', (pattern) => replaceColor(pattern, 1, 2)],
  ['removing a color', (pattern) => removeColor(pattern, 1)],
  ['removing the unused colors', removeUnusedColors],
  ['importing colors', (pattern) => importColors(pattern, { ...IMPORT, replacesUnusedColors: true })],
  ['filling the empty beads', (pattern) => fillEmptyBeads(pattern, 2)],
])('%s', (_name, edit) => {
  function checkEditedPatterns(check: (edited: Pattern) => void) {
    fc.assert(fc.property(patternArbitrary, (pattern) => void check(edit(pattern))));
  }

  test('keeps the symbols unique', () => {
    checkEditedPatterns(({ colors }) => expect(new Set(colors.map(({ symbol }) => symbol)).size).toBe(colors.length));
  });

  test('leaves no bead without a color', () => {
    checkEditedPatterns((edited) =>
      expect(edited.colors.map(({ index }) => index)).toEqual(expect.arrayContaining([...countBeads(edited).keys()])),
    );
  });

  test('leaves no bead outside the outline', () => {
    checkEditedPatterns((edited) => expect(edited.cells).toEqual(clipToOutline(edited).cells));
  });

  test('is undone in one step', () => {
    fc.assert(
      fc.property(patternArbitrary, (pattern) => {
        const editor = createEditor({ ...pattern, cells: pattern.cells.slice() });
        editor.applyEdit(edit);
        editor.undoEdit();
        expect(editor.store.getState().pattern).toEqual(pattern);
      }),
    );
  });
});
