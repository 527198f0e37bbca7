import * as fc from 'fast-check';
import * as v from 'valibot';

import {
  createPresetPattern,
  getNecklaceHeight,
  getRowCountForLength,
  PRESET_DEFAULTS,
  type PresetSettings,
  STRAP_LENGTHS,
  WRIST_LENGTHS,
} from './presets';
import { buildGridLayout, isInsideOutline } from '../grid/grid-layout';
import { buildOutline } from '../grid/outline';
import { patternFieldsSchema } from '../pattern/schema';
import { PIECE_TYPES, type PieceType } from '../pattern/types';
import { canUseGridSize } from '../plans/limits';
import { formatRows } from '../testing/pattern-rows';
import { createSettingsArbitrary } from '../testing/preset-arbitraries';

/** "A" marks a cell inside the outline. */
function formatOutline(pieceType: PieceType, change: Partial<PresetSettings> = {}) {
  const pattern = createPresetPattern({ ...PRESET_DEFAULTS[pieceType], ...change });
  return formatRows({ ...pattern, cells: Uint16Array.from(buildOutline(pattern)) });
}

function getRowWidths(pieceType: PieceType, change?: Partial<PresetSettings>) {
  return formatOutline(pieceType, change).map((row) => row.replaceAll('.', '').length);
}

describe.each(PIECE_TYPES)('the %s preset', (pieceType) => {
  const settingsArbitrary = createSettingsArbitrary(pieceType);

  test('fits the Free plan by default', () => {
    expect(canUseGridSize('free', PRESET_DEFAULTS[pieceType])).toBe(true);
  });

  test('passes the pattern schema at any size and stitch', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        expect(v.safeParse(patternFieldsSchema, createPresetPattern(settings)).issues).toBeUndefined();
      }),
    );
  });

  test('has sections that lie inside the grid and do not overlap', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        const { sections, height } = createPresetPattern(settings);
        const boundaries = [0, ...sections.flatMap(({ startRow, endRow }) => [startRow, endRow + 1]), height];
        expect(boundaries).toEqual([...boundaries].sort((first, second) => first - second));
      }),
    );
  });

  test('has no section wider than the grid', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        const { sections, width } = createPresetPattern(settings);
        expect(Math.max(...sections.flatMap((section) => [section.width, section.endWidth ?? 0]))).toBeLessThanOrEqual(
          width,
        );
      }),
    );
  });

  test('always has a cell to paint', () => {
    fc.assert(
      fc.property(settingsArbitrary, (settings) => {
        expect(buildOutline(createPresetPattern(settings)).includes(1)).toBe(true);
      }),
    );
  });
});

test('a bracelet is a full band', () => {
  expect(getRowWidths('bracelet', { width: 8, height: 60 })).toEqual(Array(60).fill(8));
});

test('a tapered bracelet widens from 3 beads', () => {
  expect(getRowWidths('bracelet', { hasShapedEdge: true }).slice(0, 9)).toEqual([3, 5, 5, 7, 7, 9, 9, 11, 11]);
});

test('both tapered ends of a bracelet are alike', () => {
  const widths = getRowWidths('bracelet', { hasShapedEdge: true });
  expect(widths).toEqual([...widths].reverse());
});

test('wrist lengths become row counts', () => {
  expect(WRIST_LENGTHS.map((length) => getRowCountForLength(PRESET_DEFAULTS.bracelet, length))).toEqual([88, 97, 106]);
});

test('an earring widens by one bead a row down to its fringe', () => {
  const { fringeStartRow } = createPresetPattern(PRESET_DEFAULTS.earrings);
  expect(getRowWidths('earrings').slice(0, fringeStartRow)).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test('an earring of even width starts from 2 beads', () => {
  expect(getRowWidths('earrings', { width: 8 }).slice(0, 7)).toEqual([2, 3, 4, 5, 6, 7, 8]);
});

test('an earring’s fringe ends in a V with even steps', () => {
  expect(getRowWidths('earrings').slice(-15)).toEqual([11, 9, 9, 9, 7, 7, 7, 5, 5, 5, 3, 3, 3, 1, 1]);
});

test('a necklace has two straps, a medallion and fringe', () => {
  expect(formatOutline('necklace').slice(0, 86)).toEqual([
    ...Array(60).fill('AAAAAAA.......AAAAAAA'),
    ...Array(25).fill('AAAAAAAAAAAAAAAAAAAAA'),
    'A.A.A.A.A.A.A.A.A.A.A',
  ]);
});

test('a taller necklace lengthens only its straps', () => {
  expect(formatOutline('necklace', { height: 150 }).slice(50)).toEqual(formatOutline('necklace'));
});

test('the strap lengths give necklaces of 100 and 150 rows', () => {
  expect(Object.values(STRAP_LENGTHS).map((length) => getNecklaceHeight(PRESET_DEFAULTS.necklace, length))).toEqual([
    100, 150,
  ]);
});

test('each point of a collar ends in one bead of the mesh', () => {
  expect(formatOutline('collar', { width: 13, hasShapedEdge: true }).at(-1)).toBe('...A.....A...');
});

test('a pendant is a diamond from 3 to 13 to 1', () => {
  expect(getRowWidths('pendant')).toEqual([3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
});

test('a pendant’s loop is attached to cells of its body at any size and stitch', () => {
  fc.assert(
    fc.property(createSettingsArbitrary('pendant'), (settings) => {
      const pattern = createPresetPattern(settings);
      const layout = buildGridLayout(pattern);
      expect(Object.values(pattern.pendantAnchors).map((cell) => isInsideOutline(layout, cell))).toEqual([true, true]);
    }),
  );
});

test('a bag has fringe on every other column', () => {
  expect(formatOutline('bag', { width: 5, height: 4 })).toEqual(['AAAAA', 'AAAAA', 'AAAAA', 'A.A.A']);
});
