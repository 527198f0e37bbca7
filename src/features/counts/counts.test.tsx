import { screen } from '@testing-library/react-native';

import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import type { Pattern } from '@/domain/pattern/types';
import { createStrand } from '@/domain/testing/colors';
import { parseRows } from '@/domain/testing/pattern-rows';
import { shareText } from '@/lib/share-text';

import { createTestApp, pressControl } from '../../../test/test-app';
import { openTestEditor } from '../../../test/test-editor';

jest.mock('@/lib/share-text');

const PATTERN = parseRows(['AAB', 'A..']);

async function openCounts(pattern: Pattern) {
  const app = await createTestApp();
  app.setOnline(false);
  await app.renderRoute(`/pattern/${await app.seedPattern(pattern)}/counts`);
  await screen.findByRole('heading', { name: 'Bead counts' });
  return app;
}

function listRowNames() {
  return screen.getAllByRole('group').map((row) => row.props['aria-label']);
}

test('the table lists each used color and the total', async () => {
  await openCounts(PATTERN);
  expect(listRowNames()).toEqual(['Red: 3 beads', 'Blue: 1 bead', 'Total: 4 beads']);
});

test('a row shows the shop code and the weight', async () => {
  const colors = [{ ...DEFAULT_PALETTE.colors[0], productCode: 'Box 12' }];
  await openCounts(parseRows(['A'.repeat(100)], { colors }));
  expect(screen.getByLabelText('Red: 100 beads')).toHaveTextContent(/Box 12.*0\.5 g/);
});

test('the summary shows the finished size', async () => {
  await openCounts(PATTERN);
  expect(screen.getByText('0.4 × 0.3 cm')).toBeOnTheScreen();
});

test.each([
  ['earrings', 'A pair'],
  ['bag', 'Both sides'],
] as const)('for %s, %j doubles the counts', async (pieceType, optionLabel) => {
  await openCounts({ ...PATTERN, pieceType });
  await pressControl(optionLabel, 'radio');
  expect(listRowNames()).toEqual(['Red: 6 beads', 'Blue: 2 beads', 'Total: 8 beads']);
});

test('a row includes the pendant strand, by size', async () => {
  await openCounts({ ...PATTERN, pieceType: 'pendant', pendantBeads: createStrand([1, '11/0'], [1, '8/0']) });
  expect(screen.getByLabelText('Red: 5 beads')).toHaveTextContent(/4 in size 11\/0 · 1 in size 8\/0/);
});

test('the shopping list is shared for the chosen number of pieces', async () => {
  await openCounts({ ...PATTERN, pieceType: 'earrings' });
  await pressControl('A pair', 'radio');
  await pressControl('Share shopping list');
  expect(shareText).toHaveBeenLastCalledWith(expect.stringContaining('- Red: 6 beads'));
});

test('a failed share is reported', async () => {
  jest.mocked(shareText).mockRejectedValueOnce(new Error('No share target'));
  await openCounts(PATTERN);
  await pressControl('Share shopping list');
  expect(await screen.findByText('The shopping list wasn’t shared. Try again.')).toBeOnTheScreen();
});

test('a blank pattern has no shopping list', async () => {
  await openCounts(parseRows(['..']));
  expect(screen.getByRole('button', { name: 'Share shopping list' })).toBeDisabled();
});

test('the number of empty cells is shown', async () => {
  await openCounts(PATTERN);
  expect(screen.getByText('2 beads are still empty and not counted.')).toBeOnTheScreen();
});

test('without an editor, a fill changes the stored pattern', async () => {
  await openCounts(PATTERN);
  await pressControl('Fill');
  await pressControl('White');
  expect(await screen.findByLabelText('White: 2 beads')).toBeOnTheScreen();
});

test('without an editor, the toast undoes a fill', async () => {
  await openCounts(PATTERN);
  await pressControl('Fill');
  await pressControl('White');
  await screen.findByLabelText('Total: 6 beads');
  await pressControl('Undo');
  expect(await screen.findByLabelText('Total: 4 beads')).toBeOnTheScreen();
});

test('a fill that fails to save is reported', async () => {
  const app = await openCounts(PATTERN);
  await pressControl('Fill');
  jest.spyOn(app.connection, 'executeStatement').mockRejectedValue(new Error('database or disk is full'));
  await pressControl('White');
  expect(await screen.findByText('The change wasn’t saved')).toBeOnTheScreen();
});

test('above the editor, the counts include a stroke that is not saved yet', async () => {
  const { touchCells } = await openTestEditor(PATTERN);
  await touchCells([1, 1]);
  await pressControl('Counts');
  expect(await screen.findByLabelText('Red: 4 beads')).toBeOnTheScreen();
});

test('above the editor, a fill joins its undo history', async () => {
  const { readAutosavedRows } = await openTestEditor(PATTERN);
  for (const name of ['Counts', 'Fill', 'White', 'Undo', 'Back', 'Redo']) await pressControl(name);
  expect(await readAutosavedRows()).toEqual(['AAB', 'ACC']);
});
