import { buildGridLayout } from '@/domain/grid/grid-layout';
import { getCellCenter, getOutlineBounds } from '@/domain/grid/positions';
import { compareBeads } from '@/domain/pattern/compare-patterns';
import { createPattern } from '@/domain/pattern/create-pattern';
import { parseRows } from '@/domain/testing/pattern-rows';
import { convertToScreenPoint } from '@/rendering/viewport/viewport';

import { buildDifferenceMarks } from './difference-marks';
import { getDifferenceViewport } from './difference-viewport';

test('the narrower pattern marks only the differences on its own grid', () => {
  const narrowPattern = parseRows(['AA', 'AB']);
  const layout = buildGridLayout(narrowPattern);
  const marks = buildDifferenceMarks(layout, compareBeads(narrowPattern, parseRows(['AAC', 'AAC'])));
  expect(marks.ringCenters).toEqual([getCellCenter(layout, 1, 1)]);
});

test('a large chart opens zoomed in on its one differing bead', () => {
  const pattern = createPattern({ width: 500, height: 500 });
  const layout = buildGridLayout(pattern);
  const comparison = compareBeads(pattern, { ...pattern, cells: pattern.cells.with(400 * 500 + 70, 1) });
  const clearArea = { left: 0, top: 0, width: 160, height: 400 };
  const frame = { content: getOutlineBounds(layout), clearArea, maxScale: 50 };
  const viewport = getDifferenceViewport(layout, frame, buildDifferenceMarks(layout, comparison).bounds);
  expect(convertToScreenPoint(viewport, getCellCenter(layout, 400, 70))).toEqual({
    screenX: expect.closeTo(80),
    screenY: expect.closeTo(200),
  });
  expect(viewport.scale * layout.columnPitch).toBeCloseTo(10);
});
