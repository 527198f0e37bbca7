import * as fc from 'fast-check';

import { buildColors } from '../../color/color-list';
import { clipToOutline } from '../../grid/outline';
import { countBeads } from '../../pattern/count-beads';
import { createPattern } from '../../pattern/create-pattern';
import { BEAD_SHAPES, type Pattern, STITCHES } from '../../pattern/types';
import { createDesignPattern } from '../../presets/designs';
import { parseRows } from '../../testing/pattern-rows';
import { buildWeaveSteps } from '../../weave/weave-steps';
import { MIN_BEAD_SIZE } from '../chart/chart-tiles';
import { splitIntoChunks } from '../drawing/blocks';
import { ANCHOR_FRACTIONS, flattenShapes, type Shape } from '../drawing/shapes';
import { estimateTextWidth } from '../drawing/text-layout';
import { pendantPatternArbitrary } from '../testing/pendant-arbitrary';
import { ALL_PARTS, buildTestDocument, drawAllPages, listTexts } from '../testing/test-document';

const BRANDING = { signature: 'Juniper Studio', link: 'https://example.com', logoSize: { width: 2, height: 1 } };
const SMALL_PATTERN = parseRows(['AAB', 'ABB']);

function drawShapes(pattern: Pattern, options) {
  return flattenShapes(drawAllPages(buildTestDocument(pattern, options)));
}

function createFilledPattern(fields) {
  const pattern = createPattern(fields);
  return clipToOutline({ ...pattern, cells: pattern.cells.map((_, index) => (index % pattern.colors.length) + 1) });
}

const largePatternArbitrary = fc
  .record({
    stitch: fc.constantFrom(...STITCHES),
    beadShape: fc.constantFrom(...BEAD_SHAPES),
    width: fc.integer({ min: 1, max: 130 }),
    height: fc.integer({ min: 30, max: 150 }),
    fringeStartRow: fc.option(fc.integer({ min: 1, max: 29 })),
  })
  .map(createFilledPattern);

describe('for every stitch, outline and strand', () => {
  function sumByColor(entries: [colorIndex: number, beadCount: number][]) {
    const counts = new Map<number, number>();
    for (const [colorIndex, beadCount] of entries) {
      if (colorIndex) counts.set(colorIndex, (counts.get(colorIndex) ?? 0) + beadCount);
    }
    return counts;
  }

  /** Undefined for an empty or a faded bead. */
  function findColorIndex({ colors }: Pattern, { style }) {
    return colors.find((color) => color.symbol === style.symbol && color.hex === style.fill)?.index;
  }

  /** Each entry is a swatch, a name and a count. */
  function readLegend(pattern: Pattern) {
    const shapes = drawShapes(pattern, { hasLegend: true });
    return sumByColor(
      shapes.flatMap((shape, index) =>
        shape.kind === 'beads' ? [[findColorIndex(pattern, shape), Number(shapes[index + 2].text)]] : [],
      ),
    );
  }

  test('the legend agrees with Counts', () => {
    fc.assert(
      fc.property(pendantPatternArbitrary, (pattern) => expect(readLegend(pattern)).toEqual(countBeads(pattern))),
    );
  });

  test('the legend agrees with the weave steps', () => {
    fc.assert(
      fc.property(pendantPatternArbitrary, (pattern) => {
        const runs = buildWeaveSteps(pattern).flatMap((step) => step.runs);
        expect(readLegend(pattern)).toEqual(sumByColor(runs.map((run) => [run.colorIndex, run.beadCount])));
      }),
    );
  });

  test('the chart, tiled or whole, shows each bead once in full color', () => {
    fc.assert(
      fc.property(fc.oneof(pendantPatternArbitrary, largePatternArbitrary), (pattern) => {
        const beads = drawShapes(pattern, { hasChart: true }).filter((shape) => shape.kind === 'beads');
        const counts = sumByColor(beads.map((shape) => [findColorIndex(pattern, shape), shape.centers.length / 2]));
        expect(counts).toEqual(countBeads(pattern));
      }),
    );
  });

  test('the word chart prints the count of each run in weaving order', () => {
    fc.assert(
      fc.property(fc.oneof(pendantPatternArbitrary, largePatternArbitrary), (pattern) => {
        const digits = drawShapes(pattern, { hasWordChart: true }).map((shape) => shape.digits ?? '');
        const counts = buildWeaveSteps(pattern).flatMap((step) => step.runs.map((run) => run.beadCount));
        expect(digits.join('')).toBe(counts.join(''));
      }),
    );
  });
});

