import { Image } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/text';
import { createDataUri, type MediaFile } from '@/data/media';
import { INK } from '@/domain/export/drawing/shapes';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { PreviewFrame } from './preview-frame';

const LOGO_WIDTH = 190;
const MIN_PAPER_HEIGHT = 160;

interface BrandingSampleProps {
  signature: string;
  link: string;
  logo: MediaFile | null;
}

/** The foot of a cover, on white paper in both themes. */
export function BrandingSample({ signature, link, logo }: BrandingSampleProps): ReactNode {
  const logoUri = useMemo(() => logo && createDataUri(logo), [logo]);
  const isEmpty = !logo && signature === '' && link === '';
  return (
    <PreviewFrame caption="On the cover and at the foot of every page">
      <View style={styles.paper}>
        {isEmpty && (
          <Text align="center" style={styles.placeholder}>
            Your logo, signature and link
          </Text>
        )}
        {logoUri && (
          <Image
            accessible
            accessibilityLabel="Your logo"
            source={{ uri: logoUri }}
            contentFit="contain"
            style={styles.logo}
          />
        )}
        {signature !== '' && (
          <Text variant="subheading" align="center" numberOfLines={2} style={styles.signature}>
            {signature}
          </Text>
        )}
        {link !== '' && (
          <Text variant="caption" align="center" numberOfLines={1} style={styles.link}>
            {link}
          </Text>
        )}
      </View>
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexGrow: 1,
    minHeight: MIN_PAPER_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.tiny,
    marginHorizontal: SPACING.small,
    padding: SPACING.card,
    backgroundColor: INK.paper,
    boxShadow: SHADOW.resting,
  },
  placeholder: {
    padding: SPACING.section,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
    borderColor: INK.outline,
    color: INK.muted,
  },
  logo: { alignSelf: 'center', width: LOGO_WIDTH, height: SIZE.row, marginBottom: SPACING.tiny },
  signature: { color: INK.text },
  link: { color: INK.accent },
});
