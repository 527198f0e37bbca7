import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isPendant } from '@/domain/pendant/strand-edits';
import { LoopHandles } from '@/features/pendant';
import { SIZE, SPACING } from '@/lib/theme';
import { RULER_HEIGHT } from '@/rendering/grid/use-ruler-layer';

import { CanvasReadout } from './canvas-readout';
import { FirstUseHint } from './first-use-hint';
import { FitButton } from './fit-button';
import type { EditorLayoutProps } from './layout-props';
import { ToolOptions } from './tool-options';
import { EditorCanvas } from '../canvas/editor-canvas';
import { useEditorPreferences } from '../store';

interface CanvasAreaProps extends Pick<EditorLayoutProps, 'context' | 'notice' | 'panel' | 'onCoveredHeightChange'> {
  backgroundColor: string;
  bottomPadding: number;
  hasFitButton?: boolean;
  /** A pane beside the canvas. The controls float over both. */
  sidePane?: ReactNode;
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
  hasFitButton = false,
  sidePane,
  children,
}: CanvasAreaProps): ReactNode {
  const { editor, controller } = context;
  const toolId = useStore(editor.store, (state) => state.toolId);
  const hasHint = useEditorPreferences((preferences) => !preferences.hasSeenHint) && toolId === 'pencil';
  const canEditStrand = useStore(editor.store, (state) => isPendant(state.pattern)) && !panel;
  return (
    <View style={styles.area}>
      <View style={styles.fill}>
        <EditorCanvas context={context} backgroundColor={backgroundColor} />
        {canEditStrand && <LoopHandles editor={editor} controller={controller} />}
      </View>
      {sidePane}
      <View style={styles.overlay}>
        <View style={styles.top}>
          {notice}
          <CanvasReadout editor={editor} />
        </View>
        {!panel && !hasHint && (
          <View style={[styles.optionRow, Boolean(sidePane) && styles.leftAligned]}>
            {hasFitButton && <FitButton controller={controller} style={!sidePane && styles.fitButton} />}
            <ToolOptions editor={editor} />
          </View>
        )}
        {!panel && hasHint && <FirstUseHint />}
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
  fill: { flex: 1 },
  area: { flex: 1, flexDirection: 'row' },
  overlay: { position: 'absolute', inset: 0, paddingHorizontal: SPACING.gap, pointerEvents: 'box-none' },
  top: { flex: 1, gap: SPACING.small, paddingTop: RULER_HEIGHT + SPACING.small, pointerEvents: 'box-none' },
  optionRow: { minHeight: SIZE.target, pointerEvents: 'box-none' },
  leftAligned: { flexDirection: 'row', gap: SPACING.small },
  fitButton: { position: 'absolute', left: 0 },
  controls: { maxHeight: '58%', gap: SPACING.small, paddingTop: SPACING.small, pointerEvents: 'box-none' },
});
