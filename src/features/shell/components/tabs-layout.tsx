import { Tabs } from 'expo-router/js-tabs';
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/components/use-theme';
import { FONT_FAMILY } from '@/lib/theme';

import { TABS } from '../tabs';
import { FloatingTabBar } from './floating-tab-bar';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
  if (Platform.OS === 'ios') {
    return (
      <NativeTabs
        tintColor={colors.accentText}
        labelStyle={{ fontFamily: FONT_FAMILY.medium }}
        disableTransparentOnScrollEdge
      >
        {TABS.map(({ routeName, label, systemIcon }) => (
          <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets>
            <NativeTabs.Trigger.Icon sf={systemIcon} />
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    );
  }
  return (
    <Tabs tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
