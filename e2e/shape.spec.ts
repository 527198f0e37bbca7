import { parseRows } from '@/domain/testing/pattern-rows';
import { formatShape } from '@/domain/testing/shape-rows';

import { openEditor, pollSavedPattern } from './support/editor';
import { expect, test } from './support/fixtures';
import { getClearCenter, openShapePanel, waitForStillChart } from './support/shape';
import { dragFinger, performTouch, tapControl } from './support/touch';

const ROW = 'AAAABCDAAAA';
/** The panel centers this section on the canvas, with cube beads of this many points. */
const CELL_SIZE = 26;

test('a custom mask is painted by touch, corrected and applied', async ({ page, signIn }) => {
  const session = await signIn();
  await openEditor(page, session, parseRows([ROW, ROW, ROW], { beadShape: 'cube' }));
  await openShapePanel(page);
  await tapControl(page, 'Add a section');
  await tapControl(page, 'Custom', 'radio');
  await waitForStillChart(page);
  const center = await getClearCenter(page);
  const getPoint = (row, column) => ({ x: center.x + (column - 5) * CELL_SIZE, y: center.y + (row - 1) * CELL_SIZE });

  await dragFinger(page, getPoint(0, 4), getPoint(0, 6));
  await dragFinger(page, getPoint(2, 0), getPoint(2, 4));
  await expect(page.getByText('Removes 8 beads')).toBeVisible();
  await tapControl(page, 'Undo');
  await tapControl(page, 'Put back', 'radio');
  await performTouch(page, [[getPoint(0, 5)]]);
  await expect(page.getByText('Removes 2 beads')).toBeVisible();
  await tapControl(page, 'Apply');

  await pollSavedPattern(session, formatShape).toEqual(['AAAA C AAAA', ROW, ROW]);
});
