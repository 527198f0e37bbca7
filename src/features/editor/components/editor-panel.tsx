import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ReferencePanel } from '@/features/reference';
import { ShapePanel } from '@/features/shape';

import type { EditorContext, PanelId } from '../actions';
import { RepeatPanel } from './repeat-panel';

interface EditorPanelProps {
  panelId: PanelId;
  context: EditorContext;
  onClose: () => void;
}

export function EditorPanel({ panelId, context, onClose }: EditorPanelProps): ReactNode {
  const { editor, controller } = context;
  const selection = useStore(editor.store, (state) => state.selection);
  switch (panelId) {
    case 'repeat':
      return (
        selection && <RepeatPanel editor={editor} controller={controller} selection={selection} onClose={onClose} />
      );
    case 'reference':
      return <ReferencePanel editor={editor} controller={controller} onClose={onClose} />;
    case 'shape':
      return <ShapePanel editor={editor} controller={controller} onClose={onClose} />;
  }
}