describe('page margins', () => {
  const MIN_MARGIN = 28;

  function listPoints(shape: Shape): number[][] {
    switch (shape.kind) {
      case 'group':
        return shape.shapes.flatMap(listPoints).map(([x, y]) => [x + shape.x, y + shape.y]);
      case 'beads':
        return splitIntoChunks(shape.centers, 2);
      case 'text': {
        const width = estimateTextWidth(shape.text, shape.style);
        const left = shape.x - width * ANCHOR_FRACTIONS[shape.anchor];
        return [left, left + width].map((x) => [x, shape.y]);
      }
      default:
        return [];
    }
  }

  function findPointInMargin(document) {
    return drawAllPages(document)
      .flatMap(listPoints)
      .find(([x, y]) => !(Math.min(x, y, document.width - x, document.height - y) >= MIN_MARGIN));
  }

  test.each(['a4', 'letter'])('stay clear on %s for any pattern', (paper) => {
    fc.assert(
      fc.property(fc.oneof(pendantPatternArbitrary, largePatternArbitrary), (pattern) => {
        expect(findPointInMargin(buildTestDocument(pattern, { ...ALL_PARTS, paper }))).toBeUndefined();
      }),
      { numRuns: 40 },
    );
  });

  test.each(['W', '珠', '🌸'])('stay clear with the longest texts of "%s" and 255 colors', (character) => {
    const colors = buildColors(Array(255).fill([character.repeat(60), '#336699']));
    const pattern = createFilledPattern({ name: character.repeat(80), width: 500, height: 2, colors });
    const branding = { ...BRANDING, signature: character.repeat(120), link: `https://${character.repeat(192)}` };
    expect(findPointInMargin(buildTestDocument(pattern, { ...ALL_PARTS, branding }))).toBeUndefined();
  });

  test('stay clear when one netting row is longer than a page', () => {
    const pattern = createFilledPattern({ stitch: 'netting', width: 500, height: 5 });
    expect(findPointInMargin(buildTestDocument(pattern, { hasWordChart: true }))).toBeUndefined();
  });
});

describe('the chart', () => {
  const tiledPattern = createFilledPattern({ width: 80, height: 80 });

  test('numbers the working rows of peyote on the side where each starts', () => {
    const shapes = drawShapes(parseRows(['AA', 'AA', 'AA'], { stitch: 'peyote' }), { hasChart: true });
    const listNumbers = (anchor) => listTexts(shapes.filter((shape) => shape.anchor === anchor)).filter(Number);
    expect({ left: listNumbers('end'), right: listNumbers('start') }).toEqual({
      left: ['1', '3', '5'],
      right: ['2', '4', '6'],
    });
  });

  test('shares the first page if it is small', () => {
    expect(buildTestDocument(SMALL_PATTERN, { hasTitle: true, hasLegend: true, hasChart: true }).pageCount).toBe(1);
  });

  test('sets the strips of a bracelet side by side', () => {
    const document = buildTestDocument(createFilledPattern({ width: 11, height: 96 }), { hasChart: true });
    expect(listTexts(document.drawPage(1))).toEqual(expect.arrayContaining(['2a', '2b', 'Page 2 of 2']));
  });

  test('keeps its symbols legible at 500 × 500', () => {
    const shapes = drawShapes(createFilledPattern({ width: 500, height: 500 }), { hasChart: true });
    const lengths = shapes.filter((shape) => shape.style?.symbol).map((shape) => shape.style.length);
    expect(Math.min(...lengths)).toBeGreaterThan(MIN_BEAD_SIZE - 0.01);
  });

  test('has a page map that counts the cover', () => {
    const document = buildTestDocument(tiledPattern, { hasCover: true, hasChart: true });
    expect(listTexts(document.drawPage(1)).filter(Number)).toEqual(['3', '4', '5', '6']);
  });

  test('repeats two rows and two columns on a later tile', () => {
    const shapes = flattenShapes(buildTestDocument(tiledPattern, { hasChart: true }).drawPage(4));
    expect(shapes.flatMap((shape) => shape.centers ?? [])).toHaveLength(2 * 42 * 42);
  });
});

test('the legend prints shop codes and grams', () => {
  const colors = [{ ...SMALL_PATTERN.colors[0], productCode: 'DB-0723' }];
  const texts = listTexts(drawShapes(createFilledPattern({ width: 20, height: 60, colors }), { hasLegend: true }));
  expect(texts).toEqual(expect.arrayContaining(['Red', 'DB-0723', '1,200', '6.0 g']));
});

test.each(['hasChart', 'hasWordChart'])('with %s, a brick diamond says where its lower half joins', (part) => {
  const text = listTexts(drawShapes(createDesignPattern('jade-diamond'), { [part]: true })).join(' ');
  expect(text).toContain('Start at row 1, the widest, and work up. For row 12, go back to row 1');
});

describe('plans', () => {
  test('a paid plan prints the signature and the link on every page', () => {
    const document = buildTestDocument(SMALL_PATTERN, { ...ALL_PARTS, branding: BRANDING });
    const texts = listTexts(drawAllPages(document)).filter((text) =>
      [BRANDING.signature, BRANDING.link].includes(text),
    );
    expect(texts).toHaveLength(2 * document.pageCount);
  });

  test('Free prints the basic document whatever is stored', () => {
    const basicOptions = { plan: 'free', hasTitle: true, hasLegend: true, hasChart: true };
    const shapes = drawShapes(SMALL_PATTERN, { ...ALL_PARTS, plan: 'free', branding: BRANDING });
    expect(shapes).toEqual(drawShapes(SMALL_PATTERN, basicOptions));
  });
});
