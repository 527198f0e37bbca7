import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingBar } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { createStyles } from '@/components/use-theme';
import { useWindowClass } from '@/components/use-window-class';
import { RADIUS, SHADOW, SIZE, SPACING } from '@/lib/theme';

import { TABS } from '../tabs';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isWide } = useWindowClass();
  return (
    <View style={[styles.frame, { bottom: Math.max(insets.bottom + SPACING.tiny, SPACING.gutter) }]}>
      <FloatingBar role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'accentText' : 'text';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              isSelected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon icon={icon} color={color} />
              {(isSelected || isWide) && (
                <Text weight="medium" color={color} maxFontSizeMultiplier={1.3}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </FloatingBar>
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => ({
  frame: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  // In the dark theme, a shadow does not separate the bar from the cards below it.
  bar: { boxShadow: SHADOW.raised, backgroundColor: scheme === 'dark' ? colors.surfaceMuted : colors.surface },
  tab: {
    height: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accentMuted, borderColor: colors.accentBorder },
}));
