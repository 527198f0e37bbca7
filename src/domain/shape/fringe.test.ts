import { readFringe, setFringe } from './fringe';
import { createPattern } from '../pattern/create-pattern';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection, formatShape } from '../testing/shape-rows';

const BODY = parseRows(['AAAAA']);
const FRINGE = { length: 3, ends: 'straight', depth: 2, isSpaced: false };

test.each([
  ['straight', ['AAAAA', '.....', '.....', '.....']],
  ['v', ['AAAAA', '.....', ' ... ', '  .  ']],
  ['invertedV', ['AAAAA', '.....', '.. ..', '.   .']],
])('a fringe with %s ends hangs below the body', (ends, expectedRows) => {
  expect(formatShape(setFringe(BODY, { ...FRINGE, ends }))).toEqual(expectedRows);
});

test.each(['straight', 'v', 'invertedV'])('the settings of a fringe with %s ends are read back', (ends) => {
  expect(readFringe(setFringe(BODY, { ...FRINGE, ends }))).toEqual({ ...FRINGE, ends });
});

test('a V on an even width has two longest strands', () => {
  expect(formatShape(setFringe(parseRows(['AAAA']), { ...FRINGE, ends: 'v' })).at(-1)).toBe(' .. ');
});

test('strands hang only from the beads of the last row', () => {
  const pattern = parseRows(['A..AA'], { sections: [createCustomSection(0, ['.  ..'])] });
  expect(formatShape(setFringe(pattern, { ...FRINGE, length: 1 }))).toEqual(['A  AA', '.  ..']);
});

test('no strand hangs from an opening in netting', () => {
  const pattern = createPattern({ stitch: 'netting', width: 5, height: 1 });
  expect(formatShape(setFringe(pattern, { ...FRINGE, length: 1 }))).toEqual(['. . .', '. . .']);
});

test('spaced strands hang from every other bead', () => {
  expect(formatShape(setFringe(BODY, { ...FRINGE, length: 1, isSpaced: true }))).toEqual(['AAAAA', '. . .']);
});

test('a new length keeps ends that were painted on the canvas', () => {
  const pattern = parseRows(['AAA', 'BBB', 'B..'], { fringeStartRow: 1, sections: [createCustomSection(2, ['.  '])] });
  expect(formatShape(setFringe(pattern, { ...readFringe(pattern), length: 3 }))).toEqual(['AAA', 'BBB', 'B..', '.  ']);
});

test('removing the fringe leaves the woven rows', () => {
  expect(setFringe(setFringe(BODY, { ...FRINGE, ends: 'v' }), null)).toEqual(BODY);
});

test.each([
  ['earrings', { ends: 'v', isSpaced: false }],
  ['necklace', { ends: 'v', isSpaced: true }],
  ['bag', { ends: 'straight', isSpaced: true }],
])('the fringe of the %s preset is recognized', (pieceType, expectedFringe) => {
  expect(readFringe(createPresetPattern(PRESET_DEFAULTS[pieceType]))).toMatchObject(expectedFringe);
});
