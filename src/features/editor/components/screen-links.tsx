import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useFontScale } from '@/lib/font-scale';
import { SIZE, SPACING } from '@/lib/theme';

/** The window width that five labels with icons need at the default text size. */
const MIN_WIDTH_WITH_ICONS = 375;

const LINKS = [
  { screen: 'preview', label: 'Preview', icon: Eye },
  { screen: 'counts', label: 'Counts', icon: ListOrdered },
  { screen: 'weave', label: 'Weave', icon: Play },
  { screen: 'export', label: 'Export', icon: Download },
  { screen: 'share', label: 'Share', icon: Share },
] as const;

export type PatternScreen = (typeof LINKS)[number]['screen'];

interface ScreenLinksProps {
  onOpen: (screen: PatternScreen) => void;
  isPadded?: boolean;
}

export function ScreenLinks({ onOpen, isPadded = false }: ScreenLinksProps): ReactNode {
  const hasIcons = useWindowDimensions().width / useFontScale() >= MIN_WIDTH_WITH_ICONS;
  return (
    <View style={styles.row}>
      {LINKS.map(({ screen, label, icon }) => (
        <Touchable
          key={screen}
          label={label}
          onPress={() => onOpen(screen)}
          style={[styles.link, isPadded && styles.padded]}
        >
          {hasIcons && <Icon icon={icon} size={SIZE.iconSmall} />}
          <Text variant="caption" weight="medium" maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-around' },
  link: {
    flexGrow: 1,
    height: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
  },
  // Yoga would stretch a row of growing links over the whole header.
  padded: { flexGrow: 0, paddingHorizontal: SPACING.gap, gap: 6 },
});
