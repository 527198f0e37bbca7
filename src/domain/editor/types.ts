import type { StoreApi } from 'zustand/vanilla';

import type { Symmetry } from './symmetry';
import type { GridLayout } from '../grid/grid-layout';
import type { GridPoint } from '../grid/positions';
import type { Pattern, ReferenceTransform } from '../pattern/types';
import type { RowRange } from '../shape/sections';
import type { FloatingFragment } from './selection/fragment';
import type { Selection } from './selection/selection';

export type ToolId = 'pencil' | 'eraser' | 'fill' | 'eyedropper' | 'line' | 'rectangle' | 'select';

export interface EditorState {
  /** The committed document, which history and autosave follow. */
  pattern: Pattern;
  /** What the canvas shows: `pattern`, or the argument of `showPreview`. */
  visiblePattern: Pattern;
  /** The layout of `visiblePattern`. */
  layout: GridLayout;
  toolId: ToolId;
  /** The tool that picking a color returns to. */
  lastPaintToolId: ToolId;
  /** Receives gestures instead of `toolId`, for example while a panel edits the outline. */
  overrideTool: Tool | null;
  /** Receives undo and redo instead of the pattern's history, while a panel holds changes that are not applied yet. */
  overrideHistory: { canUndo: boolean; canRedo: boolean; undoEdit(): void; redoEdit(): void } | null;
  colorIndex: number;
  /** The fill tool recolors every matching bead, not only the connected ones. */
  isFillGlobal: boolean;
  isRectangleFilled: boolean;
  symmetry: Symmetry;
  selection: Selection | null;
  /** `outsideCount` is the number of its beads that lie outside the outline. */
  floating: (FloatingFragment & { outsideCount: number }) | null;
  canUndo: boolean;
  canRedo: boolean;
}

/** The effect of an unfinished gesture. It changes with each pointer move, so the canvas reads it outside React. */
export interface Draft {
  cells?: Uint16Array;
  /** Outside these rows, `cells` equals the pattern's cells. */
  paintedRows?: RowRange;
  outline?: Uint8Array;
  /** 1 for each cell that a mask stroke shows as cut away. */
  cutOutline?: Uint8Array;
  strand?: Pick<Pattern, 'pendantBeads' | 'pendantAnchors'>;
  selection?: Selection;
  symmetry?: Symmetry;
  referenceTransform?: ReferenceTransform;
  measurement?: { columnCount: number; rowCount: number; beadCount?: number };
}

export interface Pointer extends GridPoint {
  /** Millimeters within which the pointer grabs a handle. */
  hitRadius: number;
}

/** One press of a tool. It changes nothing before `commitGesture`, so dropping it cancels it. */
export interface ToolGesture {
  /** Also receives the first point. Returns null if the draft is unchanged. */
  movePointer(point: GridPoint): Draft | null;
  commitGesture(): void;
  /** For a gesture that has effects besides its draft. */
  cancelGesture?(): void;
}

/** Returns null to ignore the press. */
export type Tool = (editor: Editor, pointer: Pointer) => ToolGesture | null;

export interface Editor {
  store: StoreApi<EditorState>;
  draftStore: StoreApi<Draft>;
  /** The one way to change the pattern. It is one undo step, shared by consecutive edits with the same `mergeKey`. */
  applyEdit(edit: (pattern: Pattern) => Pattern, mergeKey?: string): void;
  /** Shows `pattern` without committing it. Null, like any edit, returns to the committed pattern. */
  showPreview(pattern: Pattern | null): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Replaces the document and clears the history. */
  loadPattern(pattern: Pattern): void;
  selectTool(toolId: ToolId): void;
  selectColor(colorIndex: number): void;
  /** Starts a gesture of `tool`, which defaults to the current one. */
  beginGesture(pointer: Pointer, tool?: Tool): void;
  moveGesture(point: GridPoint): void;
  endGesture(): void;
  cancelGesture(): void;
}
