import { screen } from '@testing-library/react-native';

import { createPresetPattern, PRESET_DEFAULTS } from '@/domain/presets/presets';
import { parseRows } from '@/domain/testing/pattern-rows';

import { pressBackButton, testOnAndroid } from '../../../test/back-button';
import { CANVAS_SIZE, performTouch } from '../../../test/canvas-touch';
import { locatePendantBeads } from '../../../test/chart-points';
import { pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

const PENDANT = createPresetPattern(PRESET_DEFAULTS.pendant);

async function openPendant() {
  const editor = await openTestEditor(PENDANT);
  return {
    tapStrandBead: (position) => performTouch([[locatePendantBeads(PENDANT, CANVAS_SIZE).getStrandPoint(position)]]),
    readBeads: async () => (await editor.readAutosavedPattern()).pendantBeads,
  };
}

test('other pieces have no pendant menu', async () => {
  await openTestEditor(parseRows(['A']));
  expect(screen.queryByLabelText('Pendant menu')).toBeNull();
});

test.each([
  ['start', 0],
  ['end', 11],
])('a bead added at the %s has the current color', async (end, position) => {
  const pendant = await openPendant();
  await pressControl('Blue', 'radio');
  await pressControl(`Add a bead at the ${end}`);
  expect((await pendant.readBeads())[position].colorIndex).toBe(2);
});

test('removing a bead shortens the strand', async () => {
  const pendant = await openPendant();
  await pressControl('Remove a bead at the start');
  expect(await pendant.readBeads()).toHaveLength(10);
});

test('the pencil paints a strand bead', async () => {
  const pendant = await openPendant();
  await pendant.tapStrandBead(3);
  expect((await pendant.readBeads()).map((bead) => bead.colorIndex).join('')).toBe('00010000000');
});

test('with the bead settings open, a tapped bead takes the chosen size', async () => {
  const pendant = await openPendant();
  await pressControl(/colors and sizes/, 'checkbox');
  await pendant.tapStrandBead(3);
  await pressControl('8/0', 'radio');
  expect((await pendant.readBeads()).filter((bead) => bead.size === '8/0')).toMatchObject([{ position: 3 }]);
});

test('Done closes the bead settings, and the pencil paints again', async () => {
  const pendant = await openPendant();
  await pressControl(/colors and sizes/, 'checkbox');
  await pressControl('Done');
  await pendant.tapStrandBead(3);
  expect((await pendant.readBeads())[3].colorIndex).toBe(1);
});

test('the menu colors the selected bead', async () => {
  await openPendant();
  await pressControl(/colors and sizes/, 'checkbox');
  await pressControl('Color of bead 1');
  await pressControl('Gold');
  expect(await screen.findByRole('radio', { name: 'Bead 1: Gold, 11/0' })).toBeOnTheScreen();
});

testOnAndroid('after a sheet, the back button closes the bead settings before the editor', async () => {
  await openPendant();
  await pressControl(/colors and sizes/, 'checkbox');
  await pressControl('Color of bead 1');
  await pressControl('Gold');
  await pressBackButton();
  expect(await screen.findByRole('checkbox', { name: /colors and sizes/, checked: false })).toBeOnTheScreen();
});

test('a loop with one end left loose is a dangle', async () => {
  await openPendant();
  await pressControl(/^End handle/);
  await pressControl('Leave it loose');
  expect(screen.getByText('Dangle')).toBeOnTheScreen();
});

test('one menu item turns the loop into a dangle from the bottom row', async () => {
  const editor = await openTestEditor(PENDANT);
  await pressControl(/^End handle/);
  await pressControl('Make it a dangle below');
  expect((await editor.readAutosavedPattern()).pendantAnchors).toEqual({ start: { row: 22, column: 6 }, end: null });
});

test('one menu item turns a loose strand into a loop on top', async () => {
  const editor = await openTestEditor({ ...PENDANT, pendantAnchors: { start: null, end: null } });
  await pressControl(/^End handle/);
  await pressControl('Make it a loop on top');
  expect((await editor.readAutosavedPattern()).pendantAnchors).toEqual(PENDANT.pendantAnchors);
});

test('the editor shows one finished size', async () => {
  await openTestEditor(PENDANT);
  expect(screen.getAllByText(/ cm$/)).toHaveLength(1);
});
