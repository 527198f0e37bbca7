/** What the user can do to the whole color list of the open pattern. Each command is at most one undo step. */
import { showToast } from '@/components/overlays/toast';
import type { UserDatabase } from '@/data/database/user-database';
import { importColors, linkPalette, listUsedColors, removeUnusedColors } from '@/domain/color/pattern-color-edits';
import type { Editor } from '@/domain/editor/types';
import { formatCount } from '@/domain/text';
import { showUndoToast } from '@/features/color-picker';
import { promptAddPalette, requestPaletteImport } from '@/features/palettes';

export async function promptImportColors(editor: Editor): Promise<void> {
  const { pattern } = editor.store.getState();
  const paletteImport = await requestPaletteImport(pattern.colors, listUsedColors(pattern));
  if (!paletteImport) return;
  editor.applyEdit((current) => importColors(current, paletteImport));
  showUndoToast(editor, `${formatCount(paletteImport.colors.length, 'color')} added`);
}

export async function promptSaveAsPalette(editor: Editor, database: UserDatabase): Promise<void> {
  const { pattern } = editor.store.getState();
  const paletteId = await promptAddPalette(database, pattern);
  if (paletteId === null) return;
  editor.applyEdit((current) => linkPalette(current, paletteId));
  showToast('Saved to your palettes');
}

export function pruneColors(editor: Editor): void {
  editor.applyEdit(removeUnusedColors);
  showUndoToast(editor, 'Unused colors removed');
}
