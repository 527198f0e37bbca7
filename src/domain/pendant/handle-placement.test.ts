import * as fc from 'fast-check';

import { listEdgeBeads } from './anchors';
import { placeHandles } from './handle-placement';
import { buildStrandGeometry } from './strand-geometry';
import { buildGridLayout } from '../grid/grid-layout';
import { measureDistance } from '../grid/points';
import type { GridPoint } from '../grid/positions';
import { createPresetPattern, PRESET_DEFAULTS } from '../presets/presets';

const PENDANT = createPresetPattern(PRESET_DEFAULTS.pendant);
const LAYOUT = buildGridLayout(PENDANT);
const EDGE_BEADS = listEdgeBeads(LAYOUT);

/** Calls `checkHandles` for any two anchors and any zoom, which gives the handle's `radius` in millimeters. */
function checkEveryPlacement(
  checkHandles: (handles: { centers: GridPoint[]; radius: number; beads: GridPoint[] }) => void,
) {
  const anchorArbitrary = fc.option(fc.constantFrom(...EDGE_BEADS.map((bead) => bead.cell)));
  fc.assert(
    fc.property(anchorArbitrary, anchorArbitrary, fc.constantFrom(0.5, 2, 6), (start, end, radius) => {
      const geometry = buildStrandGeometry({ ...PENDANT, pendantAnchors: { start, end } }, LAYOUT);
      const centers = Object.values(placeHandles(LAYOUT, geometry)).map(({ corner, direction }) => ({
        x: corner.x + radius * direction.x,
        y: corner.y + radius * direction.y,
      }));
      checkHandles({ centers, radius, beads: [...EDGE_BEADS, ...geometry.beads] });
    }),
  );
}

test('no handle covers a bead', () => {
  checkEveryPlacement(({ centers, radius, beads }) => {
    const distances = centers.flatMap((center) => beads.map((bead) => measureDistance(bead, center)));
    expect(Math.min(...distances)).toBeGreaterThan(radius + LAYOUT.beadLength / 2);
  });
});

test('neither handle covers the center of the other', () => {
  checkEveryPlacement(({ centers, radius }) => {
    expect(measureDistance(centers[0], centers[1])).toBeGreaterThan(radius);
  });
});
