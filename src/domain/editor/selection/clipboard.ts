import { copyColor, findMatchingColor } from '../../color/color-list';
import type { Color } from '../../color/types';
import { clampNumber } from '../../math';
import { createElementId } from '../../pattern/element-id';
import type { Cell } from '../../pattern/types';
import type { Editor } from '../types';
import type { Fragment } from './fragment';
import { listNearestPlacements, type Placement } from './placement';
import type { Selection } from './selection';
import { commitFloating, liftSelection } from './selection-commands';

/** Carries its colors, so that it can be pasted into another pattern. */
export interface ClipboardContent {
  fragment: Fragment;
  placement: Placement;
  colors: Color[];
}

export function copySelection(editor: Editor, selection: Selection): ClipboardContent {
  const { fragment, placement, basePattern } = liftSelection(editor, selection);
  const usedIndexes = new Set(fragment.colorIndexes);
  return { fragment, placement, colors: basePattern.colors.filter((color) => usedIndexes.has(color.index)) };
}

/** Returns null if `targetColors` has no room for the colors that it lacks. */
function mergeColors(targetColors: Color[], sourceColors: Color[]): { colors: Color[]; indexMap: number[] } | null {
  const colors = [...targetColors];
  const indexMap: number[] = [];
  for (const source of sourceColors) {
    const color = findMatchingColor(targetColors, source) ?? copyColor(colors, source);
    if (!color) return null;
    if (!colors.includes(color)) colors.push(color);
    indexMap[source.index] = color.index;
  }
  return { colors, indexMap };
}

/**
 * Floats `content` at the selection, or around `center` if there is none.
 * Returns false, and changes nothing, if the pattern would exceed `MAX_COLOR_COUNT`.
 */
export function pasteContent(editor: Editor, content: ClipboardContent, center: Cell): boolean {
  const { pattern, layout, selection } = editor.store.getState();
  const merged = mergeColors(pattern.colors, content.colors);
  if (!merged) return false;
  const fragment = {
    ...content.fragment,
    colorIndexes: content.fragment.colorIndexes.map((index) => merged.indexMap[index]),
  };
  const { left, top, right, bottom } = fragment.bounds;
  const targetLeft = selection?.left ?? 2 * center.column - (right - left) / 2;
  const targetTop = selection?.top ?? 2 * center.row - (bottom - top) / 2;
  const [placement] = listNearestPlacements(layout, fragment, {
    ...content.placement,
    offsetX: clampStart(targetLeft, right - left, layout.width) - left,
    offsetY: clampStart(targetTop, bottom - top, layout.height) - top,
  });
  editor.selectTool('select');
  commitFloating(editor, {
    fragment,
    placement,
    basePattern: { ...pattern, colors: merged.colors },
    mirrorOrigin: null,
    paste: { mergeKey: createElementId(), previousPattern: pattern },
  });
  return true;
}

/** Keeps a span of half beads that begins at `start` within `lineCount` lines. */
function clampStart(start: number, span: number, lineCount: number): number {
  return clampNumber(start, 0, 2 * Math.max(lineCount - 1 - Math.floor(span / 2), 0));
}
