import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { createStyles, useTheme } from '@/components/use-theme';
import { fitSize, INK, type Size } from '@/domain/export/drawing/shapes';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { PreviewMessage, PreviewStage } from './preview-stage';
import { type RenderPage, usePreviewImage } from '../use-preview-image';

/** Small print stays legible if it is drawn finer than a low-density screen shows it. */
const MIN_SCREEN_PIXEL_RATIO = 2;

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
  const styles = useStyles();
  const { colors } = useTheme();
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const size = fitSize(pageSize, area);
  const pixelRatio = (size.width / pageSize.width) * Math.max(PixelRatio.get(), MIN_SCREEN_PIXEL_RATIO);
  const { uri, status } = usePreviewImage(renderPage, pageIndex, pixelRatio);
  const label = caption ?? `Page ${pageIndex + 1} of ${pageCount}`;

  return (
    <PreviewStage caption={label}>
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
            <PreviewMessage message="The preview couldn’t be drawn. You can still try the export." />
          ) : (
            <View style={[styles.page, size]}>
              {uri && (
                <Image
                  accessible
                  accessibilityLabel={`Preview: ${label}`}
                  source={{ uri }}
                  contentFit="contain"
                  cachePolicy="none"
                  style={StyleSheet.absoluteFill}
                />
              )}
            </View>
          )}
          {status === 'loading' && (
            <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.spinner} />
          )}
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
    </PreviewStage>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  area: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.small,
  },
  page: { position: 'absolute', backgroundColor: INK.paper, boxShadow: SHADOW.raised },
  spinner: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.round, backgroundColor: colors.surface },
}));
