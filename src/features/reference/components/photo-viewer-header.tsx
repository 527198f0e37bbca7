import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import type { Photo } from '@/lib/photo';
import { SPACING } from '@/lib/theme';

export interface PhotoViewerProps {
  imageKey: string;
  photo: Photo;
  onClose: () => void;
}

export function PhotoViewerHeader({ onClose }: Pick<PhotoViewerProps, 'onClose'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top, marginRight: insets.right }]}>
      <IconButton variant="raised" icon={X} label="Close photo" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: 'flex-end', padding: SPACING.gutter },
});
