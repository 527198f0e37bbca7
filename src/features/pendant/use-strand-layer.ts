import type { SkCanvas } from '@shopify/react-native-skia';
import { useLayoutEffect, useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useTheme } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import type { GridPoint } from '@/domain/grid/positions';
import { STRAND_ENDS } from '@/domain/pendant/anchors';
import { buildStrandGeometry } from '@/domain/pendant/strand-geometry';
import { type CanvasLayer, drawWithPaint } from '@/rendering/canvas/canvas-layer';
import {
  buildDrawableBeads,
  type DrawableBead,
  drawStrandBead,
  type StrandAppearance,
} from '@/rendering/grid/draw-strand';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { useSelectedBead } from './store';

/** In millimeters. */
const THREAD_WIDTH = 0.1;
const RING_WIDTH = 0.16;

interface StrandScene {
  beads: DrawableBead[];
  thread: GridPoint[];
  /** The centers of the beads that a handle is being dragged onto. */
  dropTargets: GridPoint[];
}

/** Follows the pattern, and the strand of a gesture without a React render. */
function useStrandScene(editor: Editor, appearance: StrandAppearance): SharedValue<StrandScene | null> {
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const scene = useSharedValue<StrandScene | null>(null);
  useLayoutEffect(() => {
    function updateScene(): void {
      const { pendantBeads, pendantAnchors } = editor.draftStore.getState().strand ?? pattern;
      const geometry = buildStrandGeometry({ pendantBeads, pendantAnchors }, layout);
      const movedEnds = STRAND_ENDS.filter(
        (end) => pendantAnchors[end] && pendantAnchors[end] !== pattern.pendantAnchors[end],
      );
      scene.set(
        geometry && {
          beads: buildDrawableBeads(geometry.beads, pattern, appearance),
          thread: [geometry.tips.start, ...geometry.beads, geometry.tips.end],
          dropTargets: movedEnds.map((end) => geometry.tips[end]),
        },
      );
    }
    updateScene();
    return editor.draftStore.subscribe((draft, previousDraft) => {
      if (draft.strand !== previousDraft.strand) updateScene();
    });
  }, [editor, pattern, layout, appearance, scene]);
  return scene;
}

/** Draws the strand on its thread, with a ring around the selected bead. It belongs after the grid layer. */
export function useStrandLayer(
  editor: Editor,
  { viewport }: ViewportController,
  { backgroundColor, emptyCellColor, hasSymbols }: StrandAppearance,
): CanvasLayer {
  const { accent, borderStrong } = useTheme().colors;
  const selectedPosition = useSelectedBead(editor)?.position ?? -1;
  const dropRadius = useStore(editor.store, (state) => state.layout.beadDiameter);
  const scene = useStrandScene(
    editor,
    useMemo(() => ({ backgroundColor, emptyCellColor, hasSymbols }), [backgroundColor, emptyCellColor, hasSymbols]),
  );
  return useMemo(() => {
    const pixelRatio = PixelRatio.get();
    const drawLayer = (canvas: SkCanvas): void => {
      'worklet';
      const currentScene = scene.get();
      if (!currentScene) return;
      const { beads, thread, dropTargets } = currentScene;
      const { x, y, scale } = viewport.get();
      canvas.save();
      canvas.translate(x, y);
      canvas.scale(scale, scale);
      drawWithPaint({ color: borderStrong, strokeWidth: THREAD_WIDTH }, (paint) => {
        thread.slice(1).forEach((end, index) => canvas.drawLine(thread[index].x, thread[index].y, end.x, end.y, paint));
      });
      for (const bead of beads) drawStrandBead(canvas, bead, 1 / (scale * pixelRatio));
      drawWithPaint({ color: accent, strokeWidth: RING_WIDTH }, (paint) => {
        const bead = beads[selectedPosition];
        if (bead) canvas.drawCircle(bead.x, bead.y, bead.radius + RING_WIDTH, paint);
        for (const target of dropTargets) canvas.drawCircle(target.x, target.y, dropRadius, paint);
      });
      canvas.restore();
    };
    return { drawLayer, inputs: [viewport, scene] };
  }, [accent, borderStrong, selectedPosition, dropRadius, viewport, scene]);
}
