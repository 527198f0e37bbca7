import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Editor } from '@/domain/editor/types';
import { STRAND_ENDS } from '@/domain/pendant/anchors';
import { placeHandles } from '@/domain/pendant/handle-placement';
import type { StrandGeometry } from '@/domain/pendant/strand-geometry';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { selectStrandBead } from '../store';
import { useFollowStrand } from '../use-follow-strand';
import { useStrandGeometry } from '../use-strand-geometry';
import { LoopHandle } from './loop-handle';

interface LoopHandlesProps {
  editor: Editor;
  controller: ViewportController;
}

function PlacedHandles({ editor, controller, geometry }: LoopHandlesProps & { geometry: StrandGeometry }): ReactNode {
  const layout = useStore(editor.store, (state) => state.layout);
  const anchors = useStore(editor.store, (state) => state.visiblePattern.pendantAnchors);
  const placements = useMemo(() => placeHandles(layout, geometry), [layout, geometry]);
  useFollowStrand(geometry, controller);
  // The selection lasts as long as the strand can be edited. The menu cannot clear it, as docking remounts the menu.
  useEffect(() => () => selectStrandBead(null), []);
  return (
    <View style={styles.overlay}>
      {STRAND_ENDS.map((end) => (
        <LoopHandle
          key={end}
          editor={editor}
          controller={controller}
          end={end}
          anchor={anchors[end]}
          tip={geometry.tips[end]}
          placement={placements[end]}
        />
      ))}
    </View>
  );
}

/** Lies over the canvas, with one handle for each end of the strand. */
export function LoopHandles(props: LoopHandlesProps): ReactNode {
  const geometry = useStrandGeometry(props.editor);
  return geometry && props.controller.size.width > 0 && <PlacedHandles {...props} geometry={geometry} />;
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
