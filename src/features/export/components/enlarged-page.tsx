import { toUint8Array } from 'js-base64';
import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/skeleton';
import { createStyles } from '@/components/use-theme';
import type { Size } from '@/domain/export/drawing/shapes';
import { applyOpacity, RADIUS } from '@/lib/theme';
import { ZoomablePhoto } from '@/rendering/photo/zoomable-photo';

import { PreviewFailure } from './preview-frame';
import { type RenderPage, usePreviewImage } from '../use-preview-image';

/** The longer side of the picture, in pixels. */
const PICTURE_SIZE = 2400;
/** Screen points for each point of the page. */
const READING_SCALE = 1.1;
const MAX_SCALE = 3;
const HEIGHT_RATIO = 0.66;

interface EnlargedPageProps {
  pageSize: Size;
  pageIndex: number;
  renderPage: RenderPage;
}

/** The content of a sheet that shows one page, drawn finely enough to zoom into. */
export function EnlargedPage({ pageSize: { width, height }, pageIndex, renderPage }: EnlargedPageProps): ReactNode {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const { base64, status } = usePreviewImage(renderPage, pageIndex, PICTURE_SIZE / Math.max(width, height));
  const bytes = useMemo(() => (base64 === null ? null : toUint8Array(base64)), [base64]);
  return (
    <View style={[styles.frame, { height: windowHeight * HEIGHT_RATIO }]}>
      {status === 'loading' && <Skeleton style={styles.skeleton} />}
      {status === 'failed' && <PreviewFailure />}
      {bytes && (
        <ZoomablePhoto
          label="Enlarged preview"
          photo={{ bytes, width, height }}
          minInitialScale={READING_SCALE}
          maxScale={MAX_SCALE}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flexShrink: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: applyOpacity(colors.text, 0.08),
    overflow: 'hidden',
  },
  skeleton: { flex: 1, borderRadius: RADIUS.control },
}));
