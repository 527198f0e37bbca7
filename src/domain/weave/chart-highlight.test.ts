import * as fc from 'fast-check';

import {
  applyStepOpacities,
  BEAD_OPACITIES,
  buildRowOpacities,
  findRunIndex,
  getChartHighlight,
} from './chart-highlight';
import { buildWeaveSteps } from './weave-steps';
import { buildGridLayout } from '../grid/grid-layout';
import { getCellIndex } from '../grid/lattice';
import { findCellAt } from '../grid/positions';
import { patternArbitrary } from '../testing/arbitraries';
import { parseRows } from '../testing/pattern-rows';

test('done rows, picked-up beads, remaining beads and later rows each have their opacity', () => {
  const steps = buildWeaveSteps(parseRows(['AA', 'AB', 'AA'], { stitch: 'square' }));
  const { done, pickedUp, current, ahead } = BEAD_OPACITIES;
  const opacities = applyStepOpacities(buildRowOpacities(6, steps, [0]), steps[1], 1);
  expect([...opacities]).toEqual([done, done, current, pickedUp, ahead, ahead]);
});

test.each([
  ['loom', 1],
  ['peyote', 3],
] as const)('a run in %s is outlined by %i rectangles', (stitch, expectedCount) => {
  const pattern = parseRows(['AAAAAA', 'AAAAAA'], { stitch });
  const highlight = getChartHighlight(buildGridLayout(pattern), buildWeaveSteps(pattern)[1], 0);
  expect(highlight.runRects).toHaveLength(expectedCount);
});

test('a cell of another step belongs to no run', () => {
  expect(findRunIndex(buildWeaveSteps(parseRows(['A', 'A']))[0], 1)).toBe(-1);
});

test('on every grid, the focus point lies on a cell of the current run', () => {
  fc.assert(
    fc.property(patternArbitrary, (pattern) => {
      const layout = buildGridLayout(pattern);
      for (const step of buildWeaveSteps(pattern)) {
        const focusedRunIndexes = step.runs.map((_, runIndex) => {
          const { focusPoint } = getChartHighlight(layout, step, runIndex);
          return findRunIndex(step, getCellIndex(layout, findCellAt(layout, focusPoint)));
        });
        expect(focusedRunIndexes).toEqual([...step.runs.keys()]);
      }
    }),
  );
});
