import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';

import { requestConfirmation } from '@/components/overlays/dialog';
import { openMenu } from '@/components/overlays/menu';
import { requestName } from '@/components/overlays/name-dialog';
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import { countRecords, listRecords, type StoredRecord } from '@/data/records/read-records';
import { deleteRecord, restoreRecord, saveRecord } from '@/data/records/write-records';
import type { Palette } from '@/domain/color/types';
import { createCopyName } from '@/domain/copy-name';
import { canAddPalette, FREE_PALETTE_COUNT, type Plan } from '@/domain/plans/limits';
import { checkPaletteCount } from '@/features/plans';
import { playHaptic } from '@/lib/haptics';

import { addPalette, showSaveFailure } from './api';

/** Asks for a name and stores `palette` under it. Resolves to its id, or to null if it was cancelled or refused. */
export async function promptAddPalette(database: UserDatabase, { name, colors }: Palette): Promise<string | null> {
  if (!(await checkPaletteCount(database).catch(showSaveFailure))) return null;
  const chosenName = await requestName({ title: 'New palette', initialName: name, confirmLabel: 'Create' });
  return chosenName === null ? null : addPalette(database, { name: chosenName, colors });
}

export async function createPalette(database: UserDatabase): Promise<void> {
  const id = await promptAddPalette(database, { name: 'My palette', colors: [] });
  if (id !== null) router.navigate(`/palette/${id}`);
}

export async function duplicatePalette(database: UserDatabase, { name, colors }: Palette): Promise<void> {
  const existingNames = (await listRecords(database, 'palette')).map(({ document }) => document.name);
  const id = await addPalette(database, { name: createCopyName(name, existingNames), colors });
  if (id !== null) router.navigate(`/palette/${id}`);
}

async function renamePalette(database: UserDatabase, { id, document, revision }: StoredRecord<Palette>): Promise<void> {
  const name = await requestName({ title: 'Rename palette', initialName: document.name, confirmLabel: 'Save' });
  if (name !== null && name !== document.name)
    await saveRecord(database, 'palette', id, { ...document, name }, revision);
}

async function restorePalette(database: UserDatabase, id: string): Promise<void> {
  if (await checkPaletteCount(database)) await restoreRecord(database, 'palette', id);
}

/** After a downgrade the plan may refuse an Undo, so such a deletion needs a confirmation. */
async function confirmDeletion(database: UserDatabase, plan: Plan, name: string): Promise<boolean> {
  if (canAddPalette(plan, (await countRecords(database, 'palette')) - 1)) return true;
  return requestConfirmation({
    title: `Delete “${name}”?`,
    message: `The Free plan holds ${FREE_PALETTE_COUNT} palettes, so you couldn’t bring it back without upgrading.`,
    confirmLabel: 'Delete palette',
    isDestructive: true,
  });
}

async function deletePalette(
  database: UserDatabase,
  plan: Plan,
  { id, document }: StoredRecord<Palette>,
): Promise<void> {
  if (!(await confirmDeletion(database, plan, document.name))) return;
  await deleteRecord(database, 'palette', id);
  playHaptic('warning');
  showToast(`Deleted “${document.name}”`, {
    label: 'Undo',
    onPress: () => void restorePalette(database, id).catch(showSaveFailure),
  });
}

export function openPaletteMenu(database: UserDatabase, plan: Plan, record: StoredRecord<Palette>): void {
  openMenu(record.document.name, [
    { label: 'Rename', icon: PencilLine, onPress: () => void renamePalette(database, record).catch(showSaveFailure) },
    {
      label: 'Duplicate',
      icon: Copy,
      onPress: () => void duplicatePalette(database, record.document).catch(showSaveFailure),
    },
    {
      label: 'Delete',
      icon: Trash,
      isDestructive: true,
      onPress: () => void deletePalette(database, plan, record).catch(showSaveFailure),
    },
  ]);
}
