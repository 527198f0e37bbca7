import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';

import { requestConfirmation, showAlert } from '@/components/overlays/dialog';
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
import { canUndoPatternDeletion, checkGridSize, checkPatternCount } from '@/features/plans';
import { playHaptic } from '@/lib/haptics';

function reportFailure(title: string, action: Promise<void>): void {
  action.catch(() => showAlert(title, 'This device may be out of space. Free some up, then try again.'));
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
  if ((await checkPatternCount(database)) && checkGridSize(document)) await restoreRecord(database, 'pattern', id);
}

/** After a downgrade the plan may refuse an Undo, so such a deletion needs a confirmation. */
async function confirmDeletion(database: UserDatabase, id: string): Promise<boolean> {
  const { document } = await loadPattern(database, id);
  if (await canUndoPatternDeletion(database, document)) return true;
  return requestConfirmation({
    title: `Delete “${document.name}”?`,
    message: 'It’s beyond what the Free plan holds, so you couldn’t bring it back right away without upgrading.',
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
