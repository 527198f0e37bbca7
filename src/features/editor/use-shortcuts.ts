import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import type { KeyPress } from '@/lib/key-press';
import { useKeyPress } from '@/lib/use-key-press';

import { ACTIONS, type EditorAction, type EditorContext, TOOL_ACTIONS } from './actions';

export const SHORTCUT_ACTIONS = [...TOOL_ACTIONS, ...Object.values<EditorAction>(ACTIONS)].filter(
  (action) => action.shortcuts,
);

function matchesKeyPress({ shortcuts = [] }: EditorAction, keyPress: KeyPress): boolean {
  return shortcuts.some(
    ({ key, hasCommand = false, hasShift = false }) =>
      key === keyPress.key && hasCommand === keyPress.hasCommand && hasShift === keyPress.hasShift,
  );
}

export function useShortcuts(context: EditorContext): void {
  useKeyPress((keyPress) => {
    const action = SHORTCUT_ACTIONS.find((candidate) => matchesKeyPress(candidate, keyPress));
    if (!action || action.isEnabled?.(context.editor.store.getState()) === false) return false;
    action.runAction(context);
    return true;
  }, useIsScreenActive());
}
