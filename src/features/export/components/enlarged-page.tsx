import type { SkCanvas } from '@shopify/react-native-skia';
import { toByteArray } from 'base64-js';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { createStyles } from '@/components/use-theme';
import type { Size } from '@/domain/export/drawing/shapes';
import { applyOpacity, RADIUS, SPACING } from '@/lib/theme';
import { drawPhoto } from '@/rendering/photo/draw-photo';
import { usePhotoImage } from '@/rendering/photo/use-photo-image';
import { useViewport } from '@/rendering/viewport/use-viewport';
import { alignViewport, fitViewport, getClearCenter } from '@/rendering/viewport/viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import { PreviewFailure } from './preview-frame';
import { type RenderPage, usePreviewImage } from '../use-preview-image';

/** The longer side of the picture, in pixels. */
const PICTURE_SIZE = 2400;
/** Screen points for each point of the page. */
const READING_SCALE = 1.1;
const MAX_SCALE = 3;
const HEIGHT_RATIO = 0.66;
const INSETS = { top: SPACING.small, right: SPACING.small, bottom: SPACING.small, left: SPACING.small };

interface EnlargedPageProps {
  pageSize: Size;
  pageIndex: number;
  renderPage: RenderPage;
}

function ZoomablePicture({ base64, width, height }: Size & { base64: string }): ReactNode {
  const image = usePhotoImage(useMemo(() => toByteArray(base64), [base64]));
  const controller = useViewport({
    content: { x: 0, y: 0, width, height },
    insets: INSETS,
    maxScale: MAX_SCALE,
    getInitialViewport: (frame) =>
      alignViewport(
        frame,
        { x: width / 2, y: height / 2 },
        getClearCenter(frame),
        Math.max(fitViewport(frame).scale, READING_SCALE),
      ),
  });
  const { viewport } = controller;
  const drawLayer = (canvas: SkCanvas): void => {
    'worklet';
    const currentImage = image.get();
    const { x, y, scale } = viewport.get();
    if (currentImage) drawPhoto(canvas, currentImage, { x, y, width: width * scale, height: height * scale }, {});
  };
  return (
    <ZoomableCanvas
      label="Enlarged preview"
      controller={controller}
      layers={[{ drawLayer, inputs: [viewport, image] }]}
    />
  );
}

/** The content of a sheet that shows one page, drawn finely enough to zoom into. */
export function EnlargedPage({ pageSize: { width, height }, pageIndex, renderPage }: EnlargedPageProps): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { base64, status } = usePreviewImage(renderPage, pageIndex, PICTURE_SIZE / Math.max(width, height));
  return (
    <View style={[styles.frame, { height: windowHeight * HEIGHT_RATIO }]}>
      {status === 'loading' && <Skeleton style={styles.skeleton} />}
      {status === 'failed' && <PreviewFailure />}
      {base64 !== null && <ZoomablePicture base64={base64} width={width} height={height} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    borderRadius: RADIUS.control,
    backgroundColor: applyOpacity(colors.text, 0.08),
    overflow: 'hidden',
  },
  skeleton: { flex: 1, borderRadius: RADIUS.control },
}));
