import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { openSheet } from '@/components/overlays/overlay-store';
import { Touchable } from '@/components/touchable';
import { fitSize, INK, type Size } from '@/domain/export/drawing/shapes';
import { clampNumber } from '@/domain/math';
import { SHADOW, SPACING } from '@/lib/theme';
import { RenderSpinner } from '@/rendering/piece/render-spinner';

import { EnlargedPage } from './enlarged-page';
import { PreviewFailure, PreviewFrame } from './preview-frame';
import { type RenderPage, usePreviewImage } from '../use-preview-image';

/** The longer side of the picture in pixels. Glyphs snap to pixels, so a smaller one would space them unevenly. */
const MIN_PICTURE_SIZE = 1000;
const MAX_PICTURE_SIZE = 1800;

interface PagePreviewProps {
  /** In points. */
  pageSize: Size;
  pageCount?: number;
  /** Defaults to the page number. */
  caption?: string;
  /** Memoize it: a new function draws the page again. */
  renderPage: RenderPage;
}

export function PagePreview({ pageSize, pageCount = 1, caption, renderPage }: PagePreviewProps): ReactNode {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const size = fitSize(pageSize, area);
  const displayedSize = Math.max(size.width, size.height) * PixelRatio.get();
  const pictureSize = displayedSize > 0 ? clampNumber(displayedSize, MIN_PICTURE_SIZE, MAX_PICTURE_SIZE) : 0;
  const pixelRatio = pictureSize / Math.max(pageSize.width, pageSize.height);
  const { base64, status } = usePreviewImage(renderPage, pageIndex, pixelRatio);
  const label = caption ?? `Page ${pageIndex + 1} of ${pageCount}`;

  function openEnlargedPage(): void {
    openSheet({
      title: label,
      isScrollable: false,
      isFullWidth: true,
      renderContent: () => <EnlargedPage pageSize={pageSize} pageIndex={pageIndex} renderPage={renderPage} />,
    });
  }

  return (
    <PreviewFrame caption={label}>
      <View style={styles.row}>
        {pageCount > 1 && (
          <IconButton
            variant="raised"
            icon={ChevronLeft}
            label="Previous page"
            onPress={() => setRequestedIndex((pageIndex + pageCount - 1) % pageCount)}
          />
        )}
        <View testID="preview-area" style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
          {status === 'failed' ? (
            <PreviewFailure />
          ) : (
            <Touchable label="Enlarge the preview" onPress={openEnlargedPage} style={[styles.page, size]}>
              {base64 !== null && (
                <Image
                  accessible
                  accessibilityLabel={`Preview: ${label}`}
                  source={{ uri: `data:image/png;base64,${base64}` }}
                  contentFit="contain"
                  cachePolicy="none"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </Touchable>
          )}
          {status === 'loading' && <RenderSpinner />}
        </View>
        {pageCount > 1 && (
          <IconButton
            variant="raised"
            icon={ChevronRight}
            label="Next page"
            onPress={() => setRequestedIndex((pageIndex + 1) % pageCount)}
          />
        )}
      </View>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  area: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.small,
  },
  page: { position: 'absolute', backgroundColor: INK.paper, boxShadow: SHADOW.raised },
});
