/**
 * What a user does on one device. Each edit has a unique id, stored as a painted cell, a palette color or a done row,
 * so the final documents show which edits survived.
 */
import type { UserDatabase } from '@/data/database/user-database';
import { saveMedia } from '@/data/media';
import type { Documents, Entity } from '@/data/records/documents';
import { findRecord, type StoredRecord } from '@/data/records/read-records';
import { deleteRecord, restoreRecord, saveRecord } from '@/data/records/write-records';
import { type ConflictEntity, findConflict, resolveConflict } from '@/data/sync/conflicts';
import { createPattern } from '@/domain/pattern/create-pattern';
import type { Pattern } from '@/domain/pattern/types';

import type { SeededRandom } from './seeded-random';

const PROGRESS_ID = 'progress';
const BLANK_DOCUMENTS = {
  pattern: createPattern({ width: 16, height: 16, colors: [] }),
  palette: { name: 'Palette', colors: [] },
};

export interface EditLog {
  /** Edit ids run from 1 to this count, and stay below 256. */
  editCount: number;
  /** Edits that a user saw and chose to remove. */
  discardedIds: Set<number>;
  unmarkedRows: Set<number>;
  conflictCount: number;
}

export function listEditIds(document: Documents[Entity] | null): number[] {
  if (!document) return [];
  if ('cells' in document) return [...document.cells].filter(Boolean);
  return 'colors' in document ? document.colors.map(({ index }) => index) : document.doneRows;
}

export function createSimulatedUser(database: UserDatabase, random: SeededRandom, log: EditLog) {
  let editorRecord: StoredRecord<Pattern> | null = null;

  const createEditId = () => (log.editCount += 1);
  const discardEdits = (editIds: number[]) => editIds.forEach((editId) => log.discardedIds.add(editId));

  /** Skips the pattern in the editor. Row order keeps the choice independent of the random record ids. */
  async function pickRecordKey(table: string, condition = 'TRUE') {
    const keys = await database.runTransaction((connection) =>
      connection.selectRows<{ entity: ConflictEntity; id: string }>(
        `SELECT entity, entity_id AS id FROM ${table} WHERE id NOT IN (?, ?) AND ${condition} ORDER BY rowid`,
        [PROGRESS_ID, editorRecord?.id ?? ''],
      ),
    );
    return random.pickItem(keys);
  }

  async function addEdit(document: Documents[ConflictEntity]) {
    const editId = createEditId();
    if (!('cells' in document)) {
      const color = { index: editId, hex: '#000000', name: 'Black', symbol: 'A', productCode: null };
      return { ...document, colors: [...document.colors, color] };
    }
    const referenceImageKey = random.nextBoolean(0.15)
      ? await saveMedia(database, { purpose: 'reference', contentType: 'image/jpeg', bytes: Uint8Array.of(editId) })
      : document.referenceImageKey;
    return { ...document, referenceImageKey, cells: document.cells.with(editId, editId) };
  }

  async function updateDoneRows(updateRows: (doneRows: number[]) => number[]) {
    const record = await findRecord(database, 'weaveProgress', PROGRESS_ID);
    const doneRows = updateRows(record?.document.doneRows ?? []);
    await saveRecord(database, 'weaveProgress', PROGRESS_ID, { currentRow: doneRows.length, doneRows, runIndex: 0 });
  }

  async function closeEditor() {
    if (!editorRecord) return;
    const { id, document, revision } = editorRecord;
    editorRecord = null;
    await saveRecord(database, 'pattern', id, await addEdit(document), revision);
  }

  /** Resolves to false if there is no conflict. */
  async function resolveRandomConflict() {
    const key = await pickRecordKey('server_snapshots');
    if (!key) return false;
    const conflict = await findConflict(database, key.entity, key.id);
    const canKeepBoth = conflict.mine.document && conflict.theirs.document;
    const keep = canKeepBoth && random.nextBoolean(1 / 3) ? 'both' : random.pickItem(['mine', 'theirs'] as const);
    if (keep !== 'both') {
      const keptIds = listEditIds(conflict[keep].document);
      const shownIds = [conflict.mine, conflict.theirs].flatMap(({ document }) => listEditIds(document));
      discardEdits(shownIds.filter((editId) => !keptIds.includes(editId)));
    }
    log.conflictCount += 1;
    return resolveConflict(database, conflict, { keep, copyName: 'Copy' });
  }

  return {
    closeEditor,
    resolveRandomConflict,
    async openEditor() {
      await closeEditor();
      const key = await pickRecordKey('records', "entity = 'pattern' AND deleted_at IS NULL");
      if (key) editorRecord = await findRecord(database, 'pattern', key.id);
    },
    async createRandomRecord() {
      const entity = random.pickItem(['pattern', 'pattern', 'palette'] as const);
      await saveRecord(database, entity, database.createId(), await addEdit(BLANK_DOCUMENTS[entity]));
    },
    async editRandomRecord() {
      const key = await pickRecordKey('records', 'deleted_at IS NULL');
      if (!key) return;
      const { document } = await findRecord(database, key.entity, key.id);
      await saveRecord(database, key.entity, key.id, await addEdit(document));
    },
    async deleteRandomRecord() {
      const key = await pickRecordKey('records', 'deleted_at IS NULL');
      if (!key) return;
      discardEdits(listEditIds((await findRecord(database, key.entity, key.id)).document));
      await deleteRecord(database, key.entity, key.id);
    },
    async restoreRandomRecord() {
      const key = await pickRecordKey('records', 'deleted_at IS NOT NULL');
      if (key) await restoreRecord(database, key.entity, key.id);
    },
    markRow: () => updateDoneRows((doneRows) => [...doneRows, createEditId()]),
    unmarkRow: () =>
      updateDoneRows((doneRows) => {
        const unmarkedRow = random.pickItem(doneRows);
        log.unmarkedRows.add(unmarkedRow);
        discardEdits([unmarkedRow]);
        return doneRows.filter((row) => row !== unmarkedRow);
      }),
  };
}
