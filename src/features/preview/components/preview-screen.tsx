import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { ScreenHeader } from '@/components/screen/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { ColorSchemeContext } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { Watermark } from '@/components/watermark';
import type { Pattern } from '@/domain/pattern/types';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';

import { BACKGROUNDS, selectBackground, useBackground } from '../backgrounds';
import { PieceCanvas } from './piece-canvas';
import { PieceFacts } from './piece-facts';
import { HeaderScrim, PreviewBackground } from './preview-background';

const BACKGROUND_OPTIONS = BACKGROUNDS.map((value) => ({ value, label: value.label }));
const HEADER_HEIGHT = SIZE.target + 2 * SPACING.gutter;
const SIDE_PANEL_WIDTH = 300;
/** At the default text size. It is measured once the panel has been laid out. */
const INITIAL_PANEL_HEIGHT = 131;

interface PreviewScreenProps {
  pattern: Pattern;
  onBack?: () => void;
  onExport?: () => void;
  hasWatermark?: boolean;
}

export function PreviewScreen({ pattern, onBack, onExport, hasWatermark = false }: PreviewScreenProps): ReactNode {
  const background = useBackground();
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);
  const [attemptCount, setAttemptCount] = useState(0);

  const margins = {
    left: safeArea.left + SPACING.gutter,
    right: safeArea.right + SPACING.gutter,
    bottom: Math.max(safeArea.bottom, SPACING.gutter),
  };
  const canvasInsets = {
    top: safeArea.top + HEADER_HEIGHT,
    left: margins.left,
    right: margins.right + (isShort ? SIDE_PANEL_WIDTH + SPACING.gutter : 0),
    bottom: margins.bottom + (isShort ? 0 : panelHeight + SPACING.card),
  };

  return (
    <ColorSchemeContext value={background.scheme}>
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style={background.scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={[styles.screen, { backgroundColor: background.edgeColor }]}>
        <PreviewBackground background={background} />
        <View
          style={[
            styles.header,
            { paddingTop: safeArea.top, paddingLeft: safeArea.left, paddingRight: safeArea.right },
          ]}
        >
          <HeaderScrim background={background} />
          <ScreenHeader title={pattern.name} onBack={onBack}>
            {onExport && <IconButton variant="raised" icon={Download} label="Export" onPress={onExport} />}
          </ScreenHeader>
        </View>
        <PieceCanvas
          key={attemptCount}
          pattern={pattern}
          insets={canvasInsets}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
        {hasWatermark && <Watermark />}
        <View style={[styles.panelFrame, margins, isShort && styles.sidePanelFrame]}>
          <View
            onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height || panelHeight)}
            style={[styles.panel, isShort && styles.sidePanel]}
          >
            <View style={[styles.backgroundPicker, { backgroundColor: background.edgeColor }]}>
              <SegmentedControl
                label="Background"
                options={BACKGROUND_OPTIONS}
                value={background}
                onChange={selectBackground}
              />
            </View>
            <PieceFacts pattern={pattern} />
          </View>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1, paddingBottom: SPACING.gap },
  panelFrame: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  sidePanelFrame: { alignItems: 'flex-end' },
  panel: { width: '100%', maxWidth: SIZE.maxDialogWidth, gap: SPACING.gap },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  backgroundPicker: { borderRadius: RADIUS.control },
});
