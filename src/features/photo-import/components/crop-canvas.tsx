import type { SkCanvas } from '@shopify/react-native-skia';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { useTheme } from '@/components/use-theme';
import { type Crop, getRotatedSize, roundCropRect } from '@/domain/photo/crop';
import { getContainScale, type ImageRect, type ImageSize } from '@/domain/photo/image';
import type { Photo } from '@/lib/photo';
import { applyOpacity, SPACING, THEMES } from '@/lib/theme';
import { usePreventFling } from '@/lib/use-prevent-fling';
import { LayerCanvas } from '@/rendering/canvas/layer-canvas';
import { drawCropFrame } from '@/rendering/photo/draw-crop-frame';
import { convertToScreenRect, drawPhoto } from '@/rendering/photo/draw-photo';
import { usePhotoImage } from '@/rendering/photo/use-photo-image';
import type { Viewport } from '@/rendering/viewport/viewport';

import { useCropGesture } from '../use-crop-gesture';

/** Keeps the handles clear of the system's edge gestures. */
const MARGIN = SPACING.card;
const GUIDE_OPACITY = 0.45;

function centerPhoto(photoSize: ImageSize, { width, height }: ImageSize): Viewport {
  const clearSize = { width: Math.max(width - 2 * MARGIN, 1), height: Math.max(height - 2 * MARGIN, 1) };
  const scale = getContainScale(photoSize, clearSize);
  return { x: (width - photoSize.width * scale) / 2, y: (height - photoSize.height * scale) / 2, scale };
}

interface CropCanvasProps {
  photo: Photo;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

export function CropCanvas({ photo, crop, onChange }: CropCanvasProps): ReactNode {
  const { colors } = useTheme();
  const [canvasSize, setCanvasSize] = useState({ width: 0, height: 0 });
  const { quarterTurnCount, aspectRatio } = crop;
  const photoSize = getRotatedSize(photo, quarterTurnCount);
  const viewport = centerPhoto(photoSize, canvasSize);
  const image = usePhotoImage(photo.bytes);
  const rect = useSharedValue(crop.rect);
  useLayoutEffect(() => rect.set(crop.rect), [rect, crop.rect]);

  const onRelease = (releasedRect: ImageRect): void => onChange({ ...crop, rect: roundCropRect(releasedRect) });
  const gesture = useCropGesture({ rect, viewport, photoSize, aspectRatio, onRelease });
  const viewRef = useRef<View>(null);
  usePreventFling(viewRef);

  const handleColor = THEMES.light.colors.surface;
  const frameColors = {
    scrim: THEMES.dark.colors.scrim,
    guide: applyOpacity(handleColor, GUIDE_OPACITY),
    border: colors.accent,
    handle: handleColor,
  };
  const photoRect = convertToScreenRect(viewport, { x: 0, y: 0, ...photoSize });
  const drawLayer = (canvas: SkCanvas): void => {
    'worklet';
    const currentImage = image.get();
    if (currentImage) drawPhoto(canvas, currentImage, photoRect, { quarterTurnCount });
    drawCropFrame(canvas, photoRect, convertToScreenRect(viewport, rect.get()), frameColors);
  };

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCanvasSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      ref={viewRef}
      accessible
      role="img"
      aria-label={`Photo, cropped to ${crop.rect.width} by ${crop.rect.height} pixels`}
      onLayout={handleLayout}
      style={styles.fill}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          {canvasSize.width > 0 && <LayerCanvas layers={[{ drawLayer, inputs: [image, rect] }]} />}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
