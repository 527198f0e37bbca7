import * as fc from 'fast-check';
import * as v from 'valibot';

import { parsePatternFile } from './parse-pattern-file';
import { PatternFileError } from './pattern-file-error';
import { serializePatternFile } from './serialize-pattern-file';
import { pendantPatternArbitrary } from '../export/testing/pendant-arbitrary';
import { buildGridLayout } from '../grid/grid-layout';
import { resolveGridSettings } from '../pattern/grid-settings';
import { patternFieldsSchema } from '../pattern/schema';
import { type Pattern, PIECE_TYPES, STITCHES } from '../pattern/types';
import { createDesignPattern, DESIGNS } from '../presets/designs';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';
import { formatRows, parseRows } from '../testing/pattern-rows';

const RED = { index: 1, hex: '#B5121B', name: 'Red', symbol: 'A' };
const BLUE = { index: 2, hex: '#2457A6', name: 'Blue', symbol: 'B' };
const SECTION = { startRow: 0, endRow: 0, shape: 'rect', width: 2 };
const PENDANT_BEAD = { position: 0, colorIndex: 1, size: '8/0' };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 7);

function createFile({ colors = [RED], ...patternFields }: Record<string, unknown> = {}, fileFields = {}) {
  const pattern = {
    name: 'Sample',
    pieceType: 'freeform',
    stitch: 'loom',
    gridType: 'square',
    rowOffset: 'straight',
    width: 2,
    height: 2,
    beadShape: 'cylinder',
    defaultBeadSize: '11/0',
    cells: [1, 0, 0, 1],
    ...patternFields,
  };
  return JSON.stringify({ schemaVersion: 1, pattern, palette: { name: 'Basics', colors }, ...fileFields }, null, 2);
}

describe('a valid file', () => {
  test('needs only the required fields', () => {
    expect(formatRows(parsePatternFile(createFile()).pattern)).toEqual(['A.', '.A']);
  });

  test.each([
    ['a byte-order mark', `\uFEFF${createFile()}`],
    ['CRLF', createFile().replaceAll('\n', '\r\n')],
    ['lowercase hex', createFile({ colors: [{ ...RED, hex: '#b5121b' }] })],
    ['unknown keys', createFile({ ownerId: 'someone' }, { exportedAt: 1 })],
    ['null in optional fields', createFile({ sections: null, pendantBeads: null }, { referencePhoto: null })],
    ['a palette without a name', createFile({}, { palette: { name: null, colors: [RED] } })],
    ['spaces around the name', createFile({ name: ' Sample\n' })],
    ['the media key of another account', createFile({ referenceImageKey: '00000000-0000-4000-8000-000000000009' })],
  ])('gives the same pattern with %s', (_, text) => {
    expect(parsePatternFile(text)).toEqual(parsePatternFile(createFile()));
  });

  test('gets a free symbol for one that cannot be drawn', () => {
    const { pattern } = parsePatternFile(
      createFile({
        colors: [
          { ...RED, symbol: 'Ж' },
          { ...BLUE, symbol: 'A' },
        ],
      }),
    );
    expect(pattern.colors.map((color) => color.symbol)).toEqual(['B', 'A']);
  });

  test('gets a new id for a section whose id is null', () => {
    const { pattern } = parsePatternFile(createFile({ sections: [{ ...SECTION, id: null }] }));
    expect(pattern.sections[0].id).toEqual(expect.any(String));
  });

  test('gets its pendant beads in position order, numbered from 0', () => {
    const pendantBeads = [
      { ...PENDANT_BEAD, id: 'last', position: 9e9 },
      { ...PENDANT_BEAD, id: 'first', position: 3 },
    ];
    expect(parsePatternFile(createFile({ pendantBeads })).pattern.pendantBeads).toMatchObject([
      { id: 'first', position: 0 },
      { id: 'last', position: 1 },
    ]);
  });
});

