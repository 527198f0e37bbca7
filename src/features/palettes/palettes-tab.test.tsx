import { act, fireEvent, screen } from '@testing-library/react-native';

import { listRecords } from '@/data/records/read-records';
import { DEFAULT_PALETTE } from '@/domain/color/default-palette';

import { enterText } from '../../../test/enter-text';
import { pressControl } from '../../../test/test-app';
import { createPaletteApp, TEST_PALETTE } from '../../../test/test-palettes';

async function openTab(options?: Parameters<typeof createPaletteApp>[0]) {
  const app = await createPaletteApp(options);
  app.setOnline(false);
  await app.renderRoute('/palettes');
  const readPalettes = async () => (await listRecords(app.database, 'palette')).map(({ document }) => document);
  return { ...app, readPalettes };
}

/** The iOS tab bar also mounts the Patterns tab, whose New button comes first. */
async function pressNew() {
  const buttons = await screen.findAllByRole('button', { name: 'New' });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

async function chooseAction(label: string) {
  await pressControl('Actions for Harbor');
  await pressControl(label);
}

test('a palette is pending until it is synced', async () => {
  const app = await openTab();
  await screen.findByRole('button', { name: 'Harbor, 3 colors, pending' });
  app.setOnline(true);
  expect(await screen.findByRole('button', { name: 'Harbor, 3 colors, synced' })).toBeOnTheScreen();
});

test('a new palette opens in the editor', async () => {
  await openTab();
  await pressNew();
  await enterText('Name', 'Spring');
  await pressControl('Create');
  expect(await screen.findByRole('heading', { name: 'Spring' })).toBeOnTheScreen();
});

test('Rename stores the new name', async () => {
  const { readPalettes } = await openTab();
  await chooseAction('Rename');
  await enterText('Name', 'Regatta');
  await pressControl('Save');
  expect(await readPalettes()).toEqual([{ ...TEST_PALETTE, name: 'Regatta' }]);
});

test('Duplicate stores a copy', async () => {
  const { readPalettes } = await openTab();
  await chooseAction('Duplicate');
  expect(await readPalettes()).toContainEqual({ ...TEST_PALETTE, name: 'Harbor copy' });
});

test('Delete removes the palette', async () => {
  const { readPalettes } = await openTab();
  await chooseAction('Delete');
  expect(await readPalettes()).toEqual([]);
});

test('Undo restores a deleted palette', async () => {
  const { readPalettes } = await openTab();
  await chooseAction('Delete');
  await pressControl('Undo');
  expect(await readPalettes()).toEqual([TEST_PALETTE]);
});

test('a deletion that the plan could not undo needs a confirmation', async () => {
  await openTab({ plan: 'free', paletteCount: 4 });
  await chooseAction('Delete');
  expect(await screen.findByRole('heading', { name: 'Delete “Harbor”?' })).toBeOnTheScreen();
});

test('built-in palettes do not count toward the Free limit', async () => {
  await openTab({ plan: 'free', paletteCount: 2 });
  await pressNew();
  expect(await screen.findByRole('heading', { name: 'New palette' })).toBeOnTheScreen();
});

test('New shows the upgrade prompt at the Free limit', async () => {
  await openTab({ plan: 'free', paletteCount: 3 });
  await pressNew();
  expect(await screen.findByText('Room for more palettes')).toBeOnTheScreen();
});

test('Duplicate adds nothing at the Free limit', async () => {
  const { readPalettes } = await openTab({ plan: 'free', paletteCount: 3 });
  await chooseAction('Duplicate');
  await screen.findByText('Room for more palettes');
  expect(await readPalettes()).toHaveLength(3);
});

test('a built-in palette is edited as a copy', async () => {
  const { readPalettes } = await openTab();
  await pressControl('Basics, 16 colors');
  await pressControl('Copy to edit');
  expect(await readPalettes()).toContainEqual({ name: 'Basics copy', colors: DEFAULT_PALETTE.colors });
});
