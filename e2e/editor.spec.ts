import { createPattern } from '@/domain/pattern/create-pattern';
import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';
import { formatRows, parseRows } from '@/domain/testing/pattern-rows';

import { createChartDriver, getChart, openEditor, pollSavedPattern } from './support/editor';
import { expect, test } from './support/fixtures';
import { dragFinger, performTouch, tapControl, waitForFrames } from './support/touch';
import { CANVAS_INSETS } from '../test/chart-points';

const BLANK = parseRows(['....', '....', '....']);

function pollSavedRows(session) {
  return pollSavedPattern(session, formatRows);
}

test('acceptance 3: counts match a red outline filled with blue', async ({ page, signIn }) => {
  const chart = await openEditor(page, await signIn(), createPattern({ width: 8, height: 60, pieceType: 'bracelet' }));
  await tapControl(page, 'Rectangle', 'radio');
  await chart.touchCells([1, 1], [3, 3], [7, 6]);
  await tapControl(page, 'Fill', 'radio');
  await tapControl(page, 'Blue', 'radio');
  await chart.touchCells([4, 3]);
  await tapControl(page, 'Counts');
  await expect(page.getByLabel('Red: 22 beads')).toBeVisible();
  await expect(page.getByLabel('Blue: 20 beads')).toBeVisible();
});

test('acceptance 4: three strokes, two undos and one redo leave two strokes', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, BLANK);
  await chart.touchCells([0, 0], [0, 3]);
  await chart.touchCells([1, 0], [1, 2]);
  const twoStrokes = await getChart(page).screenshot();
  await chart.touchCells([2, 0], [2, 1]);
  await tapControl(page, 'Undo');
  await tapControl(page, 'Undo');
  await tapControl(page, 'Redo');
  await pollSavedRows(session).toEqual(['AAAA', 'AAA.', '....']);
  expect((await getChart(page).screenshot()).equals(twoStrokes)).toBe(true);
});

test('acceptance 5: mirroring a 4×4 fragment reverses it left to right', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, parseRows(['ABCDE', 'AA..E', 'B...E', 'CCC.E', 'EE...']));
  await tapControl(page, 'Select', 'radio');
  await chart.touchCells([0, 0], [2, 2], [3, 3]);
  await tapControl(page, 'Mirror');
  await pollSavedRows(session).toEqual(['DCBAE', '..AAE', '...BE', '.CCCE', 'EE...']);
});

test('a new user makes a full symmetric bracelet in eight touches besides the motif', async ({ page, signIn }) => {
  const motifRows = ['.....A.....', '....A.A....', '...A...A...'];
  const session = await signIn('free');
  await page.goto('/');
  await tapControl(page, 'New');
  await tapControl(page, 'Create pattern');
  const chart = await createChartDriver(page, createPresetPattern(PRESET_DEFAULTS.bracelet));
  await tapControl(page, 'Symmetry', 'checkbox');
  await tapControl(page, 'Left and right', 'radio');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  for (const row of [0, 1, 2]) await chart.touchCells([row, 5 - row]);
  await tapControl(page, 'Select', 'radio');
  await chart.touchCells([0, 3], [2, 7]);
  await tapControl(page, 'Repeat');
  await tapControl(page, 'Apply');
  await pollSavedRows(session).toEqual(Array(32).fill(motifRows).flat());
});

test('a pinch zooms around the fingers and paints nothing', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, parseRows(['........', '........']));
  const [first, second, target] = [1, 4, 6].map((column) => chart.getCellPoint([0, column]));
  await performTouch(page, [[first], [first, second], [first, target], [first, target], [first, target]]);
  await performTouch(page, [[target]]);
  await pollSavedRows(session).toEqual(['....A...', '........']);
});

test('a drag of the symmetry handle moves the axis, not the chart', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, createPattern({ width: 11, height: 60 }));
  await tapControl(page, 'Symmetry', 'checkbox');
  await tapControl(page, 'Left and right', 'radio');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const y = (await getChart(page).boundingBox()).y + CANVAS_INSETS.top / 2;
  const [start, end] = [5, 2].map((column) => ({ x: chart.getCellPoint([0, column]).x, y }));
  await dragFinger(page, start, end);
  await chart.touchCells([0, 0]);
  await pollSavedPattern(session, (pattern) => formatRows(pattern)[0]).toBe('A...A......');
});

test('Weave never renders the pattern from before an unsaved stroke', async ({ page, signIn }) => {
  const chart = await openEditor(page, await signIn(), BLANK);
  const firstHeading = page.evaluate(
    () =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const match = document.body.textContent.match(/Nothing to weave yet|Row 1/);
          if (match) resolve(match[0]);
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );
  await chart.touchCells([0, 0]);
  await tapControl(page, 'Weave');
  expect(await firstHeading).toBe('Row 1');
});

test('a bead looks the same before and after the finger lifts', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, BLANK);
  const [start, end] = [chart.getCellPoint([1, 0]), chart.getCellPoint([2, 0])];
  const captureBead = () => page.screenshot({ clip: { ...end, width: 4, height: 4 } });
  let draftImage;
  await performTouch(page, [[start], [end]], async () => {
    await waitForFrames(page);
    draftImage = await captureBead();
  });
  await pollSavedRows(session).toEqual(['....', 'A...', 'A...']);
  expect(await captureBead()).toEqual(draftImage);
});

test('a stroke survives a reload before its autosave', async ({ page, signIn }) => {
  const session = await signIn();
  const chart = await openEditor(page, session, BLANK);
  await chart.touchCells([0, 0], [0, 3]);
  await page.reload();
  await pollSavedRows(session).toEqual(['AAAA', '....', '....']);
});

test.describe('with a mouse and a keyboard', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('shortcuts choose a tool and undo', async ({ page, signIn }) => {
    const session = await signIn();
    const { x, y } = (await openEditor(page, session, BLANK)).getCellPoint([1, 1]);
    await page.mouse.click(x, y);
    await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
    await page.keyboard.press('Control+z');
    await page.keyboard.press('f');
    await page.mouse.click(x, y);
    await pollSavedRows(session).toEqual(['AAAA', 'AAAA', 'AAAA']);
  });

  test('a drag with the space bar held pans', async ({ page, signIn }) => {
    const session = await signIn();
    const chart = await openEditor(page, session, BLANK);
    const [start, end] = [chart.getCellPoint([0, 0]), chart.getCellPoint([1, 1])];
    await page.mouse.move(start.x, start.y);
    await page.keyboard.down('Space');
    await page.mouse.down();
    await page.mouse.move(end.x, end.y, { steps: 3 });
    await page.mouse.up();
    await page.keyboard.up('Space');
    await page.mouse.click(end.x, end.y);
    await pollSavedRows(session).toEqual(['A...', '....', '....']);
  });

  test('the wheel pans', async ({ page, signIn }) => {
    const session = await signIn();
    const chart = await openEditor(page, session, BLANK);
    const [top, below] = [chart.getCellPoint([0, 0]), chart.getCellPoint([1, 0])];
    await getChart(page).dispatchEvent('wheel', { deltaY: below.y - top.y });
    await page.mouse.click(top.x, top.y);
    await pollSavedRows(session).toEqual(['....', 'A...', '....']);
  });
});
