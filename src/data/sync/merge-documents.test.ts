import { createSyncedDevices, syncInOrder } from '../../../test/sync/test-device';
import type { MergedEntity } from '../records/documents';
import { findRecord } from '../records/read-records';
import { saveRecord } from '../records/write-records';

const EMPTY_DOCUMENTS = {
  weaveProgress: { currentRow: 0, doneRows: [], runIndex: 0 },
  pdfBranding: { signature: null, link: null, logoKey: null },
};

/** Syncs `base`, edits it on two devices at once, and returns what the device that pushed first ends up with. */
async function mergeThroughSync(entity: MergedEntity, { base, local, remote }) {
  const { phone, tablet } = await createSyncedDevices();
  const saveFields = ({ database }, fields) =>
    saveRecord(database, entity, 'id', { ...EMPTY_DOCUMENTS[entity], ...base, ...fields });
  await saveFields(phone, base);
  await syncInOrder(phone, tablet);
  await saveFields(phone, local);
  await saveFields(tablet, remote);
  await syncInOrder(tablet, phone, tablet);
  return (await findRecord(tablet.database, entity, 'id')).document;
}

test.each([
  { rule: 'rows marked on either device are done', local: [0, 1, 2], remote: [0, 1, 5], expected: [0, 1, 2, 5] },
  { rule: 'a row unmarked on the second device stays unmarked', local: [0], remote: [0, 1, 2], expected: [0, 2] },
  { rule: 'a row unmarked on the first device stays unmarked', local: [0, 1, 2], remote: [0], expected: [0, 2] },
  { rule: 'a reset clears the rows that it saw', local: [], remote: [0, 1, 2], expected: [2] },
])('$rule', async ({ local, remote, expected }) => {
  const edits = { base: { doneRows: [0, 1] }, local: { doneRows: local }, remote: { doneRows: remote } };
  expect((await mergeThroughSync('weaveProgress', edits)).doneRows).toEqual(expected);
});

test('the position follows the only device that moved, even backwards', async () => {
  const edits = { base: { currentRow: 5 }, local: { doneRows: [1] }, remote: { currentRow: 2, runIndex: 1 } };
  expect(await mergeThroughSync('weaveProgress', edits)).toMatchObject({ currentRow: 2, runIndex: 1 });
});

test('the position is the further one if both devices moved', async () => {
  const edits = { base: {}, local: { currentRow: 3, runIndex: 4 }, remote: { currentRow: 7, runIndex: 1 } };
  expect(await mergeThroughSync('weaveProgress', edits)).toMatchObject({ currentRow: 7, runIndex: 1 });
});

test('a row marked before the other device inserted one above it stays on its beads', async () => {
  const edits = {
    base: { doneRows: [0], stepHashes: [11, 22, 33] },
    local: { doneRows: [0, 1] },
    remote: { doneRows: [1], stepHashes: [99, 11, 22, 33] },
  };
  expect((await mergeThroughSync('weaveProgress', edits)).doneRows).toEqual([1, 2]);
});

test('PDF branding merges field by field', async () => {
  const edits = { base: { signature: 'Old' }, local: { link: 'https://beads.test' }, remote: { signature: 'New' } };
  expect(await mergeThroughSync('pdfBranding', edits)).toMatchObject({ signature: 'New', link: 'https://beads.test' });
});

test('a branding field that both devices changed takes the value that synced last', async () => {
  const edits = { base: {}, local: { signature: 'Last' }, remote: { signature: 'First' } };
  expect((await mergeThroughSync('pdfBranding', edits)).signature).toBe('Last');
});
