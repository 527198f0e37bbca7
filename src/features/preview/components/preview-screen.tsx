import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { ScreenHeader } from '@/components/screen/screen-header';
import { ColorSchemeContext } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { Watermark } from '@/components/watermark';
import type { Pattern } from '@/domain/pattern/types';
import { SIZE, SPACING } from '@/lib/theme';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import { useBackground } from '../backgrounds';
import { usePieceCanvas } from '../use-piece-canvas';
import { PieceFacts } from './piece-facts';
import { HeaderScrim, PreviewBackground } from './preview-background';
import { PreviewControls } from './preview-controls';
import { RenderProgress } from './render-progress';

const HEADER_HEIGHT = SIZE.target + 2 * SPACING.gutter;
const SIDE_PANEL_WIDTH = 330;
/** At the default text size. It is measured once the panel has been laid out. */
const INITIAL_PANEL_HEIGHT = 133;

interface PreviewScreenProps {
  pattern: Pattern;
  onBack?: () => void;
  onExport?: () => void;
  hasWatermark?: boolean;
}

function PreviewContent({
  pattern,
  onBack,
  onExport,
  hasWatermark,
  onRetry,
}: PreviewScreenProps & { onRetry: () => void }): ReactNode {
  const background = useBackground();
  const isFocused = useIsFocused();
  const safeArea = useSafeAreaInsets();
  const { isShort } = useWindowClass();
  const [panelHeight, setPanelHeight] = useState(INITIAL_PANEL_HEIGHT);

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
  const { controller, layers, status } = usePieceCanvas(pattern, canvasInsets);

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
        <View aria-busy={status !== 'done' && status !== 'failed'} style={StyleSheet.absoluteFill}>
          <ZoomableCanvas label={`${pattern.name}, finished piece`} controller={controller} layers={layers} />
        </View>
        <View style={[styles.canvasOverlay, canvasInsets]}>
          {hasWatermark && <Watermark />}
          {typeof status === 'number' && <RenderProgress fraction={status} />}
          {status === 'failed' && (
            <Notice
              tone="danger"
              message="The piece wasn’t drawn. This device may be short of memory."
              action={{ label: 'Try again', onPress: onRetry }}
            />
          )}
        </View>
        <View style={[styles.panelFrame, margins, isShort && styles.sidePanelFrame]}>
          <View
            onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height || panelHeight)}
            style={[styles.panel, isShort && styles.sidePanel]}
          >
            <PreviewControls controller={controller} />
            <PieceFacts pattern={pattern} />
          </View>
        </View>
      </View>
    </ColorSchemeContext>
  );
}

/** The finished piece as it is worn, zoomable, on a choice of backgrounds. */
export function PreviewScreen(props: PreviewScreenProps): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return <PreviewContent key={retryCount} {...props} onRetry={() => setRetryCount(retryCount + 1)} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { zIndex: 1, paddingBottom: SPACING.gap },
  panelFrame: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  sidePanelFrame: { alignItems: 'flex-end' },
  panel: { width: '100%', maxWidth: SIZE.maxDialogWidth, gap: SPACING.gap },
  sidePanel: { width: SIDE_PANEL_WIDTH },
  canvasOverlay: { position: 'absolute', pointerEvents: 'box-none' },
});
