import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/lib/theme';

import { WEB_TAB_INDEX } from '../tab-index';

/** Returns the bottom padding that lets the last item of a tab's list scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + SIZE.floatingBar + 2 * SPACING.gutter;
}

interface ScreenScrollProps extends ScrollViewProps {
  isInTab?: boolean;
}

/** The scrolling body of a screen: a column of cards with the standard gutter and gap. */
export function ScreenScroll({ isInTab = false, contentContainerStyle, ...props }: ScreenScrollProps): ReactNode {
  const tabBarClearance = useTabBarClearance();
  const insets = useSafeAreaInsets();
  const paddingBottom = isInTab ? tabBarClearance : insets.bottom + SPACING.gutter;
  return (
    <ScrollView
      tabIndex={WEB_TAB_INDEX}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
});
