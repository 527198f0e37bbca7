import { Image } from 'expo-image';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { createDataUri } from '@/data/media';
import { createCrop } from '@/domain/photo/crop';
import { RADIUS, SIZE, SPACING } from '@/lib/theme';
import { encodeCropAsJpeg } from '@/rendering/photo/render-photo';

import { PhotoViewer } from './photo-viewer';
import type { PhotoViewerProps } from './photo-viewer-header';

const THUMBNAIL_PIXEL_SIZE = 256;

/** A small copy of the photo that opens the full-screen view. */
export function ReferenceThumbnail({ imageKey, photo }: Omit<PhotoViewerProps, 'onClose'>): ReactNode {
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const uri = useMemo(() => {
    const bytes = encodeCropAsJpeg(photo, createCrop(photo), THUMBNAIL_PIXEL_SIZE);
    return createDataUri({ contentType: 'image/jpeg', bytes });
  }, [photo]);
  return (
    <>
      <Touchable label="View full screen" onPress={() => setIsViewerOpen(true)} style={styles.thumbnail}>
        <Image source={{ uri }} accessibilityLabel="" cachePolicy="none" style={StyleSheet.absoluteFill} />
        <View style={styles.badge}>
          <Icon icon={Maximize2} size={SIZE.iconSmall} />
        </View>
      </Touchable>
      {isViewerOpen && <PhotoViewer imageKey={imageKey} photo={photo} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  thumbnail: {
    width: SIZE.row + SPACING.gutter,
    height: SIZE.row,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  badge: { padding: SPACING.tiny, borderTopLeftRadius: RADIUS.badge, backgroundColor: colors.surface },
}));
