import { File, Paths } from 'expo-file-system';
import { type ReactNode, useEffectEvent, useLayoutEffect, useMemo } from 'react';
import ImageViewing from 'react-native-image-viewing';

import { showToast } from '@/components/overlays/toast';
import { useTheme } from '@/components/use-theme';

import { PhotoViewerHeader, type PhotoViewerProps } from './photo-viewer-header';

/** Shows the photo on the whole screen, with pinch and double-tap zoom. */
export function PhotoViewer({ imageKey, photo, onClose }: PhotoViewerProps): ReactNode {
  const { colors } = useTheme();
  // The library measures the image with `Image.getSizeWithHeaders`, whose Android pipeline expects a file or a URL.
  const file = useMemo(() => new File(Paths.cache, `reference-${imageKey}.jpg`), [imageKey]);
  const images = useMemo(() => [{ uri: file.uri }], [file]);

  const handleWriteError = useEffectEvent(() => {
    showToast('The photo didn’t open. This device may be out of space.');
    onClose();
  });

  // A layout effect runs before the library's own effect reads the file.
  useLayoutEffect(() => {
    try {
      file.write(photo.bytes);
    } catch {
      handleWriteError();
    }
    return () => {
      if (file.exists) file.delete();
    };
  }, [file, photo]);

  return (
    <ImageViewing
      visible
      images={images}
      imageIndex={0}
      backgroundColor={colors.background}
      onRequestClose={onClose}
      HeaderComponent={() => <PhotoViewerHeader onClose={onClose} />}
    />
  );
}
