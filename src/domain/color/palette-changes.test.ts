import { DEFAULT_PALETTE } from './default-palette';
import { addPaletteColor, applyPaletteChange } from './palette-changes';
import { MAX_COLOR_COUNT } from './types';
import { createRainbowColors } from '../testing/colors';
import { parseRows } from '../testing/pattern-rows';

const [RED, BLUE, WHITE] = DEFAULT_PALETTE.colors;
const SAVED_COLORS = [RED, BLUE];
const GARNET = { ...RED, hex: '#741B24', name: 'Garnet' };
const PATTERN = parseRows(['AA'], { colors: SAVED_COLORS });

test('an edited color changes in the pattern', () => {
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, [GARNET, BLUE]).colors).toEqual([GARNET, BLUE]);
});

test('an edited color is found under another index in the pattern', () => {
  const pattern = parseRows(['B'], { colors: [{ ...RED, index: 2 }] });
  expect(applyPaletteChange(pattern, SAVED_COLORS, [GARNET, BLUE]).colors).toEqual([{ ...GARNET, index: 2 }]);
});

test('a field that the palette did not change keeps the value of the pattern', () => {
  const pattern = parseRows(['A'], { colors: [{ ...RED, name: 'Border' }] });
  const [color] = applyPaletteChange(pattern, [RED], [{ ...RED, hex: GARNET.hex }]).colors;
  expect(color).toMatchObject({ name: 'Border', hex: GARNET.hex });
});

test('a color that was recolored in the pattern stays', () => {
  const pattern = parseRows(['A'], { colors: [{ ...RED, hex: '#FF0000' }] });
  expect(applyPaletteChange(pattern, [RED], [GARNET])).toBe(pattern);
});

test('an added color is appended', () => {
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, [RED, BLUE, WHITE]).colors).toEqual([RED, BLUE, WHITE]);
});

test('a removed color leaves the pattern only if it has no beads', () => {
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, []).colors).toEqual([RED]);
});

test('a pattern never loses all its colors', () => {
  const pattern = parseRows(['.'], { colors: SAVED_COLORS });
  expect(applyPaletteChange(pattern, SAVED_COLORS, [])).toBe(pattern);
});

test('swapped symbols swap in the pattern', () => {
  const swappedColors = [
    { ...RED, symbol: BLUE.symbol },
    { ...BLUE, symbol: RED.symbol },
  ];
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, swappedColors).colors).toEqual(swappedColors);
});

test('reordering a palette changes no pattern', () => {
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, [BLUE, RED])).toBe(PATTERN);
});

test('removing one color and adding another recolors no bead', () => {
  const editedColors = addPaletteColor([BLUE], SAVED_COLORS, { ...WHITE, index: RED.index });
  expect(applyPaletteChange(PATTERN, SAVED_COLORS, editedColors).colors).toEqual([RED, BLUE, WHITE]);
});

test('an addition to a palette that was saved full reuses the free index', () => {
  const savedColors = createRainbowColors(MAX_COLOR_COUNT);
  expect(addPaletteColor(savedColors.slice(1), savedColors, RED).at(-1)).toEqual(RED);
});
