import Ban from 'lucide-react-native/icons/ban';
import Grid from 'lucide-react-native/icons/grid-2x2';
import LeftRight from 'lucide-react-native/icons/square-centerline-dashed-horizontal';
import TopBottom from 'lucide-react-native/icons/square-centerline-dashed-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingBar } from '@/components/card';
import type { IconComponent } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { openMenu } from '@/components/overlays/menu';
import { createStyles } from '@/components/use-theme';
import { getCenterAxes, type SymmetryMode } from '@/domain/editor/symmetry';
import type { Editor } from '@/domain/editor/types';
import { SIZE, SPACING } from '@/lib/theme';

import { type EditorContext, TOOL_ACTIONS } from '../actions';

const SYMMETRY_OPTIONS: Record<SymmetryMode, { label: string; icon: IconComponent }> = {
  off: { label: 'Off', icon: Ban },
  leftRight: { label: 'Left and right', icon: LeftRight },
  topBottom: { label: 'Top and bottom', icon: TopBottom },
  both: { label: 'Both ways', icon: Grid },
};

function openSymmetryMenu({ store }: Editor): void {
  const modes = Object.keys(SYMMETRY_OPTIONS) as SymmetryMode[];
  const { pattern } = store.getState();
  const hasCenterAxis = getCenterAxes(pattern).columnSum === pattern.width - 1;
  openMenu(
    'Symmetry',
    modes.map((mode) => ({
      ...SYMMETRY_OPTIONS[mode],
      detail: mode === 'leftRight' && !hasCenterAxis ? 'Off center until the width is odd' : undefined,
      isSelected: mode === store.getState().symmetry.mode,
      onPress: () => store.setState(({ symmetry }) => ({ symmetry: { ...symmetry, mode } })),
    })),
  );
}

export function ToolBar({ context, isVertical = false }: { context: EditorContext; isVertical?: boolean }): ReactNode {
  const styles = useStyles();
  const toolId = useStore(context.editor.store, (state) => state.toolId);
  const symmetryMode = useStore(context.editor.store, (state) => state.symmetry.mode);
  return (
    <FloatingBar style={isVertical ? styles.vertical : styles.horizontal}>
      {TOOL_ACTIONS.map((action) => (
        <IconButton
          key={action.toolId}
          role="radio"
          icon={action.icon}
          label={action.label}
          isSelected={action.toolId === toolId}
          onPress={() => action.runAction(context)}
          style={!isVertical && styles.overlapping}
        />
      ))}
      <View style={isVertical ? styles.horizontalDivider : styles.verticalDivider} />
      <IconButton
        role="checkbox"
        icon={SYMMETRY_OPTIONS[symmetryMode === 'off' ? 'leftRight' : symmetryMode].icon}
        label="Symmetry"
        isSelected={symmetryMode !== 'off'}
        onPress={() => openSymmetryMenu(context.editor)}
        style={!isVertical && styles.overlapping}
      />
    </FloatingBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Eight full-size targets fit a 360 pt screen only if they overlap slightly.
  overlapping: { marginHorizontal: -2 },
  horizontal: { justifyContent: 'space-between', paddingHorizontal: SPACING.tiny + 2 },
  vertical: { flexDirection: 'column', gap: SPACING.tiny },
  verticalDivider: { width: 1, height: SIZE.iconLarge, marginHorizontal: 1, backgroundColor: colors.border },
  horizontalDivider: { height: 1, width: SIZE.iconLarge, backgroundColor: colors.border },
}));
