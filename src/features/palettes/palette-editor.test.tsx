import { screen } from '@testing-library/react-native';

import { findRecord } from '@/data/records/read-records';
import { parseRows } from '@/domain/testing/pattern-rows';

import { enterText } from '../../../test/enter-text';
import { performPan } from '../../../test/pan-gesture';
import { advanceTime, pressControl } from '../../../test/test-app';
import { createPaletteApp, TEST_PALETTE } from '../../../test/test-palettes';

const [RED, BLUE, WHITE] = TEST_PALETTE.colors;
const PULL_INTERVAL_MS = 30_000;

/** Opens the palette from its tab. `hasPattern` adds a pattern that was made from it. */
async function openEditor({ hasPattern = false } = {}) {
  const app = await createPaletteApp();
  const { database, paletteId } = app;
  const pattern = parseRows(['AB'], { colors: TEST_PALETTE.colors, paletteId: hasPattern ? paletteId : null });
  const patternId = await app.seedPattern(pattern);
  await app.renderRoute('/palettes');
  await pressControl('Harbor, 3 colors, synced');
  await screen.findByRole('heading', { name: 'Harbor' });
  return {
    ...app,
    readColors: async () => (await findRecord(database, 'palette', paletteId)).document.colors,
    readPatternColors: async () => (await findRecord(database, 'pattern', patternId)).document.colors,
    async renameRemotely(name: string) {
      app.server.sync.saveRecord(app.user.id, 'palette', paletteId, { ...TEST_PALETTE, name });
      await advanceTime(PULL_INTERVAL_MS);
    },
  };
}

async function chooseAction(colorName: string, label: string) {
  await pressControl(`Actions for ${colorName}`);
  await pressControl(label);
}

async function changeRedToGarnet() {
  await pressControl(/^Red: /);
  await enterText('Hex', '741b24');
  await pressControl('Save color');
}

test('an added color is saved with its own symbol', async () => {
  const { readColors } = await openEditor();
  await pressControl('New color');
  await enterText('Hex', '#f00');
  await pressControl('Add color');
  await pressControl('Save');
  expect((await readColors())[3]).toMatchObject({ hex: '#FF0000', symbol: 'D' });
});

test('colors are added from another palette', async () => {
  const { readColors } = await openEditor();
  for (const name of ['Add from a palette', 'Desert', 'Add 8 colors', 'Save']) await pressControl(name);
  expect(await readColors()).toHaveLength(11);
});

test('a drag reorders the colors and keeps their symbols', async () => {
  const { readColors } = await openEditor();
  await performPan(`drag-${RED.index}`, { translationY: 1000 });
  await pressControl('Save');
  expect(await readColors()).toEqual([BLUE, WHITE, RED]);
});

test('the menu reorders without a drag', async () => {
  const { readColors } = await openEditor();
  await chooseAction('White', 'Move up');
  await pressControl('Save');
  expect(await readColors()).toEqual([RED, WHITE, BLUE]);
});

test('Undo restores a removed color', async () => {
  await openEditor();
  await chooseAction('Blue', 'Remove');
  await pressControl('Undo');
  expect(screen.getByRole('button', { name: /^Blue: / })).toBeOnTheScreen();
});

test('leaving offers to save the changes', async () => {
  const { readColors } = await openEditor();
  await chooseAction('Blue', 'Remove');
  await pressControl('Back');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Palettes' });
  expect(await readColors()).toEqual([RED, WHITE]);
});

test('discarded changes are gone on the next visit', async () => {
  await openEditor();
  await chooseAction('Blue', 'Remove');
  await pressControl('Back');
  await pressControl('Discard');
  await pressControl(/^Harbor, /);
  expect(await screen.findByRole('button', { name: /^Blue: / })).toBeOnTheScreen();
});

test('unsaved changes survive a restart', async () => {
  const app = await openEditor();
  await changeRedToGarnet();
  screen.unmount();
  await app.renderRoute(`/palette/${app.paletteId}`);
  expect(await screen.findByRole('button', { name: /^Garnet: / })).toBeOnTheScreen();
});

test('a failed save on leaving keeps the changes on screen', async () => {
  const app = await openEditor();
  await changeRedToGarnet();
  jest.spyOn(app.connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
  await pressControl('Back');
  await pressControl('Save');
  await pressControl('OK');
  expect(screen.getByRole('button', { name: /^Garnet: / })).toBeOnTheScreen();
});

test('a save can update the patterns made from the palette', async () => {
  const { readPatternColors } = await openEditor({ hasPattern: true });
  await changeRedToGarnet();
  await pressControl('Save');
  await pressControl('Update 1 pattern');
  expect((await readPatternColors())[0].name).toBe('Garnet');
});

test('a declined update leaves the patterns as they are', async () => {
  const { readPatternColors } = await openEditor({ hasPattern: true });
  await changeRedToGarnet();
  await pressControl('Save');
  await pressControl('Palette only');
  expect(await readPatternColors()).toEqual(TEST_PALETTE.colors);
});

test('a save asks nothing if no pattern was made from the palette', async () => {
  await openEditor();
  await changeRedToGarnet();
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
});

test('without changes, the editor shows an edit from another device', async () => {
  const { renameRemotely } = await openEditor();
  await renameRemotely('Regatta');
  expect(await screen.findByRole('heading', { name: 'Regatta' })).toBeOnTheScreen();
});

test('saving over an edit from another device is a conflict', async () => {
  const { renameRemotely } = await openEditor();
  await changeRedToGarnet();
  await renameRemotely('Regatta');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Harbor, 3 colors, conflict');
  expect(await screen.findByRole('button', { name: /Keep mine/i })).toBeOnTheScreen();
});

test('an unknown id shows that the palette is missing', async () => {
  const app = await createPaletteApp();
  await app.renderRoute('/palette/unknown');
  expect(await screen.findByRole('heading', { name: 'Palette not found' })).toBeOnTheScreen();
});
