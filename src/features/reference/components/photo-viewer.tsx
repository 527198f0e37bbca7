import { File, Paths } from 'expo-file-system';
import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { Dimensions, useWindowDimensions, View } from 'react-native';
import ImageViewing from 'react-native-image-viewing';

import { openSheet } from '@/components/overlays/overlay-store';
import { showToast } from '@/components/overlays/toast';
import { useTheme } from '@/components/use-theme';
import { ZoomablePhoto } from '@/rendering/photo/zoomable-photo';

import { PhotoViewerHeader, type PhotoViewerProps } from './photo-viewer-header';

/** The library lays out for the screen's size at the time of its import, and for portrait only. */
const INITIAL_SCREEN = Dimensions.get('screen');

/** Shows the photo on the whole screen, with pinch and double-tap zoom. */
function FullScreenViewer({ imageKey, photo, onClose }: PhotoViewerProps): ReactNode {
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

function SheetPhoto({ photo }: Pick<PhotoViewerProps, 'photo'>): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={{ height, flexShrink: 1 }}>
      <ZoomablePhoto label="Reference photo, full screen" photo={photo} />
    </View>
  );
}

function SheetViewer({ photo, onClose }: PhotoViewerProps): ReactNode {
  const openPhotoSheet = useEffectEvent(() =>
    openSheet({
      title: 'Reference photo',
      isScrollable: false,
      isWideWhenShort: true,
      renderContent: () => <SheetPhoto photo={photo} />,
      onClose,
    }),
  );
  useEffect(() => openPhotoSheet(), []);
  return null;
}

/** A rotated or split window gets a sheet, because the library would draw part of the photo outside it. */
export function PhotoViewer(props: PhotoViewerProps): ReactNode {
  const [windowWidth] = useState(() => Dimensions.get('window').width);
  const fitsLibrary = windowWidth === INITIAL_SCREEN.width && INITIAL_SCREEN.width < INITIAL_SCREEN.height;
  return fitsLibrary ? <FullScreenViewer {...props} /> : <SheetViewer {...props} />;
}
