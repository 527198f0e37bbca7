/** Every editor command, once: the bars, the menu and the keyboard all read these objects. */
import Check from 'lucide-react-native/icons/check';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import Layers from 'lucide-react-native/icons/layers';
import Maximize from 'lucide-react-native/icons/maximize';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import Pipette from 'lucide-react-native/icons/pipette';
import Redo from 'lucide-react-native/icons/redo-2';
import Repeat from 'lucide-react-native/icons/repeat';
import Rows from 'lucide-react-native/icons/rows-3';
import Scissors from 'lucide-react-native/icons/scissors';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

import type { IconComponent } from '@/components/icon';
import {
  clearSelectedBeads,
  deselectAll,
  selectAll,
  trimFullSelection,
} from '@/domain/editor/selection/selection-commands';
import type { Editor, EditorState, ToolId } from '@/domain/editor/types';
import { playHaptic } from '@/lib/haptics';
import type { KeyPress } from '@/lib/key-press';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { copyToClipboard, cutToClipboard, mirrorSelection, pasteFromClipboard } from './selection-actions';

const ZOOM_STEP = 1.5;

export type PanelId = 'repeat' | 'reference' | 'shape';

export interface EditorContext {
  editor: Editor;
  controller: ViewportController;
  openPanel: (panelId: PanelId) => void;
}

export interface EditorAction {
  label: string;
  icon: IconComponent;
  shortcuts?: (Pick<KeyPress, 'key'> & Partial<KeyPress>)[];
  isEnabled?: (state: EditorState) => boolean;
  runAction: (context: EditorContext) => void;
}

function createToolAction(
  toolId: ToolId,
  label: string,
  icon: IconComponent,
  key: string,
): EditorAction & { toolId: ToolId } {
  const runAction = ({ editor }: EditorContext): void => {
    playHaptic('selection');
    editor.selectTool(toolId);
  };
  return { toolId, label, icon, shortcuts: [{ key }], runAction };
}

function hasSelection(state: EditorState): boolean {
  return state.selection !== null;
}

export const TOOL_ACTIONS = [
  createToolAction('pencil', 'Pencil', Pencil, 'p'),
  createToolAction('eraser', 'Eraser', Eraser, 'e'),
  createToolAction('fill', 'Fill', PaintBucket, 'f'),
  createToolAction('eyedropper', 'Eyedropper', Pipette, 'i'),
  createToolAction('line', 'Line', Slash, 'l'),
  createToolAction('rectangle', 'Rectangle', Square, 'r'),
  createToolAction('select', 'Select', SquareDashed, 's'),
];

export const ACTIONS = {
  undo: {
    label: 'Undo',
    icon: Undo,
    shortcuts: [{ key: 'z', hasCommand: true }],
    isEnabled: (state) => (state.overrideHistory ?? state).canUndo,
    runAction: ({ editor }) => editor.undoEdit(),
  },
  redo: {
    label: 'Redo',
    icon: Redo,
    shortcuts: [
      { key: 'z', hasCommand: true, hasShift: true },
      { key: 'y', hasCommand: true },
    ],
    isEnabled: (state) => (state.overrideHistory ?? state).canRedo,
    runAction: ({ editor }) => editor.redoEdit(),
  },
  selectAll: {
    label: 'Select all',
    icon: SquareDashed,
    shortcuts: [{ key: 'a', hasCommand: true }],
    runAction: ({ editor }) => selectAll(editor),
  },
  copy: {
    label: 'Copy',
    icon: Copy,
    shortcuts: [{ key: 'c', hasCommand: true }],
    isEnabled: hasSelection,
    runAction: ({ editor }) => copyToClipboard(editor),
  },
  cut: {
    label: 'Cut',
    icon: Scissors,
    shortcuts: [{ key: 'x', hasCommand: true }],
    isEnabled: hasSelection,
    runAction: ({ editor }) => cutToClipboard(editor),
  },
  paste: {
    label: 'Paste',
    icon: ClipboardPaste,
    shortcuts: [{ key: 'v', hasCommand: true }],
    runAction: ({ editor, controller }) => pasteFromClipboard(editor, controller),
  },
  mirror: {
    label: 'Mirror',
    icon: FlipHorizontal,
    shortcuts: [{ key: 'h' }],
    isEnabled: hasSelection,
    runAction: ({ editor }) => void mirrorSelection(editor, 'horizontal'),
  },
  flip: {
    label: 'Flip',
    icon: FlipVertical,
    shortcuts: [{ key: 'v' }],
    isEnabled: hasSelection,
    runAction: ({ editor }) => void mirrorSelection(editor, 'vertical'),
  },
  repeat: {
    label: 'Repeat',
    icon: Repeat,
    shortcuts: [{ key: 'd' }],
    isEnabled: hasSelection,
    runAction({ editor, openPanel }) {
      trimFullSelection(editor);
      openPanel('repeat');
    },
  },
  clear: {
    label: 'Clear',
    icon: Trash,
    shortcuts: [{ key: 'delete' }, { key: 'backspace' }],
    isEnabled: hasSelection,
    runAction: ({ editor }) => clearSelectedBeads(editor),
  },
  cancelPaste: { label: 'Cancel', icon: X, runAction: ({ editor }) => clearSelectedBeads(editor) },
  confirmPaste: {
    label: 'Place',
    icon: Check,
    shortcuts: [{ key: 'enter' }],
    isEnabled: (state) => state.floating !== null,
    runAction: ({ editor }) => deselectAll(editor),
  },
  reference: { label: 'Reference photo', icon: Layers, runAction: ({ openPanel }) => openPanel('reference') },
  shape: { label: 'Shape and size', icon: Rows, runAction: ({ openPanel }) => openPanel('shape') },
  fit: {
    label: 'Fit to screen',
    icon: Maximize,
    shortcuts: [{ key: '0' }],
    runAction: ({ controller }) => controller.fitContent(),
  },
  zoomIn: {
    label: 'Zoom in',
    icon: ZoomIn,
    shortcuts: [{ key: '+' }, { key: '+', hasShift: true }, { key: '=' }],
    runAction: ({ controller }) => controller.zoomBy(ZOOM_STEP),
  },
  zoomOut: {
    label: 'Zoom out',
    icon: ZoomOut,
    shortcuts: [{ key: '-' }],
    runAction: ({ controller }) => controller.zoomBy(1 / ZOOM_STEP),
  },
} satisfies Record<string, EditorAction>;