describe('an invalid file', () => {
  test.each([
    ['pattern.name: This field is missing', { name: undefined }],
    ['pattern.name: This can’t be empty', { name: '  ' }],
    ['pattern.name: Use at most 80', { name: 'x'.repeat(81) }],
    ['pattern.name: It holds a broken character', { name: '\uD83D' }],
    ['pattern.stitch: Expected one of loom, square', { stitch: 'lace' }],
    ['pattern.gridType: Expected square for loom', { gridType: 'hex' }],
    ['pattern.rowOffset: Expected offset for peyote', { stitch: 'peyote' }],
    ['pattern.width: Expected a number', { width: '2' }],
    ['pattern.width: Expected a whole number', { width: 2.5 }],
    ['pattern.width: Expected at most 500', { width: 501 }],
    ['pattern.width: Expected an even number', { stitch: 'herringbone', width: 1, height: 4 }],
    ['pattern.height: Expected at least 1', { height: 0 }],
    ['pattern.defaultBeadSize: Expected one of 15/0', { defaultBeadSize: '3mm' }],
    ['pattern.cells: Expected a list', { cells: 'AQAAAA==' }],
    ['pattern.cells: Expected 4 values', { cells: [1] }],
    ['pattern.cells[2] (row 2, bead 1): Expected 0 or the index', { cells: [1, 0, 2, 1] }],
    ['pattern.cells[0] (row 1, bead 1): Expected 0 or the index', { cells: [65537, 0, 0, 1] }],
    ['pattern.cells[3] (row 2, bead 2): This bead lies outside', { sections: [{ ...SECTION, endRow: 1, width: 1 }] }],
    ['pattern.sections[1]: Its rows overlap pattern.sections[0]', { sections: [SECTION, { ...SECTION, endRow: 1 }] }],
    ['pattern.sections[0].endRow: Expected at most 1', { sections: [{ ...SECTION, endRow: 2 }] }],
    ['pattern.sections[0].endRow: It comes before', { sections: [{ ...SECTION, startRow: 1 }] }],
    ['pattern.sections[0].width: Expected at most 2', { sections: [{ ...SECTION, width: 3 }] }],
    ['pattern.sections[0].mask: Expected 2 values', { sections: [{ ...SECTION, shape: 'custom', mask: [true] }] }],
    ['pattern.sections[0].id: Expected 1 to 64', { sections: [{ ...SECTION, id: '' }] }],
    ['pattern.sections: Expected at most 500', { sections: Array(501).fill(0) }],
    ['pattern.fringeStartRow: Expected at most 1', { fringeStartRow: 2 }],
    ['pattern.pendantBeads[0].size: Expected one of', { pendantBeads: [{ ...PENDANT_BEAD, size: '1/0' }] }],
    ['pattern.pendantBeads[0].colorIndex: Expected 0 or', { pendantBeads: [{ ...PENDANT_BEAD, colorIndex: 2 }] }],
    ['pattern.pendantBeads[1].position: pattern.pendantBeads[0]', { pendantBeads: [PENDANT_BEAD, PENDANT_BEAD] }],
    ['pattern.pendantAnchors.end: It lies outside', { pendantAnchors: { end: { row: 0, column: 2 } } }],
    ['pattern.referenceOpacity: Expected at most 1', { referenceOpacity: 50 }],
    ['pattern.referenceTransform.x: Expected at most', { referenceTransform: { x: 1e300, y: 0, scale: 1 } }],
    ['palette.colors[0].hex: Expected a color', { colors: [{ ...RED, hex: 'red' }] }],
    ['palette.colors[0].symbol: Use at most 1', { colors: [{ ...RED, symbol: 'AB' }] }],
    ['palette.colors[1].index: palette.colors[0] already', { colors: [RED, { ...BLUE, index: 1 }] }],
    ['palette.colors[1].symbol: palette.colors[0] already', { colors: [RED, { ...BLUE, symbol: 'A' }] }],
  ])('reports "%s"', (message, fields) => {
    expect(() => parsePatternFile(createFile(fields))).toThrow(message);
  });

  test.each([
    ['a newer version', createFile({ stitch: 'lace' }, { schemaVersion: 2 }), /^schemaVersion: .*Update the app/],
    ['JSON that is no object', '[]', 'schemaVersion: This field is missing'],
    ['a missing palette', createFile({}, { palette: undefined }), 'palette: This field is missing'],
    ['a photo that is not base64', createFile({}, { referencePhoto: '/9j/ ???' }), 'referencePhoto: Expected a JPEG'],
    ['a photo that is not JPEG', createFile({}, { referencePhoto: 'R0lGODlh' }), 'referencePhoto: Expected a JPEG'],
    ['an empty file', '\n', 'empty'],
    ['truncated text', createFile().slice(0, -9), 'cut short'],
    ['text around the JSON, on one line', `json\n${createFile()}`, /^This isn’t a JSON file.*$/],
    ['bytes that are not UTF-8', createFile({ name: 'Caf\uFFFD' }), 'UTF-8'],
    ['more than 10 MB', createFile().padEnd(10 * 1024 * 1024 + 1), 'too large'],
  ])('names the cause of %s', (_, text, message) => {
    expect(() => parsePatternFile(text)).toThrow(message);
  });
});

