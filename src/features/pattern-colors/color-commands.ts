/** What the user can do to one color of the open pattern. Each command is at most one undo step. */
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';

import { requestChoice, showAlert } from '@/components/overlays/dialog';
import { removeColor, replaceColor, setColor } from '@/domain/color/pattern-color-edits';
import type { Color } from '@/domain/color/types';
import { PAINT_TOOL_IDS } from '@/domain/editor/tools/tools';
import type { Editor } from '@/domain/editor/types';
import { countBeads } from '@/domain/pattern/count-beads';
import { EMPTY_CELL, type Pattern } from '@/domain/pattern/types';
import { formatCount } from '@/domain/text';
import {
  type ColorAction,
  openColorForm,
  openNewColorForm,
  requestColorChoice,
  showUndoToast,
} from '@/features/color-picker';
import { playHaptic } from '@/lib/haptics';

function countColorBeads(pattern: Pattern, color: Color): number {
  return countBeads(pattern).get(color.index) ?? 0;
}

function requestReplacement(pattern: Pattern, color: Color): Promise<Color | null> {
  return requestColorChoice({
    title: `Replace ${color.name}`,
    message: `Choose the new color for its ${formatCount(countColorBeads(pattern, color), 'bead')}.`,
    colors: pattern.colors.filter(({ index }) => index !== color.index),
  });
}

async function promptReplaceColor(editor: Editor, color: Color): Promise<void> {
  const replacement = await requestReplacement(editor.store.getState().pattern, color);
  if (!replacement) return;
  editor.applyEdit((pattern) => replaceColor(pattern, color.index, replacement.index));
  showUndoToast(editor, `${color.name} replaced with ${replacement.name}`);
}

/** Resolves to the color index that the beads of a removed `color` take, or to null if the user cancels. */
async function requestReplacementIndex(pattern: Pattern, color: Color): Promise<number | null> {
  const beadCount = countColorBeads(pattern, color);
  if (beadCount === 0) return EMPTY_CELL;
  const choice = await requestChoice({
    title: `Remove ${color.name}?`,
    message: `This pattern has ${formatCount(beadCount, 'bead')} in this color.`,
    choices: [
      { label: 'Use another color', value: 'replace' },
      { label: `Clear ${formatCount(beadCount, 'bead')}`, value: 'clear', variant: 'danger' },
    ],
  });
  if (choice === 'replace') return (await requestReplacement(pattern, color))?.index ?? null;
  return choice === 'clear' ? EMPTY_CELL : null;
}

async function promptRemoveColor(editor: Editor, color: Color): Promise<void> {
  const { pattern } = editor.store.getState();
  if (pattern.colors.length === 1) {
    showAlert('This is the only color', 'A pattern needs one color to draw with. Add another one first.');
    return;
  }
  const replacementIndex = await requestReplacementIndex(pattern, color);
  if (replacementIndex === null) return;
  editor.applyEdit((current) => removeColor(current, color.index, replacementIndex));
  showUndoToast(editor, `${color.name} removed`);
}

export function listColorActions(editor: Editor, color: Color): ColorAction[] {
  const { pattern } = editor.store.getState();
  const canReplace = pattern.colors.length > 1 && countColorBeads(pattern, color) > 0;
  const replaceAction = { label: 'Replace', icon: Replace, onPress: () => void promptReplaceColor(editor, color) };
  return [
    ...(canReplace ? [replaceAction] : []),
    { label: 'Remove', icon: Trash, isDestructive: true, onPress: () => void promptRemoveColor(editor, color) },
  ];
}

export function promptAddColor(editor: Editor): void {
  openNewColorForm(editor.store.getState().pattern.colors, (color) => {
    editor.applyEdit((pattern) => setColor(pattern, color));
    editor.selectColor(color.index);
  });
}

export function promptEditColor(editor: Editor, color: Color): void {
  const { pattern } = editor.store.getState();
  openColorForm({
    colors: pattern.colors,
    color,
    actions: listColorActions(editor, color),
    onPreview: (hex) => editor.showPreview(hex === null ? null : setColor(pattern, { ...color, hex })),
    onSave: (editedColor) => editor.applyEdit((current) => setColor(current, editedColor)),
  });
}

export function selectColor(editor: Editor, color: Color): void {
  playHaptic('selection');
  editor.selectColor(color.index);
}

/** A tap selects `color`, or edits it if a paint tool already draws with it. */
export function selectOrEditColor(editor: Editor, color: Color): void {
  const { colorIndex, toolId } = editor.store.getState();
  if (colorIndex === color.index && PAINT_TOOL_IDS.includes(toolId)) promptEditColor(editor, color);
  else selectColor(editor, color);
}
