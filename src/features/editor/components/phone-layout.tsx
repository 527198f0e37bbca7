import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { createStyles, useTheme } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { isPendant } from '@/domain/pendant/strand-edits';
import { PaletteStrip } from '@/features/pattern-colors';
import { BeadSettings, PendantPane, useSelectedBead } from '@/features/pendant';
import { SIZE, SPACING } from '@/lib/theme';

import { CanvasArea } from './canvas-area';
import { EditorHeader } from './editor-header';
import type { EditorLayoutProps } from './layout-props';
import { ScreenLinks } from './screen-links';
import { SelectionBar } from './selection-bar';
import { ToolBar } from './tool-bar';

/** Two bars float over the canvas. A panel replaces them, or in landscape opens at the side. */
export function PhoneLayout(props: EditorLayoutProps): ReactNode {
  const { context, panel, coveredHeight, onBack, onOpenScreen } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { isShort, isWide } = useWindowClass();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.gap);
  const isSelecting = useStore(context.editor.store, (state) => state.toolId === 'select');
  const hasPendantPane = useStore(context.editor.store, (state) => isPendant(state.pattern)) && !panel;
  const selectedBead = useSelectedBead(context.editor);
  const pendantPane = hasPendantPane && (
    <PendantPane editor={context.editor} controller={context.controller} bottomMargin={coveredHeight} />
  );
  const links = <ScreenLinks onOpen={onOpenScreen} />;
  const bars = selectedBead ? (
    <BeadSettings editor={context.editor} selectedBead={selectedBead} />
  ) : (
    <View style={[styles.bars, isShort && styles.row]}>
      <View style={isShort && styles.fill}>
        {isSelecting ? <SelectionBar context={context} /> : <PaletteStrip editor={context.editor} />}
      </View>
      <ToolBar context={context} />
    </View>
  );
  return (
    <>
      <View style={[styles.header, isWide && styles.singleRowHeader]}>
        <EditorHeader context={context} isWide={false} onBack={onBack}>
          {isWide && <View style={styles.inlineLinks}>{links}</View>}
        </EditorHeader>
        {!isWide && links}
      </View>
      <View style={[styles.fill, styles.row]}>
        <CanvasArea
          {...props}
          backgroundColor={colors.background}
          bottomPadding={bottomPadding}
          hasFitButton
          sidePane={pendantPane}
        >
          {panel ? !isShort && panel : bars}
        </CanvasArea>
        {isShort && panel && <View style={[styles.sidePanel, { paddingBottom: bottomPadding }]}>{panel}</View>}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  header: {
    paddingHorizontal: SPACING.gap,
    paddingTop: SPACING.small,
    gap: 2,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  singleRowHeader: { paddingBottom: SPACING.small },
  inlineLinks: { width: SIZE.sidePanelWidth + SPACING.section },
  bars: { gap: SPACING.small, pointerEvents: 'box-none' },
  sidePanel: { width: SIZE.sidePanelWidth + SPACING.gap, paddingTop: SPACING.small, paddingRight: SPACING.gap },
}));
