import { screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { parseRows } from '@/domain/testing/pattern-rows';
import { TIMING } from '@/lib/motion';

import { LONG_PRESS_MS } from './canvas/touch-handler';
import { CANVAS_SIZE, layOutCanvas, performTouch, sendTouches } from '../../../test/canvas-touch';
import { advanceTime, pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

const BLANK = parseRows(['....', '....']);
const TALL_BLANK = parseRows(Array(60).fill('....'));
const FINGERS = [
  { x: 120, y: 290 },
  { x: 200, y: 290 },
  { x: 280, y: 290 },
];

async function enableFingerPanning() {
  await pressControl(/pattern menu/);
  await pressControl('Finger only moves the chart', 'switch');
  await pressControl('Close');
}

async function reopenEditor() {
  await pressControl('Back');
  await pressControl(/^Untitled, Free-form/);
  await layOutCanvas(/^Chart/);
}

test('one finger draws in the selected color', async () => {
  const editor = await openTestEditor(BLANK);
  await pressControl('Blue', 'radio');
  await editor.touchCells([0, 0], [0, 2]);
  expect(await editor.readAutosavedRows()).toEqual(['BBB.', '....']);
});

test('a pinch never paints', async () => {
  const editor = await openTestEditor(BLANK);
  const first = editor.getCellPoint([0, 0]);
  await performTouch([[first], [first, FINGERS[1]], [first, FINGERS[2]]]);
  expect(await editor.readAutosavedRows()).toEqual(['....', '....']);
});

test.each([
  ['on the row numbers', 10],
  ['beside the chart', 385],
])('a drag that starts %s pans', async (_title, x) => {
  const editor = await openTestEditor(TALL_BLANK);
  const [upper, lower] = [editor.getCellPoint([2, 0]), editor.getCellPoint([8, 0])];
  await sendTouches('Down', [{ x, y: lower.y }]);
  await sendTouches('Move', [{ x, y: upper.y }]);
  // Unlike lifting the finger, this starts no fling.
  await sendTouches('Cancelled', [{ x, y: upper.y }]);
  await performTouch([[upper]]);
  expect((await editor.readAutosavedRows()).indexOf('A...')).toBe(8);
});

test('a selection can start beside the chart', async () => {
  const editor = await openTestEditor(TALL_BLANK);
  await pressControl('Select', 'radio');
  await performTouch([[{ x: 385, y: 300 }], [editor.getCellPoint([0, 0])]]);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

describe('Fit to screen', () => {
  /** Returns the row that a tap paints where row 8 was at first. */
  async function findPaintedRow(pressCount: number) {
    const editor = await openTestEditor(TALL_BLANK);
    await pressControl('Got it');
    for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
      await pressControl('Fit to screen');
      await advanceTime(2 * TIMING.long.duration);
    }
    await performTouch([[{ x: CANVAS_SIZE.width / 2, y: editor.getCellPoint([8, 0]).y }]]);
    return (await editor.readAutosavedRows()).findIndex((row) => row.includes('A'));
  }

  test('zooms out', async () => {
    expect(await findPaintedRow(1)).toBeGreaterThan(30);
  });

  test('returns to the previous view when pressed again', async () => {
    expect(await findPaintedRow(2)).toBe(8);
  });
});

test('a touch that the system cancels paints nothing', async () => {
  const editor = await openTestEditor(BLANK);
  await sendTouches('Down', [editor.getCellPoint([0, 0])]);
  await sendTouches('Cancelled', [editor.getCellPoint([0, 0])]);
  expect(await editor.readAutosavedRows()).toEqual(['....', '....']);
});

test('a two-finger tap undoes', async () => {
  const editor = await openTestEditor(BLANK);
  await editor.touchCells([0, 0]);
  await editor.touchCells([0, 1]);
  await performTouch([FINGERS.slice(0, 1), FINGERS.slice(0, 2)]);
  expect(await editor.readAutosavedRows()).toEqual(['A...', '....']);
});

test('a three-finger tap redoes', async () => {
  const editor = await openTestEditor(BLANK);
  await editor.touchCells([0, 0]);
  await pressControl('Undo');
  await performTouch([FINGERS]);
  expect(await editor.readAutosavedRows()).toEqual(['A...', '....']);
});

test('a long press picks the color under the finger', async () => {
  const editor = await openTestEditor(parseRows(['B...', '....']));
  await sendTouches('Down', [editor.getCellPoint([0, 0])]);
  await advanceTime(LONG_PRESS_MS);
  await sendTouches('Up', [editor.getCellPoint([0, 0])]);
  await editor.touchCells([1, 0]);
  expect(await editor.readAutosavedRows()).toEqual(['B...', 'B...']);
});

test.each([
  ['a finger does not draw', PointerType.TOUCH, '....'],
  ['a stylus draws', PointerType.STYLUS, 'A...'],
])('while fingers only pan, %s', async (_title, pointerType, expectedRow) => {
  const editor = await openTestEditor(BLANK);
  await enableFingerPanning();
  await performTouch([[editor.getCellPoint([0, 0])]], pointerType);
  expect((await editor.readAutosavedRows())[0]).toBe(expectedRow);
});

test('a rectangle shows its size while it is dragged', async () => {
  const editor = await openTestEditor(BLANK);
  await pressControl('Rectangle', 'radio');
  await sendTouches('Down', [editor.getCellPoint([0, 0])]);
  await sendTouches('Move', [editor.getCellPoint([1, 2])]);
  expect(screen.getByText('3 × 2')).toBeOnTheScreen();
});

test('Fill can color every matching bead at once', async () => {
  const editor = await openTestEditor(parseRows(['.B.']));
  await pressControl('Fill', 'radio');
  await pressControl('Everywhere', 'radio');
  await editor.touchCells([0, 0]);
  expect(await editor.readAutosavedRows()).toEqual(['ABA']);
});

test('a pattern reopens with its symmetry', async () => {
  const editor = await openTestEditor(BLANK);
  await pressControl('Symmetry', 'checkbox');
  await pressControl('Left and right', 'radio');
  await reopenEditor();
  await editor.touchCells([0, 0]);
  expect(await editor.readAutosavedRows()).toEqual(['A..A', '....']);
});

test('the symmetry menu says that even-count peyote has no center axis', async () => {
  await openTestEditor(parseRows(['....'], { stitch: 'peyote' }));
  await pressControl('Symmetry', 'checkbox');
  expect(await screen.findByText('Off center until the width is odd')).toBeOnTheScreen();
});

test('the first-use hint can be dismissed', async () => {
  await openTestEditor(BLANK);
  await pressControl('Got it');
  expect(screen.queryByText(/One finger draws/)).toBeNull();
});

test.each(['Preview', 'Counts', 'Weave', 'Export', 'Share'])('history survives a visit to %s', async (screenName) => {
  const editor = await openTestEditor(BLANK);
  await editor.touchCells([0, 0]);
  await pressControl(screenName);
  await pressControl('Back');
  await pressControl('Undo');
  expect(await editor.readAutosavedRows()).toEqual(['....', '....']);
});

test('history is cleared when the editor closes', async () => {
  const editor = await openTestEditor(BLANK);
  await editor.touchCells([0, 0]);
  await reopenEditor();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});
