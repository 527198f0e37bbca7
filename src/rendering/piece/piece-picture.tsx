import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type LayoutChangeEvent, PixelRatio, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import type { Pattern } from '@/domain/pattern/types';
import type { PieceFraming } from '@/domain/piece/types';

import { loadPicture } from './load-picture';
import { RenderSpinner } from './render-spinner';

const MAX_PICTURE_PIXELS = 1280;
const DEFAULT_REDRAW_DELAY_MS = 500;

interface Picture {
  pattern: Pattern;
  /** Null if the render failed. */
  uri: string | null;
}

interface PiecePictureProps {
  pattern: Pattern;
  /** Gives the picture its size. */
  style?: StyleProp<ViewStyle>;
  framing?: PieceFraming;
  /** Free space around the piece, as a fraction of the shorter side. Cropped straps run through it. */
  margin?: number;
  /** How long `pattern` and the size must stay unchanged before the picture is drawn again. */
  redrawDelayMs?: number;
  /** Each call of its listener, such as one for each move of a stroke, stops a pending redraw and restarts its delay. */
  subscribeToActivity?: (listener: () => void) => () => void;
}

/** The finished piece on a transparent background. It is decorative, and keeps its last picture while it redraws. */
export function PiecePicture({
  pattern,
  style,
  framing = 'compact',
  margin = 0,
  redrawDelayMs = DEFAULT_REDRAW_DELAY_MS,
  subscribeToActivity,
}: PiecePictureProps): ReactNode {
  const [{ width, height }, setPixelSize] = useState({ width: 0, height: 0 });
  const [picture, setPicture] = useState<Picture | null>(null);
  const getDelay = useEffectEvent(() => (picture ? redrawDelayMs : 0));

  useEffect(() => {
    if (width === 0) return;
    const options = { width, height, framing, padding: margin * Math.min(width, height) };
    let isPending = true;
    function scheduleRedraw(): () => void {
      const controller = new AbortController();
      const timer = setTimeout(async () => {
        const uri = await loadPicture(pattern, options, controller.signal).catch(() => null);
        if (controller.signal.aborted) return;
        isPending = false;
        setPicture({ pattern, uri });
      }, getDelay());
      return () => {
        clearTimeout(timer);
        controller.abort();
      };
    }

    let cancelRedraw = scheduleRedraw();
    const unsubscribe = subscribeToActivity?.(() => {
      if (!isPending) return;
      cancelRedraw();
      cancelRedraw = scheduleRedraw();
    });
    return () => {
      unsubscribe?.();
      cancelRedraw();
    };
  }, [pattern, width, height, framing, margin, subscribeToActivity]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a size of zero while another screen covers this one.
    if (layout.width === 0 || layout.height === 0) return;
    const ratio = Math.min(PixelRatio.get(), MAX_PICTURE_PIXELS / Math.max(layout.width, layout.height));
    setPixelSize({ width: Math.ceil(layout.width * ratio), height: Math.ceil(layout.height * ratio) });
  }

  return (
    <View
      testID="piece-picture"
      aria-busy={picture?.pattern !== pattern}
      onLayout={handleLayout}
      style={[styles.container, style]}
    >
      {!picture && width > 0 && <RenderSpinner />}
      {picture?.uri === null && <Icon icon={ImageOff} color="textMuted" />}
      {picture?.uri && (
        <Image
          testID="piece-image"
          accessibilityLabel=""
          source={{ uri: picture.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
