import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import type { PatternSummary } from '@/data/records/read-records';
import type { SavedShareSummary } from '@/data/shares/saved-shares';
import { usePieceBackdrop } from '@/rendering/piece/piece-backdrop';
import { RenderSpinner } from '@/rendering/piece/render-spinner';

import { getThumbnailSource, useThumbnail } from '../thumbnails';

interface PatternThumbnailProps {
  summary: PatternSummary | SavedShareSummary;
  /** Gives the thumbnail its size. */
  style?: StyleProp<ViewStyle>;
}

/** The finished piece on its backdrop. It is decorative: the card around it carries the label. */
export function PatternThumbnail({ summary, style }: PatternThumbnailProps): ReactNode {
  const source = getThumbnailSource(summary);
  const { data: uri, isError, isLoading } = useThumbnail(source);
  const backgroundColor = usePieceBackdrop(summary.pieceType);
  return (
    <View style={[styles.container, { backgroundColor }, style]}>
      {isLoading && <RenderSpinner />}
      {isError && <Icon icon={ImageOff} color="textMuted" />}
      {uri !== undefined && (
        <Image
          testID="thumbnail-image"
          accessibilityLabel=""
          source={{ uri }}
          recyclingKey={source.cacheKey}
          contentFit="contain"
          // The straps of a necklace run off the top edge.
          contentPosition={summary.pieceType === 'necklace' ? 'top' : 'center'}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
});
