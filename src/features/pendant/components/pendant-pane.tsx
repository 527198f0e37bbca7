import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/components/use-window-class';
import type { Editor } from '@/domain/editor/types';
import { SIZE, SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { usePendantPreferences } from '../store';
import { PendantMenu } from './pendant-menu';
import { PendantOverview } from './pendant-overview';
import { PendantTotals } from './pendant-totals';

/** Fits two full-size targets side by side in the menu. */
const PORTRAIT_WIDTH = 106;
/** From this height of the safe area, the column is taller than the overview needs. */
const MIN_HEIGHT_WITH_TOTALS = 800;

interface PendantPaneProps {
  editor: Editor;
  controller: ViewportController;
  bottomMargin: number;
}

/** The column beside the chart on a phone: the whole pendant, with the menu above or below it. */
export function PendantPane({ editor, controller, bottomMargin }: PendantPaneProps): ReactNode {
  const { isShort } = useWindowClass();
  const insets = useSafeAreaInsets();
  const hasTotals = useWindowDimensions().height - insets.top - insets.bottom >= MIN_HEIGHT_WITH_TOTALS;
  const menuEdge = usePendantPreferences((preferences) => preferences.menuEdge);
  const menu = <PendantMenu editor={editor} isVertical={!isShort} />;
  return (
    <View style={[styles.pane, { width: isShort ? SIZE.sidePanelWidth : PORTRAIT_WIDTH, marginBottom: bottomMargin }]}>
      {menuEdge === 'top' && menu}
      <PendantOverview editor={editor} controller={controller} style={styles.overview} />
      {hasTotals && <PendantTotals editor={editor} />}
      {menuEdge === 'bottom' && menu}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.small, marginTop: SPACING.small, marginRight: SPACING.gap },
  overview: { flex: 1 },
});
