import { act, fireEvent, screen } from '@testing-library/react-native';

import { findRecord, listRecords } from '@/data/records/read-records';
import { deleteRecord, saveRecord } from '@/data/records/write-records';
import { DEFAULT_PALETTE } from '@/domain/color/default-palette';
import { parseRows } from '@/domain/testing/pattern-rows';

import { createTestApp, pressControl } from '../../../test/test-app';

const MINE = parseRows(['AA.', '...'], { name: 'Cuff' });
const THEIRS = parseRows(['AB.', '..C'], { name: 'Cuff' });

/** The app's first push meets the other version on the server. */
async function createConflictApp({ plan = 'pro', mine = MINE } = {}) {
  const app = await createTestApp({ plan });
  const id = await app.seedPattern(mine);
  app.server.sync.saveRecord(app.user.id, 'pattern', id, THEIRS);
  return { ...app, id, openConflict: () => app.renderRoute(`/pattern/${id}/conflict`) };
}

async function confirmChoice(name: string) {
  await screen.findByRole('button', { name: 'Cancel' });
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
  await screen.findByText(/^(Kept|Deleted the) /);
}

test('both versions are shown as charts', async () => {
  await (await createConflictApp()).openConflict();
  expect(await screen.findByRole('img', { name: 'Chart from this device' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Chart from another device' })).toBeOnTheScreen();
});

test('each version shows when it was changed', async () => {
  await (await createConflictApp()).openConflict();
  expect(await screen.findAllByText(/^today at /)).toHaveLength(2);
});

test('the differing beads are counted', async () => {
  await (await createConflictApp()).openConflict();
  expect(await screen.findByText(/2 beads differ/)).toBeOnTheScreen();
});

test.each([
  ['Keep mine', MINE],
  ['Keep theirs', THEIRS],
])('“%s” syncs that version', async (choice, document) => {
  const app = await createConflictApp();
  await app.openConflict();
  await pressControl(choice);
  await confirmChoice(choice);
  await screen.findByRole('button', { name: 'Cuff, Free-form, synced' });
  expect(await findRecord(app.database, 'pattern', app.id)).toMatchObject({ document });
});

test('a cancelled confirmation keeps the conflict', async () => {
  const app = await createConflictApp();
  await app.openConflict();
  await pressControl('Keep theirs');
  await pressControl('Cancel');
  expect((await findRecord(app.database, 'pattern', app.id)).syncState).toBe('conflict');
});

test('“Keep both” adds this device’s version as a copy', async () => {
  await (await createConflictApp()).openConflict();
  await pressControl('Keep both');
  expect(await screen.findByRole('button', { name: 'Cuff (my version), Free-form, synced' })).toBeOnTheScreen();
});

test('the name of the copy stays within 80 characters', async () => {
  const app = await createConflictApp({ mine: { ...MINE, name: 'x'.repeat(80) } });
  await app.openConflict();
  await pressControl('Keep both');
  const names = (await listRecords(app.database, 'pattern')).map(({ document }) => document.name);
  expect(names).toContain(`${'x'.repeat(67)} (my version)`);
});

test('“Keep both” at the Free limit shows the upgrade prompt', async () => {
  const app = await createConflictApp({ plan: 'free' });
  for (const name of ['B', 'C', 'D', 'E']) await app.seedPattern({ ...MINE, name });
  await app.openConflict();
  await pressControl('Keep both');
  expect(await screen.findByText('Room for more patterns')).toBeOnTheScreen();
  expect(await listRecords(app.database, 'pattern')).toHaveLength(5);
});

test('a pattern deleted here and edited elsewhere can be kept from the notice on Patterns', async () => {
  const app = await createConflictApp();
  await deleteRecord(app.database, 'pattern', app.id);
  await app.renderRoute('/');
  await pressControl('Review');
  await pressControl('Keep theirs');
  expect(await screen.findByRole('button', { name: 'Cuff, Free-form, synced' })).toBeOnTheScreen();
});

test('a pattern edited here and deleted elsewhere can be deleted', async () => {
  const app = await createConflictApp();
  app.server.sync.deleteRecord(app.user.id, 'pattern', app.id);
  await app.openConflict();
  await pressControl('Delete it');
  await confirmChoice('Delete');
  expect(await screen.findByText('No patterns yet')).toBeOnTheScreen();
});

test('a palette conflict marks the differing colors', async () => {
  const app = await createTestApp();
  const [red, blue] = DEFAULT_PALETTE.colors;
  await saveRecord(app.database, 'palette', 'dusk', { name: 'Dusk', colors: [red, blue] });
  app.server.sync.saveRecord(app.user.id, 'palette', 'dusk', { name: 'Dusk', colors: [red] });
  await app.renderRoute('/palette/dusk/conflict');
  expect(await screen.findByRole('img', { name: /differs$/ })).toHaveAccessibleName(`${blue.name}, differs`);
});
