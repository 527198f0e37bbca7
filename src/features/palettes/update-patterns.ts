import { requestConfirmation } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord, listPatternSummaries, type PatternSummary } from '@/data/records/read-records';
import { saveRecord } from '@/data/records/write-records';
import type { Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';

type PatternEdit = (pattern: Pattern) => Pattern;

/** Loads one pattern at a time, because each can hold 250,000 cells. */
async function listAffectedPatterns(
  database: UserDatabase,
  paletteId: string,
  edit: PatternEdit,
): Promise<PatternSummary[]> {
  const affectedSummaries: PatternSummary[] = [];
  for (const summary of await listPatternSummaries(database)) {
    if (summary.paletteId !== paletteId) continue;
    const record = await findRecord(database, 'pattern', summary.id);
    if (record && edit(record.document) !== record.document) affectedSummaries.push(summary);
  }
  return affectedSummaries;
}

/** Asks whether to apply `edit` to the patterns made from the palette, if it changes any. */
export async function offerPatternUpdate(database: UserDatabase, paletteId: string, edit: PatternEdit): Promise<void> {
  const summaries = await listAffectedPatterns(database, paletteId, edit);
  if (summaries.length === 0) return;
  const countText = formatCount(summaries.length, 'pattern');
  const subject = summaries.length === 1 ? 'was' : `and ${summaries.length - 1} more were`;
  const isConfirmed = await requestConfirmation({
    title: `Update ${countText} too?`,
    message: `“${summaries[0].name}” ${subject} made from this palette. Beads take the edited colors, and none is removed.`,
    confirmLabel: `Update ${countText}`,
    cancelLabel: 'Palette only',
  });
  if (!isConfirmed) return;
  for (const { id } of summaries) {
    // A pull may have changed the pattern while the dialog was open.
    const record = await findRecord(database, 'pattern', id);
    if (record?.deletedAt === null) await saveRecord(database, 'pattern', id, edit(record.document), record.revision);
  }
  showToast(`${countText} updated`);
}
