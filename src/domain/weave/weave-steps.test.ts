import * as fc from 'fast-check';

import { formatRun, formatStepLabel, listRowLabels } from './step-labels';
import { buildWeaveSteps } from './weave-steps';
import { buildGridLayout } from '../grid/grid-layout';
import { getCellAtIndex } from '../grid/lattice';
import { clipToOutline } from '../grid/outline';
import { getCellCenter } from '../grid/positions';
import { countBeads } from '../pattern/count-beads';
import type { Pattern } from '../pattern/types';
import { createBlankPatternArbitrary, patternArbitrary } from '../testing/arbitraries';
import { createStrand } from '../testing/colors';
import { parseRows } from '../testing/pattern-rows';
import { createCustomSection } from '../testing/shape-rows';

const ARROWS = { leftToRight: '→', rightToLeft: '←', topToTip: '↓', startToEnd: '→' };

/** Like `parseRows`. A space is a cell outside the outline. */
function parseShape(rows: string[], fields: Partial<Pattern> = {}) {
  const paintedRows = rows.map((row) => row.replaceAll(' ', '.'));
  return clipToOutline(parseRows(paintedRows, { sections: [createCustomSection(0, rows)], ...fields }));
}

function formatWordChart(rows: string[], fields: Partial<Pattern> = {}) {
  return buildWeaveSteps(parseShape(rows, fields)).map((step) => {
    const runs = step.runs.map((run) => formatRun(run, (colorIndex) => '.ABCD'[colorIndex]));
    return `${formatStepLabel(step)} ${ARROWS[step.direction]} ${runs.join(', ')}`.trim();
  });
}

describe('straight rows', () => {
  test('loom always runs left to right', () => {
    expect(formatWordChart(['AAB', 'ABB'])).toEqual(['Row 1 → 2 × A, 1 × B', 'Row 2 → 1 × A, 2 × B']);
  });

  test.each(['square', 'brick', 'herringbone'] as const)('%s alternates, starting left to right', (stitch) => {
    expect(formatWordChart(['AB', 'AB', 'AB'], { stitch })).toEqual([
      'Row 1 → 1 × A, 1 × B',
      'Row 2 ← 1 × B, 1 × A',
      'Row 3 → 1 × A, 1 × B',
    ]);
  });
});

describe('empty cells', () => {
  test('those at the ends of a row are left out', () => {
    expect(formatWordChart(['..AB.'])).toEqual(['Row 1 → 1 × A, 1 × B']);
  });

  test('an interior gap is its own run', () => {
    expect(formatWordChart(['A...A'])).toEqual(['Row 1 → 1 × A, skip 3, 1 × A']);
  });

  test.each(['..', '  '])('the row "%s" is still a step', (row) => {
    expect(formatWordChart(['AA', row, 'BB'])).toEqual(['Row 1 → 2 × A', 'Row 2 →', 'Row 3 → 2 × B']);
  });
});

describe('peyote', () => {
  test('strings rows 1 and 2 together, then takes even and odd columns in turn', () => {
    expect(formatWordChart(['AABBCC', 'ABCABC'], { stitch: 'peyote' })).toEqual([
      'Rows 1 & 2 ← 2 × C, 2 × B, 2 × A',
      'Row 3 → 1 × A, 1 × C, 1 × B',
      'Row 4 ← 1 × C, 1 × A, 1 × B',
    ]);
  });

  test('a narrowed row keeps the column parity of the grid', () => {
    expect(formatWordChart(['AAAAA', ' BCD '], { stitch: 'peyote' }).slice(1)).toEqual([
      'Row 3 → 1 × C',
      'Row 4 ← 1 × D, 1 × B',
    ]);
  });

  test('each strap with a free top has its own first two rows', () => {
    expect(formatWordChart(['AB  CD', 'AAAAAA'], { stitch: 'peyote' })).toEqual([
      'Strap 1, rows 1 & 2 ← 1 × B, 1 × A',
      'Strap 2, rows 1 & 2 ← 1 × D, 1 × C',
      'Row 3 → 3 × A',
      'Row 4 ← 3 × A',
    ]);
  });

  test('has two working rows for each grid row', () => {
    const steps = buildWeaveSteps(parseRows(['AA', 'AA'], { stitch: 'peyote' }));
    expect(listRowLabels(steps)).toEqual([1, 2, 3, 4].map((number) => ({ number, centerRow: number / 2 })));
  });
});

