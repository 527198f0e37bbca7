import { screen } from '@testing-library/react-native';

import { createPattern } from '@/domain/pattern/create-pattern';
import { parseRows } from '@/domain/testing/pattern-rows';
import { createCustomSection, createTaper, formatShape } from '@/domain/testing/shape-rows';

import { enterText } from '../../../test/enter-text';
import { pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

async function openShapePage(pattern, pageName, appOptions = undefined) {
  const editor = await openTestEditor(pattern, appOptions);
  await pressControl(/pattern menu/);
  await pressControl('Shape and size');
  await pressControl(pageName);
  return { ...editor, readShape: async () => formatShape(await editor.readAutosavedPattern()) };
}

test('a resize says how many beads it removes before it is applied', async () => {
  const editor = await openShapePage(parseRows(['ABC', 'A.C']), 'Resize');
  await enterText('Width', '1');
  expect(screen.getByText('Removes 3 beads')).toBeOnTheScreen();
  expect(await editor.readShape()).toEqual(['ABC', 'A.C']);
});

test('widening a shaped piece keeps its beads centered', async () => {
  const pattern = parseRows(['.A.', 'BAB'], { sections: [createCustomSection(0, [' . '])] });
  const editor = await openShapePage(pattern, 'Resize');
  await pressControl('Increase width');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual([' .A. ', '.BAB.']);
});

test('typing 1 on the way to 12 removes nothing', async () => {
  const editor = await openShapePage(parseRows(['ABC']), 'Resize');
  await enterText('Width', '1');
  await enterText('Width', '12');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual(['ABC.........']);
});

test('typing a last row of 1 on the way to 12 keeps the mask', async () => {
  const rows = [...Array(10).fill('. '), '..', '..'];
  const pattern = createPattern({ width: 2, height: 12, sections: [createCustomSection(0, rows.slice(0, 10))] });
  const editor = await openShapePage(pattern, 'Rows 1–10');
  await enterText('Last row', '1');
  await enterText('Last row', '12');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual(rows);
});

test('an applied page is one undo step', async () => {
  const editor = await openShapePage(parseRows(['ABC', 'ABC']), 'Resize');
  await pressControl('Decrease width');
  await pressControl('Decrease height');
  await pressControl('Apply');
  await pressControl('Undo');
  expect(await editor.readShape()).toEqual(['ABC', 'ABC']);
});

test('Undo on an open page takes back its last change only', async () => {
  const editor = await openShapePage(parseRows(['ABC', 'ABC']), 'Resize');
  await pressControl('Decrease width');
  await pressControl('Decrease height');
  await pressControl('Undo');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual(['AB', 'AB']);
});

test('Cancel ends the preview', async () => {
  await openShapePage(parseRows(['ABC']), 'Resize');
  await enterText('Width', '9');
  expect(screen.getByRole('img', { name: 'Chart, 9 × 1 beads' })).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(screen.getByRole('img', { name: 'Chart, 3 × 1 beads' })).toBeOnTheScreen();
});

test.each(['Back', 'Reference photo'])('%s asks before it drops changes that are not applied', async (buttonName) => {
  await openShapePage(parseRows(['ABC']), 'Resize');
  await enterText('Width', '9');
  await pressControl(buttonName);
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('9');
});

test.each([
  ['Resize', 'Increase height', 'button'],
  ['Rows', 'Insert', 'radio'],
  ['Fringe', 'Hang a fringe', 'switch'],
])('%s asks a Free user to upgrade instead of growing past 100 rows', async (pageName, controlName, role) => {
  const editor = await openShapePage(createPattern({ width: 2, height: 100 }), pageName, { plan: 'free' });
  await pressControl(controlName, role);
  await pressControl('Apply');
  expect(screen.getByText('Room for bigger pieces')).toBeOnTheScreen();
  expect((await editor.readAutosavedPattern()).height).toBe(100);
});

test('a column is deleted at the chosen position', async () => {
  const editor = await openShapePage(parseRows(['ABCD']), 'Columns');
  await pressControl('Delete', 'radio');
  await enterText('At column', '2');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual(['ACD']);
});

test('a new section tapers its rows', async () => {
  const editor = await openShapePage(parseRows(['AAA', 'AAA']), 'Add a section');
  await pressControl('Taper', 'radio');
  await enterText('Top width', '1');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual([' A ', 'AAA']);
});

test('a split section is listed as two', async () => {
  const pattern = createPattern({ width: 7, height: 4, sections: [createTaper(0, 3, 1, 7)] });
  await openShapePage(pattern, 'Actions for rows 1–4');
  await pressControl('Split in two');
  await pressControl('Apply');
  expect(screen.getAllByRole('button', { name: /^Rows (1–2|3–4)$/ })).toHaveLength(2);
});

test('a removed section returns to full width', async () => {
  const pattern = parseRows(['.A.', 'AAA'], { sections: [createTaper(0, 1, 1, 3)] });
  const editor = await openShapePage(pattern, 'Actions for rows 1–2');
  await pressControl('Remove section');
  expect(await editor.readShape()).toEqual(['.A.', 'AAA']);
});

test('a fringe with V ends is added below the body', async () => {
  const editor = await openShapePage(parseRows(['AAA']), 'Fringe');
  await pressControl('Hang a fringe', 'switch');
  await pressControl('V shape', 'radio');
  await enterText('Length', '2');
  await pressControl('Apply');
  expect(await editor.readShape()).toEqual(['AAA', '...', ' . ']);
});

test('a new stitch brings its row offset along', async () => {
  const editor = await openShapePage(parseRows(['AB']), 'Stitch');
  await pressControl('Stitch: Loom');
  await pressControl('Brick', 'radio');
  await pressControl('Apply');
  expect(await editor.readAutosavedPattern()).toMatchObject({ stitch: 'brick', rowOffset: 'offset' });
});
