/** Three-way merges. `base` is the last state that both sides had. */
import { EMPTY_BRANDING, type PdfBranding } from '@/domain/export/branding-schema';
import { alignProgress } from '@/domain/weave/align-progress';
import { INITIAL_PROGRESS } from '@/domain/weave/progress';
import type { WeaveProgress } from '@/domain/weave/progress-schema';

import { decodeDocument, type Documents, type MergedEntity } from '../records/documents';

interface MergeInput<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

function comparePositions(first: WeaveProgress, second: WeaveProgress): number {
  return first.currentRow - second.currentRow || first.runIndex - second.runIndex;
}

/** Returns the side that moved, or the further one if both did. */
function selectPosition({ base, local, remote }: MergeInput<WeaveProgress>): WeaveProgress {
  if (comparePositions(local, base) === 0) return remote;
  if (comparePositions(remote, base) === 0) return local;
  return comparePositions(local, remote) >= 0 ? local : remote;
}

/** Converts all three to the row indexes of the side that has seen an edit of the pattern. */
function alignSides({ base, local, remote }: MergeInput<WeaveProgress>): MergeInput<WeaveProgress> {
  const { stepHashes } = local.stepHashes?.join() === base.stepHashes?.join() ? remote : local;
  return {
    base: alignProgress(base, stepHashes),
    local: alignProgress(local, stepHashes),
    remote: alignProgress(remote, stepHashes),
  };
}

/** Keeps the union of the done rows, less those of `base` that either side has unmarked. */
export function mergeWeaveProgress(sides: MergeInput<WeaveProgress>): WeaveProgress {
  const input = alignSides(sides);
  const baseRows = new Set(input.base.doneRows);
  const localRows = new Set(input.local.doneRows);
  const remoteRows = new Set(input.remote.doneRows);
  const doneRows = [...new Set([...localRows, ...remoteRows])]
    .filter((row) => !baseRows.has(row) || (localRows.has(row) && remoteRows.has(row)))
    .sort((first, second) => first - second);
  return { ...selectPosition(input), doneRows };
}

/** Merges field by field. A field that both sides changed takes the local value, which syncs last. */
function mergePdfBranding({ base, local, remote }: MergeInput<PdfBranding>): PdfBranding {
  const mergeField = (name: keyof PdfBranding): string | null => (local[name] === base[name] ? remote : local)[name];
  return { signature: mergeField('signature'), link: mergeField('link'), logoKey: mergeField('logoKey') };
}

const MERGE_RULES: {
  [E in MergedEntity]: {
    emptyDocument: Documents[E];
    mergeDocuments: (input: MergeInput<Documents[E]>) => Documents[E];
  };
} = {
  weaveProgress: { emptyDocument: INITIAL_PROGRESS, mergeDocuments: mergeWeaveProgress },
  pdfBranding: { emptyDocument: EMPTY_BRANDING, mergeDocuments: mergePdfBranding },
};

/** Merges three `fields` columns. Null stands for a missing or deleted record. */
export function mergeFields<E extends MergedEntity>(
  entity: E,
  { base, local, remote }: MergeInput<string | null>,
): string {
  const { emptyDocument, mergeDocuments } = MERGE_RULES[entity];
  const decodeFields = (fields: string | null): Documents[E] =>
    fields === null ? emptyDocument : decodeDocument(entity, { fields, cells: null });
  return JSON.stringify(
    mergeDocuments({ base: decodeFields(base), local: decodeFields(local), remote: decodeFields(remote) }),
  );
}
