import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Card, FloatingBar } from '@/components/card';
import { useTheme } from '@/components/use-theme';
import type { Editor } from '@/domain/editor/types';
import { isPendant } from '@/domain/pendant/strand-edits';
import { ColorPanel } from '@/features/pattern-colors';
import { BeadSettings, PendantMenu, PendantOverview, usePendantPreferences, useSelectedBead } from '@/features/pendant';
import { SIZE, SPACING } from '@/lib/theme';
import { PiecePictureCard } from '@/rendering/piece/piece-picture-card';

import { CanvasArea } from './canvas-area';
import { EditorHeader } from './editor-header';
import type { EditorLayoutProps } from './layout-props';
import { ScreenLinks } from './screen-links';
import { SelectionBar } from './selection-bar';
import { ToolBar } from './tool-bar';

const MIN_LANDSCAPE_WIDTH = 1000;
const PORTRAIT_SIDE_WIDTH = 250;

function LivePreview({ editor }: { editor: Editor }): ReactNode {
  const pattern = useStore(editor.store, (state) => state.visiblePattern);
  return (
    <PiecePictureCard pattern={pattern} subscribeToActivity={editor.draftStore.subscribe} style={styles.preview} />
  );
}

/** Tools, canvas, and a side column with the live preview above the colors or the open panel. */
export function TabletLayout(props: EditorLayoutProps): ReactNode {
  const { context, panel, onBack, onOpenScreen } = props;
  const { colors } = useTheme();
  const isLandscape = useWindowDimensions().width >= MIN_LANDSCAPE_WIDTH;
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  const isSelecting = useStore(context.editor.store, (state) => state.toolId === 'select');
  const hasOverview = useStore(context.editor.store, (state) => isPendant(state.pattern));
  const menuEdge = usePendantPreferences((preferences) => preferences.menuEdge);
  const selectedBead = useSelectedBead(context.editor);
  const pendantMenu = hasOverview && !panel && (
    <View style={[styles.pendantMenu, menuEdge === 'top' && styles.topPendantMenu]}>
      <PendantMenu editor={context.editor} />
      {selectedBead && <BeadSettings editor={context.editor} selectedBead={selectedBead} />}
    </View>
  );
  const links = (
    <FloatingBar style={styles.links}>
      <ScreenLinks isPadded onOpen={onOpenScreen} />
    </FloatingBar>
  );
  return (
    <View style={[styles.root, { paddingBottom }]}>
      <EditorHeader context={context} isWide onBack={onBack}>
        {isLandscape && links}
      </EditorHeader>
      {!isLandscape && links}
      <View style={styles.body}>
        <View style={styles.tools}>
          <ToolBar context={context} isVertical />
        </View>
        <Card style={styles.canvas}>
          {menuEdge === 'top' && pendantMenu}
          <CanvasArea {...props} backgroundColor={colors.surface} bottomPadding={SPACING.gap}>
            {menuEdge === 'bottom' && pendantMenu}
            {isSelecting && !panel && (
              <View style={styles.selectionBar}>
                <SelectionBar context={context} />
              </View>
            )}
          </CanvasArea>
        </Card>
        <View style={[styles.side, { width: isLandscape || panel ? SIZE.sidePanelWidth : PORTRAIT_SIDE_WIDTH }]}>
          {hasOverview ? (
            <PendantOverview editor={context.editor} controller={context.controller} style={styles.overview} />
          ) : (
            <LivePreview editor={context.editor} />
          )}
          <View style={panel ? styles.panel : styles.colors}>{panel ?? <ColorPanel editor={context.editor} />}</View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACING.gap, padding: SPACING.gutter },
  links: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 0, paddingHorizontal: SPACING.small },
  body: { flex: 1, flexDirection: 'row', gap: SPACING.gap },
  tools: { justifyContent: 'center' },
  canvas: { flex: 1, padding: 0, overflow: 'hidden' },
  selectionBar: { alignSelf: 'center', width: '100%', maxWidth: SIZE.maxDialogWidth },
  pendantMenu: { gap: SPACING.small, pointerEvents: 'box-none' },
  topPendantMenu: { paddingHorizontal: SPACING.gap, paddingTop: SPACING.small },
  side: { gap: SPACING.gap },
  overview: { flexGrow: 1, minHeight: '44%', paddingHorizontal: SPACING.small, paddingBottom: SPACING.small },
  preview: { minHeight: '34%' },
  panel: { flexShrink: 1 },
  colors: { flexShrink: 1, height: '100%' },
});
