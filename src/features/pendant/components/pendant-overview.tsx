import { type ReactNode, useLayoutEffect, useMemo } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useTheme } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import { SPACING } from '@/lib/theme';
import { LayerCanvas } from '@/rendering/canvas/layer-canvas';
import { useDraftSource } from '@/rendering/grid/use-draft-source';
import { useGridLayer } from '@/rendering/grid/use-grid-layer';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { useViewport, type ViewportController } from '@/rendering/viewport/use-viewport';
import { fitViewport } from '@/rendering/viewport/viewport';

import { createOverviewGesture } from '../overview-gesture';
import { useStrandLayer } from '../use-strand-layer';
import { useVisibleAreaLayers } from '../use-visible-area-layers';

const INSETS = { top: SPACING.small, right: SPACING.small, bottom: SPACING.small, left: SPACING.small };
/** In a shorter window the picture needs the whole card. */
const MIN_CAPTIONED_HEIGHT = 760;
const MAX_FONT_SCALE = 1.15;

interface PendantOverviewProps {
  editor: Editor;
  /** The controller of the zoomable chart. */
  controller: ViewportController;
  style: StyleProp<ViewStyle>;
}

/** The whole pendant, live. */
export function PendantOverview({ editor, controller, style }: PendantOverviewProps): ReactNode {
  const backgroundColor = usePieceBackdrop('pendant');
  const emptyCellColor = useTheme().colors.textMuted;
  const hasCaption = useWindowDimensions().height >= MIN_CAPTIONED_HEIGHT;
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  const layout = useStore(editor.store, (state) => state.layout);
  const { content, maxScale } = controller.frame;
  const overview = useViewport({ content, maxScale, insets: INSETS });
  const { viewport, frame } = overview;
  useLayoutEffect(() => viewport.set(fitViewport(frame)), [viewport, frame]);

  const draftCells = useDraftSource(editor, 'cells');
  const gridLayer = useGridLayer({ pattern, layout, viewport, hasSymbols: false, hasStrongOutlines: true, draftCells });
  const strandLayer = useStrandLayer(editor, overview, { backgroundColor, emptyCellColor, hasSymbols: false });
  const [fillLayer, frameLayer] = useVisibleAreaLayers(controller, overview);
  const gesture = useMemo(() => createOverviewGesture(controller, overview), [controller, overview]);

  return (
    <Card style={[styles.card, { backgroundColor }, style]}>
      {hasCaption && (
        <Text variant="label" align="center" style={styles.title} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          Whole pendant
        </Text>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Whole pendant, with the visible part marked"
          collapsable={false}
          onLayout={overview.handleLayout}
          style={styles.fill}
        >
          {overview.size.width > 0 && <LayerCanvas layers={[fillLayer, gridLayer, strandLayer, frameLayer]} />}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  title: { marginTop: SPACING.gap },
  fill: { flex: 1 },
});
