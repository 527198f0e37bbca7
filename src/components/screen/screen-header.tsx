import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigation';
import { SIZE, SPACING } from '@/lib/theme';

import { IconButton } from '../icon-button';
import { Text } from '../text';

interface TabHeaderProps {
  title: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

interface ScreenHeaderProps extends TabHeaderProps {
  subtitle?: string;
  onBack?: () => void;
}

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }): ReactNode {
  return <IconButton variant="raised" icon={ChevronLeft} label="Back" onPress={onPress} />;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={[styles.title, styles.afterBackButton]}>
        <Text role="heading" variant={subtitle ? 'subheading' : 'heading'} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.target + SPACING.gap + SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.small,
  },
  title: { flex: 1 },
  afterBackButton: { marginLeft: SPACING.tiny },
});
