import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { getOutlineBounds } from '@/domain/grid/positions';
import { isPendant } from '@/domain/pendant/strand-edits';
import { getBoundsWithStrand } from '@/domain/pendant/strand-geometry';
import { getLineRect } from '@/domain/shape/lines';
import { getHandleInsets, useStrandGeometry } from '@/features/pendant';
import { SIZE, SPACING } from '@/lib/theme';
import { useGridViewport } from '@/rendering/grid/use-grid-viewport';
import { RULER_HEIGHT, RULER_WIDTH } from '@/rendering/grid/use-ruler-layer';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import type { PanelId } from '../actions';
import { useHasToolOptions } from '../components/tool-options';

/** The view reaches the outline and the strand. With the shape panel it also reaches the cells outside the outline. */
export function useEditorViewport(editor: Editor, panelId: PanelId | null, coveredHeight: number): ViewportController {
  const layout = useStore(editor.store, (state) => state.layout);
  const isCentered = useStore(editor.store, (state) => isPendant(state.pattern));
  const strand = useStrandGeometry(editor);
  const isShaping = panelId === 'shape';
  const content = useMemo(() => {
    const bodyBounds = isShaping
      ? getLineRect(layout, 'row', { index: 0, count: layout.height })
      : getOutlineBounds(layout);
    return getBoundsWithStrand(bodyBounds, strand?.beads ?? []);
  }, [layout, strand, isShaping]);
  const handleInsets = useMemo(
    () => getHandleInsets(layout, panelId ? null : strand, content),
    [layout, panelId, strand, content],
  );
  const optionsHeight = useHasToolOptions(editor) && !panelId ? SIZE.target + SPACING.small : 0;
  const insets = {
    top: RULER_HEIGHT + SPACING.tiny + handleInsets.top,
    left: RULER_WIDTH + SPACING.small,
    right: SPACING.section,
    bottom: coveredHeight + optionsHeight + handleInsets.bottom,
  };
  return useGridViewport(layout, insets, { content, isCentered, isTemporary: isShaping || panelId === 'repeat' });
}
