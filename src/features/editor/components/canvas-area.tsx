import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SIZE, SPACING } from '@/lib/theme';
import { RULER_HEIGHT } from '@/rendering/grid/use-ruler-layer';

import { CanvasReadout } from './canvas-readout';
import { FirstUseHint } from './gesture-list';
import type { EditorLayoutProps } from './layout-props';
import { RectangleOptions } from './rectangle-options';
import { EditorCanvas } from '../canvas/editor-canvas';

interface CanvasAreaProps extends Pick<EditorLayoutProps, 'context' | 'notice' | 'panel' | 'onCoveredHeightChange'> {
  backgroundColor: string;
  bottomPadding: number;
  /** The controls that float over the bottom of the canvas. */
  children: ReactNode;
}

/** The canvas and everything that floats over it. */
export function CanvasArea({
  context,
  notice,
  panel,
  onCoveredHeightChange,
  backgroundColor,
  bottomPadding,
  children,
}: CanvasAreaProps): ReactNode {
  const toolId = useStore(context.editor.store, (state) => state.toolId);
  return (
    <View style={styles.area}>
      <EditorCanvas context={context} backgroundColor={backgroundColor} />
      <View style={styles.overlay}>
        <View style={styles.top}>
          {notice}
          <CanvasReadout editor={context.editor} />
        </View>
        {!panel && (
          <View style={styles.hints}>
            {toolId === 'pencil' && <FirstUseHint />}
            {toolId === 'rectangle' && <RectangleOptions editor={context.editor} />}
          </View>
        )}
        <View
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onCoveredHeightChange(layout.height)}
          style={[styles.controls, { paddingBottom: bottomPadding }]}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.gap, pointerEvents: 'box-none' },
  top: { flex: 1, gap: SPACING.small, paddingTop: RULER_HEIGHT + SPACING.small, pointerEvents: 'box-none' },
  hints: { alignSelf: 'center', width: '100%', maxWidth: SIZE.maxDialogWidth, pointerEvents: 'box-none' },
  controls: { maxHeight: '58%', paddingTop: SPACING.small, pointerEvents: 'box-none' },
});
