/** The headless editor: gesture → tool → patch → store. */
import { createStore } from 'zustand/vanilla';

import { History } from './history';
import { getCenterAxes } from './symmetry';
import { buildGridLayout, hasSameLayout } from '../grid/grid-layout';
import { EMPTY_CELL, type Pattern } from '../pattern/types';
import { PAINT_TOOL_IDS, TOOLS } from './tools/tools';
import type { Draft, Editor, EditorState, ToolGesture } from './types';

function createInitialState(pattern: Pattern): EditorState {
  return {
    pattern,
    visiblePattern: pattern,
    layout: buildGridLayout(pattern),
    toolId: 'pencil',
    lastPaintToolId: 'pencil',
    overrideTool: null,
    overrideHistory: null,
    colorIndex: resolveColorIndex(pattern, EMPTY_CELL),
    isFillGlobal: false,
    isRectangleFilled: false,
    symmetry: { mode: 'off', ...getCenterAxes(pattern) },
    selection: null,
    floating: null,
    canUndo: false,
    canRedo: false,
  };
}

function resolveColorIndex({ colors }: Pattern, colorIndex: number): number {
  return colors.some((color) => color.index === colorIndex) ? colorIndex : (colors[0]?.index ?? EMPTY_CELL);
}

function getVisibleState(state: EditorState, visiblePattern: Pattern): Partial<EditorState> {
  const layout = hasSameLayout(state.visiblePattern, visiblePattern) ? state.layout : buildGridLayout(visiblePattern);
  return { visiblePattern, layout };
}

/** The selection and the symmetry axes are grid positions, so they reset when the grid changes. */
function getCommittedState(state: EditorState, pattern: Pattern): Partial<EditorState> {
  const isSameGrid = (['stitch', 'width', 'height', 'fringeStartRow'] as const).every(
    (field) => pattern[field] === state.pattern[field],
  );
  return {
    ...getVisibleState(state, pattern),
    pattern,
    colorIndex: resolveColorIndex(pattern, state.colorIndex),
    symmetry: isSameGrid ? state.symmetry : { ...state.symmetry, ...getCenterAxes(pattern) },
    selection: isSameGrid && !state.floating ? state.selection : null,
    floating: null,
  };
}

export function createEditor(initialPattern: Pattern): Editor {
  const store = createStore(() => createInitialState(initialPattern));
  const draftStore = createStore<Draft>(() => ({}));
  let history = new History();
  let gesture: ToolGesture | null = null;

  function commitPattern(pattern: Pattern): void {
    editor.cancelGesture();
    store.setState((state) => ({
      ...getCommittedState(state, pattern),
      canUndo: history.canUndo,
      canRedo: history.canRedo,
    }));
  }

  function finishGesture(outcome: 'commitGesture' | 'cancelGesture'): void {
    const finishedGesture = gesture;
    if (!finishedGesture) return;
    gesture = null;
    finishedGesture[outcome]?.();
    draftStore.setState({}, true);
  }

  const editor: Editor = {
    store,
    draftStore,
    applyEdit(edit, mergeKey) {
      const { pattern } = store.getState();
      const editedPattern = edit(pattern);
      commitPattern(history.recordEdit(pattern, editedPattern, mergeKey) ? editedPattern : pattern);
    },
    showPreview: (pattern) => store.setState((state) => getVisibleState(state, pattern ?? state.pattern)),
    undoEdit() {
      const { overrideHistory, pattern } = store.getState();
      if (overrideHistory) overrideHistory.undoEdit();
      else commitPattern(history.undoEdit(pattern));
    },
    redoEdit() {
      const { overrideHistory, pattern } = store.getState();
      if (overrideHistory) overrideHistory.redoEdit();
      else commitPattern(history.redoEdit(pattern));
    },
    loadPattern(pattern) {
      history = new History();
      commitPattern(pattern);
    },
    selectTool(toolId) {
      const state = store.getState();
      if (toolId === state.toolId) return;
      editor.cancelGesture();
      const lastPaintToolId = PAINT_TOOL_IDS.includes(toolId) ? toolId : state.lastPaintToolId;
      store.setState({ toolId, lastPaintToolId, selection: null, floating: null });
    },
    selectColor(colorIndex) {
      store.setState({ colorIndex });
      editor.selectTool(store.getState().lastPaintToolId);
    },
    beginGesture(pointer, tool) {
      editor.cancelGesture();
      const { overrideTool, toolId, pattern, visiblePattern } = store.getState();
      const activeTool = tool ?? overrideTool ?? (visiblePattern === pattern ? TOOLS[toolId] : null);
      gesture = activeTool?.(editor, pointer) ?? null;
      editor.moveGesture(pointer);
    },
    moveGesture(point) {
      const draft = gesture?.movePointer(point);
      if (draft) draftStore.setState(draft, true);
    },
    endGesture: () => finishGesture('commitGesture'),
    cancelGesture: () => finishGesture('cancelGesture'),
  };
  return editor;
}
