import { screen } from '@testing-library/react-native';

import { parseRows } from '@/domain/testing/pattern-rows';
import { TIMING } from '@/lib/motion';

import { performTouch, sendTouches } from '../../../test/canvas-touch';
import { advanceTime, pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

async function openEditorWithSelection(pattern, corner, oppositeCorner) {
  const editor = await openTestEditor(pattern);
  await pressControl('Select', 'radio');
  await editor.touchCells(corner, oppositeCorner);
  return editor;
}

test('cut beads can be pasted elsewhere', async () => {
  const editor = await openEditorWithSelection(parseRows(['AB..', '....']), [0, 0], [0, 1]);
  await pressControl('Cut');
  await pressControl('Paste');
  await editor.touchCells([0, 0], [1, 2]);
  await pressControl('Place');
  expect(await editor.readAutosavedRows()).toEqual(['....', '..AB']);
});

test('a move past the edge says how many beads it leaves out', async () => {
  const editor = await openEditorWithSelection(parseRows(['AB..', '....']), [0, 0], [0, 1]);
  await editor.touchCells([0, 0], [0, 3]);
  expect(screen.getByText('1 bead won’t fit and will be left out')).toBeOnTheScreen();
});

test('a mirror that would lose beads offers plain reversal', async () => {
  const editor = await openEditorWithSelection(parseRows(['AB', 'CD'], { stitch: 'brick' }), [0, 0], [1, 1]);
  await pressControl('Mirror');
  await screen.findByText('1 bead won’t fit');
  await pressControl('Reverse in place');
  expect(await editor.readAutosavedRows()).toEqual(['BA', 'DC']);
});

test('mirroring a paste at the edge leaves the beads under it in place', async () => {
  const editor = await openEditorWithSelection(parseRows(['A.B...', '....CC']), [0, 0], [0, 2]);
  await pressControl('Copy');
  await pressControl('Paste');
  await editor.touchCells([0, 1], [1, 5]);
  await pressControl('Mirror');
  expect(await editor.readAutosavedRows()).toEqual(['A.B...', '....BC']);
});

test('a cancelled repeat changes nothing', async () => {
  const editor = await openEditorWithSelection(parseRows(['AB..', '....']), [0, 0], [0, 1]);
  await pressControl('Repeat');
  await pressControl('Cancel');
  expect(await editor.readAutosavedRows()).toEqual(['AB..', '....']);
});

test('a repeat after Select all repeats the drawn beads', async () => {
  const editor = await openTestEditor(parseRows(['AB', '..', '..']));
  await pressControl('Select', 'radio');
  await pressControl('Select all');
  await pressControl('Repeat');
  await pressControl('Apply');
  expect(await editor.readAutosavedRows()).toEqual(['AB', 'AB', 'AB']);
});

test('a repeat of empty cells says that it adds no beads', async () => {
  await openEditorWithSelection(parseRows(['....', '....']), [0, 0], [0, 1]);
  await pressControl('Repeat');
  expect(screen.getByText('Adds no beads')).toBeOnTheScreen();
});

async function openRepeatOfThreePeyoteColumns() {
  const pattern = parseRows(['ABC...', 'ABC...'], { stitch: 'peyote' });
  const editor = await openEditorWithSelection(pattern, [0, 0], [1, 2]);
  await pressControl('Repeat');
  return editor;
}

test('a repeat of three peyote columns says that it widens the gap', async () => {
  await openRepeatOfThreePeyoteColumns();
  expect(screen.getByText('Gap widened to line up')).toBeOnTheScreen();
});

test('staggered copies of three peyote columns touch', async () => {
  const editor = await openRepeatOfThreePeyoteColumns();
  await pressControl(/^Stagger copies/, 'switch');
  await pressControl('Apply');
  expect(await editor.readAutosavedRows()).toEqual(['ABCABC', 'ABCABC']);
});

test('closing Repeat restores the zoom', async () => {
  const editor = await openEditorWithSelection(parseRows(Array(60).fill('........')), [0, 0], [11, 7]);
  await pressControl('Repeat');
  await advanceTime(TIMING.long.duration);
  await pressControl('Cancel');
  await pressControl('Pencil', 'radio');
  await editor.touchCells([5, 0]);
  expect((await editor.readAutosavedRows())[5]).toBe('A.......');
});

test('a paste lands in view after a pan away from the selection', async () => {
  const editor = await openEditorWithSelection(parseRows(['AB', ...Array(59).fill('..')]), [0, 0], [0, 1]);
  await pressControl('Copy');
  await performTouch(
    [500, 100].map((y) => [
      { x: 100, y },
      { x: 200, y },
    ]),
  );
  await pressControl('Paste');
  expect((await editor.readAutosavedRows()).lastIndexOf('AB')).toBeGreaterThan(10);
});

test('a repeat lands correctly after a pan and zoom', async () => {
  const editor = await openTestEditor(parseRows(['........', '.AB.....', ...Array(6).fill('........')]));
  await pressControl('Select', 'radio');
  // The beads under two fingers follow them, so the targets are the new positions of A and B.
  const targets = [
    { x: 170, y: 260 },
    { x: 240, y: 260 },
  ];
  await sendTouches('Down', [editor.getCellPoint([1, 1]), editor.getCellPoint([1, 2])]);
  await sendTouches('Move', targets);
  // Unlike lifting the fingers, this starts no fling.
  await sendTouches('Cancelled', targets);
  await performTouch([[targets[0]], [targets[1]]]);
  await pressControl('Repeat');
  await pressControl('Apply');
  expect(await editor.readAutosavedRows()).toEqual(Array(8).fill('.AB.....'));
});
