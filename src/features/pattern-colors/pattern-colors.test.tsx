import { fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/data/records/read-records';
import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import { MAX_COLOR_COUNT } from '@/domain/color/types';
import { createRainbowColors } from '@/domain/testing/colors';
import { parseRows } from '@/domain/testing/pattern-rows';

import { enterText } from '../../../test/enter-text';
import { performPan } from '../../../test/pan-gesture';
import { pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

const PATTERN = parseRows(['AAB', '...'], { colors: DEFAULT_PALETTE.colors.slice(0, 3) });

async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

async function openEditor(pattern = PATTERN) {
  const driver = await openTestEditor(pattern);
  const readColorNames = async () => (await driver.readAutosavedPattern()).colors.map(({ name }) => name);
  return { ...driver, readColorNames };
}

describe('the strip', () => {
  test('a tap selects the color to draw with', async () => {
    const { touchCells, readAutosavedRows } = await openEditor();
    await pressControl('White', 'radio');
    await touchCells([1, 0]);
    expect(await readAutosavedRows()).toEqual(['AAB', 'C..']);
  });

  test('a tap on the selected color returns from the eraser to the pencil', async () => {
    await openEditor();
    await pressControl('Eraser', 'radio');
    await pressControl('Red', 'radio');
    expect(screen.getByRole('radio', { name: 'Pencil' })).toBeChecked();
  });

  test('a long press edits a color', async () => {
    await openEditor();
    fireEvent(screen.getByRole('radio', { name: 'Blue' }), 'longPress');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Blue');
  });

  test('a new color becomes the selected one', async () => {
    await openEditor();
    await pressControl('New color');
    await enterText('Hex', '#2FAA7A');
    await pressControl('Add color');
    expect(await screen.findByRole('radio', { name: 'Jade' })).toBeChecked();
  });

  test('a full color list refuses another color', async () => {
    await openEditor({ ...PATTERN, colors: createRainbowColors(MAX_COLOR_COUNT) });
    await pressControl('New color');
    expect(await screen.findByText('No room for another color')).toBeOnTheScreen();
  });

  test('drawing works after a discarded preview', async () => {
    const { touchCells, readAutosavedRows } = await openEditor();
    await pressControl('Red', 'radio');
    await enterText('Hex', '#2FAA7A');
    await pressButtons('Close', 'Discard');
    await touchCells([1, 0]);
    expect(await readAutosavedRows()).toEqual(['AAB', 'A..']);
  });
});

describe('replacing and removing', () => {
  test('Replace recolors every bead of the color', async () => {
    const { readAutosavedRows } = await openEditor();
    await pressControl('Red', 'radio');
    await pressButtons('Replace', 'White');
    expect(await readAutosavedRows()).toEqual(['CCB', '...']);
  });

  test('Remove names the number of beads that it clears', async () => {
    const { readAutosavedRows } = await openEditor();
    await pressButtons('Pattern colors', 'Actions for Red', 'Remove', 'Clear 2 beads');
    expect(await readAutosavedRows()).toEqual(['..B', '...']);
  });

  test('Remove can give the beads another color', async () => {
    const { readAutosavedRows } = await openEditor();
    await pressButtons('Pattern colors', 'Actions for Red', 'Remove', 'Use another color', 'Blue');
    expect(await readAutosavedRows()).toEqual(['BBB', '...']);
  });

  test('a cancelled removal changes nothing', async () => {
    const { readAutosavedPattern } = await openEditor();
    await pressButtons('Pattern colors', 'Actions for Red', 'Remove', 'Use another color', 'Close');
    expect(await readAutosavedPattern()).toEqual(PATTERN);
  });

  test('an unused color is removed without a question', async () => {
    const { readColorNames } = await openEditor();
    await pressButtons('Pattern colors', 'Actions for White', 'Remove');
    expect(await readColorNames()).toEqual(['Red', 'Blue']);
  });

  test('the only color cannot be removed', async () => {
    await openEditor(parseRows(['A'], { colors: PATTERN.colors.slice(0, 1) }));
    await pressButtons('Pattern colors', 'Actions for Red', 'Remove');
    expect(await screen.findByText('This is the only color')).toBeOnTheScreen();
  });

  test('the next edit hides the toast that offers Undo', async () => {
    await openEditor();
    await pressButtons('Pattern colors', 'Actions for White', 'Remove', 'Actions for Red', 'Move down');
    expect(screen.queryByText('White removed')).toBeNull();
  });
});

describe('the color list', () => {
  test('dragging a color reorders the list', async () => {
    const { readColorNames } = await openEditor();
    await pressControl('Pattern colors');
    await performPan('drag-1', { translationY: 60 });
    expect(await readColorNames()).toEqual(['Blue', 'Red', 'White']);
  });

  test('the checked colors of a palette are added', async () => {
    const { readColorNames } = await openEditor();
    await pressButtons('Pattern colors', 'From a palette', 'Desert', 'Select none');
    await pressControl('Teal', 'checkbox');
    await pressControl('Add 1 color');
    expect(await readColorNames()).toEqual(['Red', 'Blue', 'White', 'Teal']);
  });

  test('a palette can replace the unused colors', async () => {
    const { readColorNames } = await openEditor();
    await pressButtons('Pattern colors', 'From a palette', 'Desert');
    await pressControl('Replace unused colors', 'switch');
    await pressControl('Add 8 colors');
    expect((await readColorNames()).slice(0, 3)).toEqual(['Red', 'Blue', 'Navy']);
  });

  test('the colors are saved as a palette that the pattern links to', async () => {
    const { app, readAutosavedPattern } = await openEditor();
    await pressButtons('Pattern colors', 'Save as palette', 'Create');
    const { paletteId } = await readAutosavedPattern();
    expect(await listRecords(app.database, 'palette')).toMatchObject([
      { id: paletteId, document: { colors: PATTERN.colors } },
    ]);
  });
});

test.each([
  ['an addition', ['New color', 'Add color', 'Close']],
  ['a move', ['Actions for White', 'Move to top', 'Close']],
  ['a replacement', ['Actions for Red', 'Replace', 'Blue']],
  ['a removal', ['Actions for Red', 'Remove', 'Use another color', 'Blue']],
  ['removing the unused colors', ['Remove unused']],
  ['an import', ['From a palette', 'Desert', 'Add 8 colors']],
])('one Undo reverts %s', async (_name, buttonNames) => {
  const { readAutosavedPattern } = await openEditor();
  await pressButtons('Pattern colors', ...buttonNames);
  expect(await readAutosavedPattern()).not.toEqual(PATTERN);
  await pressControl('Undo');
  expect(await readAutosavedPattern()).toEqual(PATTERN);
});
