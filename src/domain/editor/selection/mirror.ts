import type { Editor } from '../types';
import type { FloatingFragment } from './fragment';
import { listNearestPlacements, type Placement } from './placement';
import { type Selection, visitSelectedCells } from './selection';
import { commitFloating, liftSelection, stampFloating } from './selection-commands';

/** `horizontal` exchanges left and right; `vertical` exchanges top and bottom. */
export type Direction = 'horizontal' | 'vertical';

export interface MirrorPlan {
  /** Beads that would leave the outline. */
  outsideCount: number;
  applyMirror: () => void;
}

export function flipPlacement(placement: Placement, direction: Direction): Placement {
  return direction === 'horizontal'
    ? { ...placement, isFlippedX: !placement.isFlippedX }
    : { ...placement, isFlippedY: !placement.isFlippedY };
}

function createPlan(editor: Editor, floating: FloatingFragment, maxOutsideCount?: number): MirrorPlan {
  const { cells, outsideCount } = stampFloating(editor, floating, maxOutsideCount);
  return { outsideCount, applyMirror: () => commitFloating(editor, floating, { cells, outsideCount }) };
}

/** Mirrors in place where that keeps the shape, else half a bead down or right, unless only the other side fits. */
export function planMirror(editor: Editor, selection: Selection, direction: Direction): MirrorPlan {
  const floating = liftSelection(editor, selection);
  const mirrorOrigin = floating.mirrorOrigin ?? floating.placement;
  const { offsetX, offsetY } = mirrorOrigin;
  const target = { ...flipPlacement(floating.placement, direction), offsetX, offsetY };
  const [nearest, alternative] = listNearestPlacements(editor.store.getState().layout, floating.fragment, target);
  const plan = createPlan(editor, { ...floating, placement: nearest, mirrorOrigin });
  const isInPlace = nearest.offsetX === offsetX && nearest.offsetY === offsetY;
  if (isInPlace || plan.outsideCount === 0) return plan;
  const alternativePlan = createPlan(editor, { ...floating, placement: alternative, mirrorOrigin }, 0);
  return alternativePlan.outsideCount === 0 ? alternativePlan : plan;
}

/** Reverses the selected cells of each row or column in place. It loses no bead, but ignores the grid's offset. */
export function reverseSelection(editor: Editor, selection: Selection, direction: Direction): void {
  const { layout, pattern } = editor.store.getState();
  const lines: number[][] = [];
  visitSelectedCells(layout, selection, (index) => {
    const lineIndex = direction === 'horizontal' ? Math.floor(index / layout.width) : index % layout.width;
    (lines[lineIndex] ??= []).push(index);
  });
  const cells = pattern.cells.slice();
  lines.forEach((indexes) => {
    indexes.forEach((index, position) => {
      cells[index] = pattern.cells[indexes[indexes.length - 1 - position]];
    });
  });
  editor.applyEdit(() => ({ ...pattern, cells }));
  editor.store.setState({ selection });
}
