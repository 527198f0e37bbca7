import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FloatingBar } from '@/components/card';
import { Text } from '@/components/text';
import type { EditorState } from '@/domain/editor/types';
import { SPACING } from '@/lib/theme';

import { ACTIONS, type EditorAction, type EditorContext } from '../actions';
import { ActionLabelButton } from './action-buttons';

interface BarContent {
  hint?: string;
  actions: EditorAction[];
}

const NO_SELECTION: BarContent = { hint: 'Drag over beads to select', actions: [ACTIONS.selectAll, ACTIONS.paste] };
const PASTING: BarContent = {
  hint: 'Drag to move',
  actions: [ACTIONS.mirror, ACTIONS.flip, ACTIONS.cancelPaste, ACTIONS.confirmPaste],
};
const SELECTED: BarContent = {
  actions: [ACTIONS.copy, ACTIONS.cut, ACTIONS.paste, ACTIONS.mirror, ACTIONS.flip, ACTIONS.repeat, ACTIONS.clear],
};

function getBarContent({ selection, floating }: EditorState): BarContent {
  if (floating?.paste) return PASTING;
  return selection ? SELECTED : NO_SELECTION;
}

export function SelectionBar({ context }: { context: EditorContext }): ReactNode {
  const { hint, actions } = useStore(context.editor.store, getBarContent);
  return (
    <FloatingBar style={styles.bar}>
      {hint ? (
        <Text variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.2} style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {actions.map((action) => (
        <ActionLabelButton key={action.label} action={action} context={context} />
      ))}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.small },
  hint: { flexGrow: 1, flexShrink: 1, paddingLeft: SPACING.gap },
});
