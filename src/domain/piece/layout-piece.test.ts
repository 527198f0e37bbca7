import * as fc from 'fast-check';

import { layoutPiece } from './layout-piece';
import { listVisibleTiles, visitTileBeads } from './tiles';
import type { PieceFraming, PieceLayout } from './types';
import { buildOutline } from '../grid/outline';
import { containsPoint } from '../grid/points';
import { type Pattern, PIECE_TYPES } from '../pattern/types';
import { createDesignPattern } from '../presets/designs';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';
import { createSettingsArbitrary } from '../testing/preset-arbitraries';

function createLayout(pattern: Pattern, framing: PieceFraming = 'whole') {
  return layoutPiece(pattern, { framing, aspectRatio: 1 });
}

function listBeads(layout: PieceLayout, area = layout.bounds) {
  const beads = [];
  for (const tile of listVisibleTiles(layout, area)) {
    visitTileBeads(layout, tile, ({ x, y }, colorIndex) => beads.push({ x, y, colorIndex }));
  }
  return beads;
}

describe.each(PIECE_TYPES)('any %s, with the preset’s outline or another', (pieceType) => {
  const pieceArbitrary = fc.oneof(
    createSettingsArbitrary(pieceType).map(createPresetPattern),
    patternArbitrary.map((pattern) => ({ ...pattern, pieceType })),
  );

  test('shows each cell once in each copy', () => {
    fc.assert(
      fc.property(pieceArbitrary, (pattern) => {
        const cellCount = buildOutline(pattern).filter(Boolean).length;
        expect(listBeads(createLayout(pattern)).length).toBe(pieceType === 'earrings' ? 2 * cellCount : cellCount);
      }),
    );
  });

  test('has every bead inside its bounds', () => {
    fc.assert(
      fc.property(pieceArbitrary, (pattern) => {
        const layout = createLayout(pattern);
        expect(
          [...listBeads(layout), ...layout.strandBeads].find((bead) => !containsPoint(layout.bounds, bead)),
        ).toBeUndefined();
      }),
    );
  });

  test('has bounds of a finite, positive size', () => {
    fc.assert(
      fc.property(pieceArbitrary, fc.constantFrom('whole', 'compact'), (pattern, framing) => {
        const { width, height } = createLayout(pattern, framing).bounds;
        expect([width, height].filter((side) => side > 0 && side < Infinity)).toHaveLength(2);
      }),
    );
  });

  test('loses no bead in a zoomed view', () => {
    fc.assert(
      fc.property(pieceArbitrary, fc.nat(), (pattern, beadNumber) => {
        const layout = createLayout(pattern);
        const beads = listBeads(layout);
        fc.pre(beads.length > 0);
        const bead = beads[beadNumber % beads.length];
        expect(listBeads(layout, { x: bead.x, y: bead.y, width: 1, height: 1 })).toContainEqual(bead);
      }),
    );
  });
});

test('a zoomed view of a large piece places few beads', () => {
  const layout = createLayout(createPresetPattern({ ...PRESET_DEFAULTS.freeform, width: 500, height: 500 }));
  expect(listBeads(layout, { x: 300, y: 300, width: 20, height: 20 }).length).toBeLessThan(2000);
});

test('the second earring mirrors the first', () => {
  const beads = listBeads(createLayout(parseRows(['ABC'], { pieceType: 'earrings' })));
  expect(beads.sort((first, second) => first.x - second.x).map((bead) => bead.colorIndex)).toEqual([1, 2, 3, 3, 2, 1]);
});

test('a collar reads from left to right, as its chart does', () => {
  const beads = listBeads(createLayout(parseRows(['ABC'], { pieceType: 'collar' })));
  expect(beads.sort((first, second) => first.x - second.x).map((bead) => bead.colorIndex)).toEqual([1, 2, 3]);
});

test('short necklace straps end in a chain', () => {
  const layout = createLayout(createPresetPattern({ ...PRESET_DEFAULTS.necklace, height: 100 }));
  expect(layout.findings.length).toBeGreaterThan(10);
});

test('long necklace straps meet without a chain', () => {
  expect(createLayout(createPresetPattern({ ...PRESET_DEFAULTS.necklace, height: 150 })).findings).toEqual([]);
});

test.each(['desert-cuff', 'river-gerdan'])('compact framing enlarges the beads of %s', (designId) => {
  const pattern = createDesignPattern(designId);
  expect(createLayout(pattern, 'compact').bounds.height).toBeLessThan(0.65 * createLayout(pattern).bounds.height);
});

test('a shortened bracelet shows a drawing that starts near its far end', () => {
  const pattern = createPresetPattern(PRESET_DEFAULTS.bracelet);
  pattern.cells[90 * pattern.width] = 1;
  expect(listBeads(createLayout(pattern, 'compact')).filter((bead) => bead.colorIndex === 1)).toHaveLength(1);
});