describe('export then import', () => {
  function expectRoundTrip(pattern: Pattern) {
    expect(parsePatternFile(serializePatternFile(pattern)).pattern).toEqual(pattern);
  }

  test('returns the same pattern for every stitch, outline and strand', () => {
    fc.assert(fc.property(pendantPatternArbitrary, expectRoundTrip));
  });

  test('returns the same pattern for every preset in any stitch and size', () => {
    const sizeArbitrary = fc.integer({ min: 1, max: 24 });
    const arbitraries = [fc.constantFrom(...PIECE_TYPES), fc.constantFrom(...STITCHES), sizeArbitrary, sizeArbitrary];
    fc.assert(
      fc.property(...arbitraries, (pieceType, stitch, width, height) => {
        const gridSettings = resolveGridSettings({}, { stitch });
        expectRoundTrip(createPresetPattern({ ...PRESET_DEFAULTS[pieceType], ...gridSettings, width, height }));
      }),
    );
  });

  test.each(DESIGNS.map((design) => design.id))('returns the design %s', (designId) => {
    expectRoundTrip(createDesignPattern(designId));
  });

  test('keeps a replacement character in a name', () => {
    expectRoundTrip(parseRows(['A'], { name: 'Caf\uFFFD' }));
  });

  test('keeps the reference photo', () => {
    const text = serializePatternFile(parseRows(['A']), { referencePhoto: JPEG_BYTES });
    expect(parsePatternFile(text).referencePhoto).toEqual(JPEG_BYTES);
  });
});

describe('the importer gives a valid pattern or a PatternFileError', () => {
  function expectNoCrash(text: string) {
    try {
      buildGridLayout(v.parse(patternFieldsSchema, parsePatternFile(text).pattern));
    } catch (error) {
      expect(error).toBeInstanceOf(PatternFileError);
    }
  }

  test('for arbitrary JSON', () => {
    fc.assert(fc.property(fc.json(), expectNoCrash));
  });

  test('for a backup with any one value replaced', () => {
    const valueArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -1, max: 20 }));
    fc.assert(
      fc.property(pendantPatternArbitrary, fc.nat(), valueArbitrary, (pattern, keyIndex, value) => {
        const text = serializePatternFile(pattern, { referencePhoto: JPEG_BYTES });
        const keys = [...new Set(text.match(/\w+(?=":)/g))];
        const replacedKey = keys[keyIndex % keys.length];
        expectNoCrash(
          JSON.stringify(JSON.parse(text), (key, original) =>
            key === replacedKey && original !== value ? value : original,
          ),
        );
      }),
    );
  });
});
