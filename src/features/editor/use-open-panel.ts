import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { requestConfirmation } from '@/components/overlays/dialog';
import { useIsScreenActive } from '@/components/overlays/use-is-screen-active';
import { deselectAll } from '@/domain/editor/selection/selection-commands';
import type { Editor } from '@/domain/editor/types';
import { selectStrandBead, useSelectedBead } from '@/features/pendant';
import { useDismissRequest } from '@/lib/use-dismiss-request';

import type { PanelId } from './actions';

/** Calls `leavePanel` at once, or after a confirmation if the open panel has changes that are not applied. */
export function confirmLeavingPanel(editor: Editor, leavePanel: () => void): void {
  if (!editor.store.getState().overrideHistory?.canUndo) {
    leavePanel();
    return;
  }
  void requestConfirmation({
    title: 'Discard these changes?',
    message: 'They aren’t applied to the pattern yet.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  }).then((isConfirmed) => isConfirmed && leavePanel());
}

/** Holds the open panel. Choosing a tool closes it. Android's back button and Escape close it, and then deselect. */
export function useOpenPanel(editor: Editor): [PanelId | null, (panelId: PanelId | null) => void] {
  const [panelId, setPanelId] = useState<PanelId | null>(null);
  const hasSelection = useStore(editor.store, (state) => state.selection !== null);
  const hasSelectedBead = useSelectedBead(editor) !== undefined;
  const isActive = useIsScreenActive();

  function changePanel(nextPanelId: PanelId | null): void {
    if (nextPanelId !== panelId) confirmLeavingPanel(editor, () => setPanelId(nextPanelId));
  }

  useDismissRequest(
    () => (panelId ? changePanel(null) : deselectAll(editor)),
    isActive && (panelId !== null || hasSelection),
  );
  useDismissRequest(() => selectStrandBead(null), isActive && hasSelectedBead);

  useEffect(
    () =>
      editor.store.subscribe((state, previousState) => {
        if (state.toolId !== previousState.toolId || (panelId === 'repeat' && !state.selection)) {
          confirmLeavingPanel(editor, () => setPanelId(null));
        }
      }),
    [editor, panelId],
  );

  return [panelId, changePanel];
}