describe('shaped brick', () => {
  test('starts at the widest row, goes up, then down', () => {
    expect(formatWordChart([' A ', 'AB ', 'ABC', 'CD ', ' D '], { stitch: 'brick' })).toEqual([
      'Row 1 → 1 × A, 1 × B, 1 × C',
      'Row 2 ← 1 × B, 1 × A',
      'Row 3 → 1 × A',
      'Row 4 ← 1 × D, 1 × C',
      'Row 5 → 1 × D',
    ]);
  });

  test('of equally wide rows, starts at the one that carries the fringe', () => {
    const chart = formatWordChart([' A ', 'BBB', 'CCC', ' D '], { stitch: 'brick', fringeStartRow: 3 });
    expect(chart).toEqual(['Row 1 → 3 × C', 'Row 2 ← 3 × B', 'Row 3 → 1 × A', 'Fringe 1 ↓ 1 × D']);
  });

  test('weaves the straps above the widest row upward, one at a time', () => {
    expect(formatWordChart(['A  C', 'B  D', 'AAAA', ' BB '], { stitch: 'brick' })).toEqual([
      'Row 1 → 4 × A',
      'Strap 1, row 2 ← 1 × B',
      'Strap 1, row 3 → 1 × A',
      'Strap 2, row 2 ← 1 × D',
      'Strap 2, row 3 → 1 × C',
      'Row 4 ← 2 × B',
    ]);
  });

  test('finishes one of two separate shapes before the other', () => {
    const steps = buildWeaveSteps(parseShape(['A   B ', 'AA  BB', 'A   B '], { stitch: 'brick' }));
    expect(steps.map((step) => step.runs[0].colorIndex)).toEqual([1, 1, 1, 2, 2, 2]);
  });
});

describe('straps and points', () => {
  test('each is woven whole before the row that joins them', () => {
    expect(formatWordChart(['AA BB', 'CC DD', 'AAAAA'])).toEqual([
      'Strap 1, row 1 → 2 × A',
      'Strap 1, row 2 → 2 × C',
      'Strap 2, row 1 → 2 × B',
      'Strap 2, row 2 → 2 × D',
      'Row 3 → 5 × A',
    ]);
  });

  test('a point that is longer than its neighbor stays whole', () => {
    expect(formatWordChart(['AAA', 'B C', 'B  '])).toEqual([
      'Row 1 → 3 × A',
      'Point 1, row 2 → 1 × B',
      'Point 1, row 3 → 1 × B',
      'Point 2, row 2 → 1 × C',
    ]);
  });

  test('straps side by side alternate alike', () => {
    const steps = buildWeaveSteps(parseShape(['A B', 'CCC'], { stitch: 'square' }));
    expect(steps.map((step) => step.direction)).toEqual(['leftToRight', 'leftToRight', 'rightToLeft']);
  });

  test('a slanting strap stays whole', () => {
    const steps = buildWeaveSteps(parseShape(['AA   BB', ' AA BB ', '  CCC  ']));
    expect(steps.map((step) => step.branch?.number)).toEqual([1, 1, 2, 2, undefined]);
  });
});

describe('netting', () => {
  test('strings the first three rows as one zigzag', () => {
    expect(formatWordChart(['A.A', 'BBB', '.C.'], { stitch: 'netting' })).toEqual([
      'Row 1 → 1 × A, 1 × B, 1 × C, 1 × B, 1 × A, 1 × B',
    ]);
  });

  test('breaks a run where the needle passes through a bead of the step before', () => {
    const rows = ['A.A.A', 'AAAAA', '.B.C.', 'AAAAA', 'A.A.A', 'DDDDD', '.D.D.'];
    expect(formatWordChart(rows, { stitch: 'netting' }).slice(1)).toEqual([
      'Row 2 ← 3 × A, pass through C, 3 × A, pass through B, 2 × A',
      'Row 3 → 3 × D, pass through A, 3 × D, pass through A, 1 × D',
    ]);
  });

  test('a loop at the tip of a point ends in a bead of the step before, in either direction', () => {
    const rows = ['A.A.A.A', 'AAAAAAA', '.B.B.B.', ' AAAA  ', '  C.D  ', '  AA   ', '   A   '];
    expect(formatWordChart(rows, { stitch: 'netting' }).slice(1)).toEqual([
      'Row 2 ← 1 × A, 1 × D, 1 × A, pass through B, 1 × A, 1 × C, 1 × A, pass through B',
      'Row 3 → 3 × A, pass through D',
    ]);
  });

  test('does not pass through an empty cell', () => {
    expect(formatWordChart(['A.A', 'AAA', '...', 'AAA', 'A.A'], { stitch: 'netting' })[1]).toBe('Row 2 ← 5 × A');
  });
});

