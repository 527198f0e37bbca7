import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';

import { requestConfirmation, showWriteFailure } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { requestName } from '@/components/overlays/name-dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import { findRecord, listPatternSummaries, type PatternSummary, type StoredRecord } from '@/data/records/read-records';
import { deleteRecord, restoreRecord, saveRecord } from '@/data/records/write-records';
import { createCopyName } from '@/domain/copy-name';
import type { Pattern } from '@/domain/pattern/types';
import { createDesignPattern } from '@/domain/presets/designs';
import { addPattern } from '@/features/patterns';
import { canUndoPatternDeletion, checkNewPattern, checkPatternCount } from '@/features/plans';
import { isPatternShared } from '@/features/sharing';
import { playHaptic } from '@/lib/haptics';

const SHARED_WARNING = 'Its links, codes and invites stop working for good, even if you restore it.';
const PLAN_LIMIT_WARNING = 'You won’t be able to undo this on the Free plan, which has no room to take it back.';

function reportFailure(title: string, action: Promise<void>): void {
  action.catch(() => showWriteFailure(title));
}

async function loadPattern(database: UserDatabase, id: string): Promise<StoredRecord<Pattern>> {
  const record = await findRecord(database, 'pattern', id);
  if (!record) throw new Error(`No pattern has the id ${id}`);
  return record;
}

async function renamePattern(database: UserDatabase, summary: PatternSummary): Promise<void> {
  const name = await requestName({ title: 'Rename pattern', initialName: summary.name, confirmLabel: 'Save' });
  if (name === null || name === summary.name) return;
  const { document, revision } = await loadPattern(database, summary.id);
  await saveRecord(database, 'pattern', summary.id, { ...document, name }, revision);
}

async function duplicatePattern(database: UserDatabase, id: string): Promise<void> {
  const { document } = await loadPattern(database, id);
  const existingNames = (await listPatternSummaries(database)).map((summary) => summary.name);
  const name = createCopyName(document.name, existingNames);
  const copyId = await addPattern(database, { ...document, name });
  if (copyId) showToast(`Added “${name}”`, { label: 'Open', onPress: () => router.navigate(`/pattern/${copyId}`) });
}

async function restorePattern(database: UserDatabase, id: string): Promise<void> {
  const { document } = await loadPattern(database, id);
  if (await checkNewPattern(database, document)) await restoreRecord(database, 'pattern', id);
}

/** Asks only if Undo cannot reverse the deletion: it revokes shares, or the plan would refuse the restoration. */
async function confirmDeletion(database: UserDatabase, id: string): Promise<boolean> {
  const { document } = await loadPattern(database, id);
  const warnings = (await isPatternShared(database, id)) ? [SHARED_WARNING] : [];
  if (!(await canUndoPatternDeletion(database, document))) warnings.push(PLAN_LIMIT_WARNING);
  if (warnings.length === 0) return true;
  return requestConfirmation({
    title: `Delete “${document.name}”?`,
    message: warnings.join(' '),
    confirmLabel: 'Delete pattern',
    isDestructive: true,
  });
}

async function deletePattern(database: UserDatabase, { id, name }: PatternSummary): Promise<void> {
  if (!(await confirmDeletion(database, id))) return;
  await deleteRecord(database, 'pattern', id);
  playHaptic('warning');
  showToast(`Deleted “${name}”`, {
    label: 'Undo',
    onPress: () => reportFailure('The pattern wasn’t restored', restorePattern(database, id)),
  });
}

export function openPattern({ id, syncState }: PatternSummary): void {
  router.navigate(syncState === 'conflict' ? `/pattern/${id}/conflict` : `/pattern/${id}`);
}

export async function openNewPattern(database: UserDatabase): Promise<void> {
  if (await checkPatternCount(database)) router.navigate('/new-pattern');
}

export async function startFromDesign(database: UserDatabase, designId: string): Promise<void> {
  const id = await addPattern(database, createDesignPattern(designId));
  if (id) router.navigate(`/pattern/${id}`);
}

export function openPatternMenu(database: UserDatabase, summary: PatternSummary): void {
  openMenu(summary.name, [
    {
      label: 'Rename',
      icon: PencilLine,
      onPress: () => reportFailure('The pattern wasn’t renamed', renamePattern(database, summary)),
    },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => reportFailure('The pattern wasn’t duplicated', duplicatePattern(database, summary.id)),
    },
    { label: 'Share', icon: Share2, onPress: () => router.navigate(`/pattern/${summary.id}/share`) },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => reportFailure('The pattern wasn’t deleted', deletePattern(database, summary)),
    },
  ]);
}
