import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/use-theme';
import { convertToScreenRect, drawPhoto } from '@/rendering/photo/draw-photo';
import { usePhotoImage } from '@/rendering/photo/use-photo-image';
import { useViewport } from '@/rendering/viewport/use-viewport';
import { ZoomableCanvas } from '@/rendering/viewport/zoomable-canvas';

import { PhotoViewerHeader, type PhotoViewerProps } from './photo-viewer-header';

const DIALOG_STYLE = { width: '100%', height: '100%', maxWidth: 'none', maxHeight: 'none', padding: 0, border: 0 };
const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** Points for each pixel of the photo. */
const MAX_SCALE = 8;

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Shows the photo in a modal dialog that fills the window, with touch, wheel and trackpad zoom. */
export function PhotoViewer({ photo, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const content = { x: 0, y: 0, width: photo.width, height: photo.height };
  const image = usePhotoImage(photo.bytes);
  const controller = useViewport({ content, insets: INSETS, maxScale: MAX_SCALE });
  const { viewport } = controller;

  const drawLayer = (canvas: SkCanvas): void => {
    const currentImage = image.get();
    if (currentImage) drawPhoto(canvas, currentImage, convertToScreenRect(viewport.get(), content), {});
  };

  return (
    <dialog ref={openDialog} aria-label="Reference photo" onClose={onClose} style={DIALOG_STYLE}>
      <View style={styles.content}>
        <ZoomableCanvas
          label="Reference photo, full screen"
          controller={controller}
          layers={[{ drawLayer, inputs: [viewport, image] }]}
        />
        <View style={styles.header}>
          <PhotoViewerHeader onClose={onClose} />
        </View>
      </View>
    </dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { height: '100%', backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, right: 0 },
}));
