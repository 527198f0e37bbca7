import { layoutStrand } from './strand';
import { buildGridLayout } from '../grid/grid-layout';
import { measureDistance } from '../grid/points';
import { getCellCenter, getOutlineBounds } from '../grid/positions';
import type { Pattern } from '../pattern/types';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';

const pendant = createPresetPattern(PRESET_DEFAULTS.pendant);
const grid = buildGridLayout(pendant);
const BOTTOM_CELL = { row: 22, column: 6 };

function layoutChangedStrand(change: Partial<Pattern>) {
  return layoutStrand({ ...pendant, ...change }, grid);
}

test('a loop starts and ends at its anchors', () => {
  const beads = layoutStrand(pendant, grid);
  expect(measureDistance(beads[0], getCellCenter(grid, 0, 5))).toBeLessThan(grid.beadDiameter);
  expect(measureDistance(beads.at(-1), getCellCenter(grid, 0, 7))).toBeLessThan(grid.beadDiameter);
});

test('a loop on the top row stays above the body', () => {
  expect(Math.max(...layoutStrand(pendant, grid).map((bead) => bead.y))).toBeLessThan(0);
});

test('swapping the anchors reverses a loop without twisting it', () => {
  const { start, end } = pendant.pendantAnchors;
  const reversedBeads = layoutChangedStrand({ pendantAnchors: { start: end, end: start } }).reverse();
  expect(reversedBeads.map((bead) => bead.x)).toEqual(
    layoutStrand(pendant, grid).map((bead) => expect.closeTo(bead.x)),
  );
});

test('one anchor makes a dangle that hangs straight down', () => {
  const anchor = getCellCenter(grid, BOTTOM_CELL.row, BOTTOM_CELL.column);
  const tip = layoutChangedStrand({ pendantAnchors: { start: BOTTOM_CELL, end: null } }).at(-1);
  expect(tip.x).toBeCloseTo(anchor.x);
  expect(tip.y - anchor.y).toBeGreaterThan(11 * grid.beadLength);
});

test('a dangle that is attached by its end has its first bead at the tip', () => {
  const beads = layoutChangedStrand({ pendantAnchors: { start: null, end: BOTTOM_CELL } });
  expect(beads[0].y).toBeGreaterThan(beads.at(-1).y);
});

test('a strand without anchors lies below the body', () => {
  const beads = layoutChangedStrand({ pendantAnchors: { start: null, end: null } });
  expect(Math.min(...beads.map((bead) => bead.y))).toBeGreaterThan(getOutlineBounds(grid).height);
});

test('beads of different sizes are spaced by their own lengths', () => {
  const [small, large] = layoutChangedStrand({
    pendantAnchors: { start: BOTTOM_CELL, end: null },
    pendantBeads: [
      { ...pendant.pendantBeads[0], size: '15/0' },
      { ...pendant.pendantBeads[1], size: '8/0' },
    ],
  });
  expect(measureDistance(small, large)).toBeCloseTo(((1.15 + 2.75) / 2) * 1.1);
});

test('a pendant without strand beads has no strand', () => {
  expect(layoutChangedStrand({ pendantBeads: [] })).toEqual([]);
});
