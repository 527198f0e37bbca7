import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { useRefreshControl } from '@/components/card-grid';
import { EmptyState } from '@/components/empty-state';
import { ScreenScroll } from '@/components/screen/screen-scroll';
import { describeShareFailure } from '@/features/sharing';
import { useSyncNow } from '@/features/sync';
import { RADIUS, SPACING } from '@/lib/theme';
import { DesignPicture } from '@/rendering/piece/design-picture';
import { useIsOnline } from '@/services/services';

function TiltedDesign({ designId, rotate }: { designId: string; rotate: string }): ReactNode {
  return (
    <Card style={[styles.card, { transform: [{ rotate }] }]}>
      <DesignPicture designId={designId} style={styles.picture} />
    </Card>
  );
}

interface EmptyLibraryProps extends Omit<ComponentProps<typeof EmptyState>, 'illustration'> {
  designIds: [string, string];
}

export function EmptyLibrary({ designIds, ...props }: EmptyLibraryProps): ReactNode {
  const refreshControl = useRefreshControl(useSyncNow());
  const illustration = (
    <View style={styles.illustration}>
      <TiltedDesign designId={designIds[0]} rotate="-7deg" />
      <TiltedDesign designId={designIds[1]} rotate="6deg" />
    </View>
  );
  return (
    <ScreenScroll isInTab refreshControl={refreshControl}>
      <EmptyState {...props} illustration={illustration} />
    </ScreenScroll>
  );
}

export function LibraryError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const message = describeShareFailure(error, useIsOnline());
  return (
    <ScreenScroll isInTab>
      <EmptyState
        title="Your Library didn’t load"
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', marginBottom: SPACING.small },
  card: { width: 128, height: 152, marginHorizontal: -SPACING.tiny, padding: 0 },
  picture: { flex: 1, borderRadius: RADIUS.card - 1 },
});
