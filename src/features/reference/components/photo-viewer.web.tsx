import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/components/use-theme';
import { ZoomablePhoto } from '@/rendering/photo/zoomable-photo';

import { PhotoViewerHeader, type PhotoViewerProps } from './photo-viewer-header';

const DIALOG_STYLE = { width: '100%', height: '100%', maxWidth: 'none', maxHeight: 'none', padding: 0, border: 0 };

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Shows the photo in a modal dialog that fills the window. */
export function PhotoViewer({ photo, onClose }: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  return (
    <dialog ref={openDialog} aria-label="Reference photo" onClose={onClose} style={DIALOG_STYLE}>
      <View style={styles.content}>
        <ZoomablePhoto label="Reference photo, full screen" photo={photo} />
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
