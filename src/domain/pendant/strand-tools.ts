/** The gestures on a pendant's strand: painting its beads and dragging its ends. */
import { listEdgeBeads, setAnchor, type StrandEnd } from './anchors';
import { changeStrandBeads, getStrandKind } from './strand-edits';
import { findStrandPosition } from './strand-geometry';
import { isAxisActive } from '../editor/symmetry';
import { beginColorReplacement } from '../editor/tools/global-fill';
import type { Editor, EditorState, Pointer, ToolGesture } from '../editor/types';
import { isInsideOutline } from '../grid/grid-layout';
import { findNearestPoint, measureDistance } from '../grid/points';
import { findCellAt, type GridPoint } from '../grid/positions';
import { EMPTY_CELL, type PendantBead } from '../pattern/types';
import { layoutStrand } from '../piece/strand';

/** Lists the positions of the unbroken run of one color around `position`. */
function listRunPositions(beads: PendantBead[], position: number): number[] {
  const { colorIndex } = beads[position];
  let [first, last] = [position, position];
  while (beads[first - 1]?.colorIndex === colorIndex) first -= 1;
  while (beads[last + 1]?.colorIndex === colorIndex) last += 1;
  return beads.slice(first, last + 1).map((bead) => bead.position);
}

/** Left-right symmetry mirrors the two sides of a loop. */
function addMirroredPositions({ pattern, symmetry }: EditorState, positions: number[]): number[] {
  const isMirrored = isAxisActive(symmetry.mode, 'columnSum') && getStrandKind(pattern.pendantAnchors) === 'loop';
  const lastPosition = pattern.pendantBeads.length - 1;
  return isMirrored ? positions.flatMap((position) => [position, lastPosition - position]) : positions;
}

/** Paints each strand bead under the pointer. The eraser empties it, and a fill takes its run or its whole color. */
export function beginStrandStroke(editor: Editor, pointer: Pointer): ToolGesture {
  const state = editor.store.getState();
  const { layout, toolId } = state;
  const pressedBead = findStrandBead(editor, pointer);
  if (pressedBead && toolId === 'fill' && state.isFillGlobal) {
    return beginColorReplacement(editor, pressedBead.colorIndex);
  }
  const colorIndex = toolId === 'eraser' ? EMPTY_CELL : state.colorIndex;
  const beads = layoutStrand(state.pattern, layout);
  let { pattern } = state;
  let lastPosition = -1;
  return {
    movePointer(point) {
      const position = findStrandPosition(beads, layout, point);
      if (position === -1 || position === lastPosition) return null;
      lastPosition = position;
      const positions = toolId === 'fill' ? listRunPositions(state.pattern.pendantBeads, position) : [position];
      pattern = changeStrandBeads(pattern, addMirroredPositions(state, positions), { colorIndex });
      return { strand: pattern };
    },
    commitGesture: () => editor.applyEdit(() => pattern),
  };
}

/** Returns the strand bead at `point`. While a panel previews a change or holds the canvas, there is none. */
export function findStrandBead(editor: Editor, point: GridPoint): PendantBead | undefined {
  const { pattern, visiblePattern, layout, overrideTool } = editor.store.getState();
  if (overrideTool || visiblePattern !== pattern) return undefined;
  return pattern.pendantBeads[findStrandPosition(layoutStrand(pattern, layout), layout, point)];
}

/** Drags `end`. On the body, or within `pointer.hitRadius` of it, it snaps to an edge bead. Elsewhere it is free. */
export function beginAnchorDrag(editor: Editor, pointer: Pointer, end: StrandEnd): ToolGesture {
  const { pattern, layout } = editor.store.getState();
  const edgeBeads = listEdgeBeads(layout);
  const snapDistance = pointer.hitRadius + Math.max(layout.columnPitch, layout.rowPitch) / 2;
  let anchor = pattern.pendantAnchors[end];
  return {
    movePointer(point) {
      const bead = findNearestPoint(edgeBeads, point);
      const isOnBody = isInsideOutline(layout, findCellAt(layout, point));
      const cell = bead && (isOnBody || measureDistance(bead, point) <= snapDistance) ? bead.cell : null;
      if (cell === anchor) return null;
      anchor = cell;
      return { strand: setAnchor(pattern, end, anchor) };
    },
    commitGesture: () => editor.applyEdit((current) => setAnchor(current, end, anchor)),
  };
}
