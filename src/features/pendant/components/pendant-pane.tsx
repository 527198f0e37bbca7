import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowClass } from '@/components/use-window-class';
import type { Editor } from '@/domain/editor/types';
import { SIZE, SPACING } from '@/lib/theme';
import type { ViewportController } from '@/rendering/viewport/use-viewport';

import { usePendantPreferences } from '../store';
import { PendantMenu } from './pendant-menu';
import { PendantOverview } from './pendant-overview';

/** Fits two full-size targets side by side in the menu. */
const PORTRAIT_WIDTH = 106;

interface PendantPaneProps {
  editor: Editor;
  controller: ViewportController;
  bottomMargin: number;
}

/** The column beside the chart on a phone: the whole pendant, with the menu above or below it. */
export function PendantPane({ editor, controller, bottomMargin }: PendantPaneProps): ReactNode {
  const { isShort } = useWindowClass();
  const menuEdge = usePendantPreferences((preferences) => preferences.menuEdge);
  const menu = <PendantMenu editor={editor} isVertical={!isShort} />;
  return (
    <View style={[styles.pane, { width: isShort ? SIZE.sidePanelWidth : PORTRAIT_WIDTH, marginBottom: bottomMargin }]}>
      {menuEdge === 'top' && menu}
      <PendantOverview editor={editor} controller={controller} style={styles.overview} />
      {menuEdge === 'bottom' && menu}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.small, marginTop: SPACING.small, marginRight: SPACING.gap },
  overview: { flex: 1 },
});