describe('strands', () => {
  test('fringe follows the body, left to right and top to tip, in the columns that have it', () => {
    expect(formatWordChart(['AAA', 'B C', 'D  '], { fringeStartRow: 1 })).toEqual([
      'Row 1 → 3 × A',
      'Fringe 1 ↓ 1 × B, 1 × D',
      'Fringe 2 ↓ 1 × C',
    ]);
  });

  test('the pendant strand is last, in position order, with a run for each size', () => {
    const pendantBeads = createStrand([2, '11/0'], [2, '11/0'], [2, '8/0']).reverse();
    expect(formatWordChart(['A', 'A'], { fringeStartRow: 1, pendantBeads }).at(-1)).toBe(
      'Pendant strand → 2 × B (11/0), 1 × B (8/0)',
    );
  });
});

describe('for every stitch and outline', () => {
  const pendantBeadsArbitrary = fc
    .array(fc.tuple(fc.nat(3), fc.constantFrom('11/0', '8/0')))
    .map((beads) => createStrand(...beads));
  const arbitrary = fc
    .tuple(patternArbitrary, pendantBeadsArbitrary)
    .map(([pattern, pendantBeads]) => ({ ...pattern, pendantBeads }));

  function checkProperty(assertProperty: (pattern: Pattern) => void) {
    fc.assert(fc.property(arbitrary, assertProperty), { numRuns: 500 });
  }

  test('the steps hold each bead of the grid exactly once', () => {
    checkProperty((pattern) => {
      const isBead = (cellIndex: number) => pattern.cells[cellIndex] !== 0;
      const cellIndexes = buildWeaveSteps(pattern).flatMap((step) => [...step.cellIndexes].filter(isBead));
      expect(cellIndexes.sort((first, second) => first - second)).toEqual([...pattern.cells.keys()].filter(isBead));
    });
  });

  test('the runs agree with countBeads', () => {
    checkProperty((pattern) => {
      const counts = new Map<number, number>();
      for (const { colorIndex, beadCount } of buildWeaveSteps(pattern).flatMap((step) => step.runs)) {
        if (colorIndex !== 0) counts.set(colorIndex, (counts.get(colorIndex) ?? 0) + beadCount);
      }
      expect(counts).toEqual(countBeads(pattern));
    });
  });

  test('the runs spell out the cells of their step', () => {
    checkProperty((pattern) => {
      const steps = buildWeaveSteps(pattern).filter((step) => step.kind !== 'pendant');
      expect(steps.map((step) => step.runs.flatMap((run) => Array(run.beadCount).fill(run.colorIndex)))).toEqual(
        steps.map((step) => Array.from(step.cellIndexes, (cellIndex) => pattern.cells[cellIndex])),
      );
    });
  });

  test('each step moves across the chart in its stated direction', () => {
    checkProperty((pattern) => {
      const layout = buildGridLayout(pattern);
      for (const { direction, cellIndexes } of buildWeaveSteps(pattern)) {
        const distances = Array.from(cellIndexes, (cellIndex) => {
          const { row, column } = getCellAtIndex(layout, cellIndex);
          const { x, y } = getCellCenter(layout, row, column);
          return { leftToRight: x, rightToLeft: -x, topToTip: y, startToEnd: 0 }[direction];
        });
        expect(distances.every((distance, index) => index === 0 || distance > distances[index - 1])).toBe(true);
      }
    });
  });

  test('no two steps have the same label', () => {
    checkProperty((pattern) => {
      const labels = buildWeaveSteps(pattern).map(formatStepLabel);
      expect(new Set(labels).size).toBe(labels.length);
    });
  });

  test('a full grid has no straps', () => {
    fc.assert(
      fc.property(createBlankPatternArbitrary(), (pattern) => {
        expect(buildWeaveSteps(pattern).filter((step) => step.branch !== null)).toEqual([]);
      }),
    );
  });
});
