import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenScroll } from '@/components/screen/screen-scroll';
import { useWindowClass } from '@/components/use-window-class';
import { AdCard } from '@/features/plans';
import { SPACING } from '@/lib/theme';

import { ExportFooter } from './export-footer';
import type { RunExport } from '../use-export-task';

export const OPTIONS_PANEL_WIDTH = 380;

const PREVIEW_HEIGHT_RATIO = 0.48;

interface ExportLayoutProps {
  preview: ReactNode;
  /** Null while there is nothing to export. */
  runExport: RunExport | null;
  /** The options. */
  children: ReactNode;
}

/** The preview stands above the options in a portrait window, and beside them in a landscape one. */
export function ExportLayout({ preview, runExport, children }: ExportLayoutProps): ReactNode {
  const hasSidePanel = useWindowClass().isLandscape;
  const { height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.gutter);
  return (
    <View style={styles.row}>
      {hasSidePanel && <View style={[styles.sidePreview, { paddingBottom }]}>{preview}</View>}
      <View style={hasSidePanel ? styles.sidePanel : styles.column}>
        <ScreenScroll>
          {!hasSidePanel && <View style={{ height: height * PREVIEW_HEIGHT_RATIO }}>{preview}</View>}
          {children}
          <AdCard />
        </ScreenScroll>
        <ExportFooter runExport={runExport} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  sidePreview: { flex: 1, paddingLeft: SPACING.gutter, paddingTop: SPACING.tiny },
  sidePanel: { width: OPTIONS_PANEL_WIDTH },
});
