import { NativeTabs } from 'expo-router/unstable-native-tabs';
import type { ReactNode } from 'react';

import { useTheme } from '@/components/use-theme';
import { FONT_FAMILY } from '@/lib/theme';

import { TABS } from '../tabs';

export function TabsLayout(): ReactNode {
  const { colors } = useTheme();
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
